import type { Terminal } from '@snaptill/domain';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Badge } from '../../../components/ui';
import { t } from '../../../i18n';

export function TerminalStatusBadge({ status }: Pick<Terminal, 'status'>): ReactNode {
  const isOnline = status === 'online';
  return (
    <Badge
      label={t(`terminals.status.${status}`)}
      tone={isOnline ? 'success' : 'warning'}
      icon={isOnline ? Wifi : WifiOff}
    />
  );
}
