import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button/Button';
import { Txt } from '@/components/Txt/Txt';
import { layout } from '@/theme/theme';
import { styles } from './Deck.styles';

export function SwipeHint({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <View style={styles.hint}>
      <Txt kind="barBody" color="ground" style={layout.fill}>
        Swipe right to save and ask.{'\n'}Swipe left to skip.
      </Txt>
      <IconButton icon="close" size={20} color="ground" label="Dismiss hint" onPress={onDismiss} />
    </View>
  );
}
