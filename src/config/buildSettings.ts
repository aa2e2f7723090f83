import type { Settings } from './readConfig';

/** Expo inlines these at build time, and only where the whole `process.env.NAME` is written out. */
export const buildSettings: Settings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  EXPO_PUBLIC_OIDC_ISSUER: process.env.EXPO_PUBLIC_OIDC_ISSUER,
  EXPO_PUBLIC_OIDC_CLIENT_ID: process.env.EXPO_PUBLIC_OIDC_CLIENT_ID,
  EXPO_PUBLIC_OIDC_PROVIDER_ID: process.env.EXPO_PUBLIC_OIDC_PROVIDER_ID,
  EXPO_PUBLIC_AD_TAG_URL: process.env.EXPO_PUBLIC_AD_TAG_URL,
};
