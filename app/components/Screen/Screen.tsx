import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/theme/theme';
import { IconButton } from '../Button/Button';
import { Txt } from '../Txt/Txt';
import { styles } from './Screen.styles';
import { SyncBanner } from './SyncBanner';

interface Props {
  title?: string;
  /** Takes the title's place. */
  heading?: ReactNode;
  /** A tab's first page: its title is on the left, and the tab bar keeps clear of the home bar for it. */
  isTab?: boolean;
  hideBack?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
}

export function PageTitle({ children }: { children: ReactNode }): ReactElement {
  return (
    <Txt kind="barTitle" role="heading" aria-level={1} numberOfLines={1}>
      {children}
    </Txt>
  );
}

/** The frame of every page: safe areas, the header, and the offline and unsent banner. */
export function Screen({ title, heading, isTab, hideBack, actions, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const hasHeader = title !== undefined || heading !== undefined;
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: isTab ? 0 : bottom }]}>
      {hasHeader && (
        <View style={[styles.header, isTab && styles.tabHeader]}>
          {!isTab && <View style={styles.side}>{!hideBack && <BackButton />}</View>}
          <View style={[layout.fill, !isTab && heading === undefined && styles.centred]}>
            {heading ?? <PageTitle>{title}</PageTitle>}
          </View>
          <View style={styles.side}>{actions}</View>
        </View>
      )}
      <SyncBanner />
      {children}
    </View>
  );
}

/** The bar that stays at the foot of a page. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bottomBar}>{children}</View>;
}
