import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { TerminalStatusBadge } from '../../profile/terminals/TerminalStatusBadge';

/** The paired terminal with its last known status, or the way to pair one. */
export function TerminalRow(): ReactNode {
  const navigation = useAppNavigation();
  const terminal = useSessionStore('terminals', (state) => state.pairedTerminal);
  const isAppOnline = useIsOnline();

  return (
    <RowGroup>
      <ListRow
        icon={CreditCard}
        tone={terminal ? 'primary' : 'warning'}
        title={terminal?.label ?? t('checkout.order.noTerminal')}
        subtitle={t(terminal ? 'checkout.order.terminal' : 'checkout.order.noTerminalHint')}
        trailing={terminal && isAppOnline && <TerminalStatusBadge status={terminal.status} />}
        valueText={terminal && isAppOnline ? t(`terminals.status.${terminal.status}`) : undefined}
        onPress={() => navigation.navigate('Terminals')}
      />
    </RowGroup>
  );
}
