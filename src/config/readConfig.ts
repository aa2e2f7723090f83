import { z } from 'zod';

const requiredSchema = z.string({ error: 'is not set' });
const httpsUrlSchema = requiredSchema.pipe(
  z.url({ protocol: /^https$/, error: 'must be an https:// address' }),
);

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSchema,
  EXPO_PUBLIC_FUNCTIONS_REGION: z.string().optional(),
  EXPO_PUBLIC_OIDC_ISSUER: httpsUrlSchema,
  EXPO_PUBLIC_OIDC_CLIENT_ID: requiredSchema,
  EXPO_PUBLIC_OIDC_PROVIDER_ID: requiredSchema.startsWith('oidc.', 'must start with "oidc."'),
  EXPO_PUBLIC_AD_TAG_URL: httpsUrlSchema.optional(),
});

export type Settings = Record<keyof z.infer<typeof settingsSchema>, string | undefined>;

export interface OidcConfig {
  issuer: string;
  clientId: string;
  /** The provider's id in Firebase Authentication, such as `oidc.snaptill`. */
  providerId: string;
}

export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  functionsRegion?: string;
  oidc: OidcConfig;
  adTagUrl?: string;
}

export type ConfigResult = { ok: true; config: AppConfig } | { ok: false; problems: string[] };

/** Validates `settings`. A blank value counts as not set. Each problem names its setting. */
export function readConfig(settings: Settings): ConfigResult {
  const entries = Object.entries(settings).map(([name, text]) => [name, text?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
    return { ok: false, problems };
  }

  return {
    ok: true,
    config: {
      firebase: {
        apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
        projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
      },
      functionsRegion: data.EXPO_PUBLIC_FUNCTIONS_REGION,
      oidc: {
        issuer: data.EXPO_PUBLIC_OIDC_ISSUER,
        clientId: data.EXPO_PUBLIC_OIDC_CLIENT_ID,
        providerId: data.EXPO_PUBLIC_OIDC_PROVIDER_ID,
      },
      adTagUrl: data.EXPO_PUBLIC_AD_TAG_URL,
    },
  };
}
