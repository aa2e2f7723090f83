import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import LogOut from 'lucide-react-native/icons/log-out';
import Percent from 'lucide-react-native/icons/percent';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { ListRow, RowGroup, Section, showErrorToast, useConfirm } from '../../components/ui';
import { useAccountActions } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { Screen } from '../shared/Screen';
import { BusinessCard } from './BusinessCard';
import { SnapsCard } from './SnapsCard';

function useConfirmedSignOut(): () => Promise<void> {
  const { connection, cancellations } = useSession();
  const { signOut } = useAccountActions();
  const confirm = useConfirm();

  return async () => {
    const count =
      connection.getState().pendingCount + cancellations.getState().pendingOrders.length;
    const isConfirmed = await confirm({
      title: count > 0 ? t('profile.signOut.unsyncedTitle', { count }) : t('profile.signOut.title'),
      message: t(count > 0 ? 'profile.signOut.unsyncedMessage' : 'profile.signOut.message'),
      confirmLabel: t('profile.signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await signOut().catch(showErrorToast);
  };
}

export function ProfileScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const signOut = useConfirmedSignOut();
  const activeTaxCount = useSessionStore(
    'taxes',
    ({ taxes }) => taxes.filter((tax) => tax.isActive).length,
  );
  const terminalLabel = useSessionStore('terminals', (state) => state.pairedTerminal?.label);

  return (
    <Screen title={t('profile.title')}>
      <BusinessCard />
      <SnapsCard />
      <Section title={t('profile.sections.selling')}>
        <RowGroup>
          <ListRow
            icon={Percent}
            title={t('taxes.title')}
            subtitle={t('profile.activeTaxes', { count: activeTaxCount })}
            onPress={() => navigate('Taxes')}
          />
          <ListRow
            icon={CreditCard}
            tone="success"
            title={t('terminals.title')}
            subtitle={terminalLabel ?? t('profile.noTerminal')}
            onPress={() => navigate('Terminals')}
          />
        </RowGroup>
      </Section>
      <Section title={t('profile.sections.data')}>
        <RowGroup>
          <ListRow
            icon={FileDown}
            tone="accent"
            title={t('profile.importProducts')}
            subtitle={t('profile.importHint')}
            onPress={() => navigate('ImportProducts')}
          />
          <ListRow
            icon={FileUp}
            tone="warning"
            title={t('profile.exportData')}
            subtitle={t('profile.exportHint')}
            onPress={() => navigate('ExportData')}
          />
        </RowGroup>
      </Section>
      <Section title={t('profile.sections.account')}>
        <RowGroup>
          <ListRow
            icon={LogOut}
            tone="neutral"
            title={t('profile.signOut.action')}
            onPress={signOut}
          />
          <ListRow
            icon={Trash}
            tone="error"
            title={t('profile.deletion.action')}
            onPress={() => navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
