import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system's photo picker, which needs no permission. Undefined if the seller cancels. */
export async function pickLibraryPhoto(): Promise<string | undefined> {
  const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return result.assets?.[0]?.uri;
}
