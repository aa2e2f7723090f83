import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import {
  Banner,
  Button,
  Column,
  ListRow,
  RowGroup,
  showErrorToast,
  Text,
  useConfirm,
} from '../../components/ui';
import { useAccountActions } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Screen } from '../shared/Screen';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { uid, connection } = useSession();
  const { deleteAccount } = useAccountActions();
  const confirm = useConfirm();

  const deletion = useAction(async () => {
    connection.getState().assertOnline();
    const isConfirmed = await confirm({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage'),
      confirmLabel: t('profile.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount(uid);
  }, showErrorToast);

  return (
    <Screen
      title={t('profile.deletion.action')}
      footer={
        <Button label={t('profile.deletion.action')} variant="danger" onPress={deletion.run} />
      }
    >
      <OfflineBanner message={t('profile.deletion.offlineHint')} />
      <Column gap="xs">
        <Text variant="title" role="heading">
          {t('profile.deletion.heading')}
        </Text>
        <Text variant="rowBody" color="textSecondary">
          {t('profile.deletion.intro')}
        </Text>
      </Column>
      <RowGroup>
        <ListRow icon={Package} tone="error" title={t('profile.deletion.products')} />
        <ListRow icon={ReceiptText} tone="error" title={t('profile.deletion.sales')} />
        <ListRow icon={Sparkles} tone="error" title={t('profile.deletion.snaps')} />
        <ListRow icon={Store} tone="error" title={t('profile.deletion.signIn')} />
      </RowGroup>
      <Banner
        tone="primary"
        title={t('profile.deletion.exportFirst')}
        action={{
          label: t('profile.deletion.exportAction'),
          onPress: () => navigation.navigate('ExportData'),
        }}
      />
    </Screen>
  );
}
