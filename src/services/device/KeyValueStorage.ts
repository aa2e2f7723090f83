import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'multiGet' | 'multiSet' | 'multiRemove' | 'getAllKeys'
>;
