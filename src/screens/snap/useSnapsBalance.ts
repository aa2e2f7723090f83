import { useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';

/** Returns the seller's snaps as a number and as text, such as "10 snaps". */
export function useSnapsBalance(): { count: number; text: string } {
  const count = useSessionStore('profile', (state) => state.profile.snapsBalance);
  return { count, text: t('snap.balance', { count }) };
}
