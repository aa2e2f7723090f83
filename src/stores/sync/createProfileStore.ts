import {
  DEFAULT_SCAN_AD_THRESHOLD,
  getCurrency,
  getProductCount,
  profileInputSchema,
  profileSchema,
  remoteSettingsSchema,
  type Profile,
} from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand';

import { AppError } from '../../services/AppError';
import type { SellerStorage } from '../../services/device/SellerStorage';
import { createApi } from '../../services/firebase/createApi';
import { parseInput } from '../../services/sync/parseInput';
import type { ProfileState } from './states';
import { cacheValue, subscribeWhileOnline, type SyncContext } from './SyncContext';
import type { SessionScope } from './SyncSession';

const PROFILE_KEY = 'profile';
const SETTINGS_KEY = 'settings';

export type ProfileData = Pick<ProfileState, 'profile' | 'scanAdThreshold'>;

/** Reads the mirrored profile. Without one, it gets the profile from the server, creating it. */
export async function loadProfileData(
  { uid, services }: SessionScope,
  sellerStorage: SellerStorage,
): Promise<ProfileData> {
  const settings = await sellerStorage.read(SETTINGS_KEY, remoteSettingsSchema);
  let profile = await sellerStorage.read(PROFILE_KEY, profileSchema);
  if (!profile) {
    const currency = services.device.regionCurrency;
    profile = await createApi(services.firebase, uid).call('createProfile', { currency });
    await cacheValue(sellerStorage, PROFILE_KEY, profile);
  }
  return { profile, scanAdThreshold: settings?.scanAdThreshold ?? DEFAULT_SCAN_AD_THRESHOLD };
}

export function createProfileStore(
  context: SyncContext,
  data: ProfileData,
  onReachability: (isReachable: boolean) => void,
): StoreApi<ProfileState> {
  const { server, connection, localCatalog } = context;

  function setProfile(profile: Profile): void {
    if (JSON.stringify(profile) !== JSON.stringify(store.getState().profile)) {
      store.setState({ profile });
    }
    void cacheValue(context.sellerStorage, PROFILE_KEY, profile);
  }

  function setScanAdThreshold(scanAdThreshold: number): void {
    if (scanAdThreshold === store.getState().scanAdThreshold) return;
    store.setState({ scanAdThreshold });
    void cacheValue(context.sellerStorage, SETTINGS_KEY, { scanAdThreshold });
  }

  /** Prices are integers in minor units, so another exponent would change every one of them. */
  function assertCurrencyAllowed(nextCurrency: string): void {
    const { currency } = store.getState().profile;
    if (getCurrency(currency).exponent === getCurrency(nextCurrency).exponent) return;
    if (getProductCount(localCatalog.index) > 0) {
      throw new AppError(
        'currency_exponent_differs',
        `products exist, and ${nextCurrency} has another exponent than ${currency}`,
      );
    }
    if (!localCatalog.mirror.isComplete) {
      throw new AppError(
        'first_sync_incomplete',
        'the product count is unknown until the first sync ends',
      );
    }
  }

  const store = createStore<ProfileState>((_set, get) => ({
    ...data,
    assertCurrencyAllowed,
    async updateProfile(unparsedInput) {
      connection.getState().assertOnline();
      const input = parseInput(profileInputSchema, unparsedInput);
      const { profile } = get();
      assertCurrencyAllowed(input.currency);
      await server.updateProfile(input);
      // If the listener has reported a change meanwhile, it reports this one too.
      if (get().profile === profile) setProfile({ ...profile, ...input });
    },
  }));

  // This listener runs while offline too: it is how the app learns that the server is back.
  context.onDispose(server.subscribeToProfile(setProfile, onReachability));
  subscribeWhileOnline(context, () => server.subscribeToScanAdThreshold(setScanAdThreshold));
  return store;
}
