import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/theme';
import type { Fact } from '@/utils/wording';
import { Icon } from '../Icon/Icon';
import { Txt } from '../Txt/Txt';

/** A time, place or the like, beside its icon. The compact form is one line of small text. */
export function FactLine({ icon, text, compact }: Fact & { compact?: boolean }): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={compact ? 15 : 18} color="accent" />
      <Txt kind={compact ? 'small' : 'body'} numberOfLines={compact ? 1 : undefined} style={layout.fill}>
        {text}
      </Txt>
    </View>
  );
}
