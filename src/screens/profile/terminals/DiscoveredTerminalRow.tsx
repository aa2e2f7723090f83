import type { DiscoveredTerminal } from '@snaptill/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { Button, ListRow, showErrorToast, showToast } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';

export function DiscoveredTerminalRow({ terminal }: { terminal: DiscoveredTerminal }): ReactNode {
  const { id, label, status } = terminal;
  const { terminals } = useSession();
  const pair = useAction(async () => {
    await terminals.getState().pairTerminal(id);
    showToast({ tone: 'success', title: t('terminals.pairedToast', { label }) });
  }, showErrorToast);

  return (
    <ListRow
      icon={CreditCard}
      tone={status === 'online' ? 'success' : 'neutral'}
      title={label}
      subtitle={t(`terminals.status.${status}`)}
      trailing={
        <Button
          label={t('terminals.pair')}
          accessibilityLabel={t('terminals.pairLabel', { label })}
          size="small"
          isBusy={pair.isBusy}
          onPress={pair.run}
        />
      }
    />
  );
}
