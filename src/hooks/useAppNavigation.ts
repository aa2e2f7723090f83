import { useNavigation } from '@react-navigation/native';

import type { StackNavigation } from '../navigation/routes';

/** Returns the navigation object, typed with the app's routes. */
export function useAppNavigation(): StackNavigation {
  return useNavigation() as unknown as StackNavigation;
}
