import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontAssets, ThemeContext, themes } from '../theme';
import { ModalQueueProvider, ToastHost } from './ui';

/** What every screen needs, signed in or not: fonts, theme, gestures, safe areas and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.brand }}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <ModalQueueProvider>{(areFontsLoaded || fontError) && children}</ModalQueueProvider>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
