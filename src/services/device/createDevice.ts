import NetInfo from '@react-native-community/netinfo';
import { isSupportedCurrency } from '@snaptill/domain';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Device } from './Device';

const FALLBACK_CURRENCY = 'USD';

export function createDevice(): Device {
  // NetInfo would otherwise poll a third-party address; the app probes its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const [{ languageTag, currencyCode }] = getLocales();

  return {
    locale: languageTag,
    regionCurrency:
      currencyCode && isSupportedCurrency(currencyCode) ? currencyCode : FALLBACK_CURRENCY,
    createId: randomUUID,
    getTime: Date.now,
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    openSettings,
  };
}
