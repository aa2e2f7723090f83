import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from '../../components/ui';
import { useIsOnline } from '../../hooks/useSession';
import { t } from '../../i18n';

/** Shows "You're offline" while the app is; `message` says what that means on this screen. */
export function OfflineBanner({ message }: { message: string }): ReactNode {
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon={WifiOff} title={t('errors.offline')} message={message} />;
}
