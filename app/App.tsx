import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Provider } from 'react-redux';
import { KeyboardProvider } from '@/components/Keyboard/Keyboard';
import { QuestionDialog, ToastBanner } from '@/components/Prompts/Prompts';
import { EmptyNotice } from '@/components/States/States';
import { RuntimeContext } from '@/hooks/useRuntime';
import { RootStack } from '@/pages/Navigation/RootStack';
import { AccountHost } from '@/storage/accountHost';
import { FONTS } from '@/theme/fonts';
import { colors, layout } from '@/theme/theme';
import { device } from '@/utils/device/device';

void SplashScreen.preventAutoHideAsync();
// In a browser, this takes the tabs that are not showing out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

/** The pages of whichever account is open on this device. */
function AccountPages(): ReactElement | null {
  const [host] = useState(() => new AccountHost(device));
  const [cannotStart, setCannotStart] = useState(false);
  const runtime = useSyncExternalStore(host.runtime.subscribe, host.runtime.get);
  const context = useMemo(() => runtime && { ...runtime, host }, [runtime, host]);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  // A browser draws text at once and swaps the font in; a phone needs it first.
  const canDraw = Platform.OS === 'web' || fontsLoaded || fontError !== null;

  useEffect(() => {
    host.start().catch(() => setCannotStart(true));
    return () => void host.stop();
  }, [host]);

  useEffect(() => {
    if (canDraw && (context || cannotStart)) SplashScreen.hide();
  }, [canDraw, context, cannotStart]);

  if (cannotStart)
    return (
      <EmptyNotice
        icon="alert-circle-outline"
        text="The app can’t use this device’s storage. Allow it or free some space, then open the app again."
      />
    );
  if (!context || !canDraw) return null;
  return (
    <RuntimeContext value={context}>
      <Provider key={context.accountId} store={context.store}>
        <RootStack />
      </Provider>
    </RuntimeContext>
  );
}

export default function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <View role="main" style={[layout.column, styles.column]}>
            <AccountPages />
            <ToastBanner />
            <QuestionDialog />
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.fill },
  column: { overflow: 'hidden', backgroundColor: colors.ground },
});
