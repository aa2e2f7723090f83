import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { Divider, ListRow, RowGroup, Section, Text } from '../../components/ui';
import { useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Screen } from '../shared/Screen';
import { BalanceCard } from './BalanceCard';
import { BuyPackButton, PackList } from './PackList';
import { usePackPurchase } from './usePackPurchase';

export function BuySnapsScreen({ navigation }: ScreenProps<'BuySnaps'>): ReactNode {
  const purchase = usePackPurchase();
  const scanAdThreshold = useSessionStore('profile', (state) => state.scanAdThreshold);

  return (
    <Screen
      title={t('snap.buy.title')}
      footer={purchase.selectedOffer && <BuyPackButton purchase={purchase} />}
    >
      <OfflineBanner message={t('snap.buy.offline')} />
      <BalanceCard>
        <Divider />
        <Text variant="caption" color="textSecondary">
          {t('snap.buy.explanation')}
          {scanAdThreshold > 1 && ` ${t('snap.buy.adNote', { threshold: scanAdThreshold })}`}
        </Text>
      </BalanceCard>
      <Section title={t('snap.buy.packs')}>
        <PackList purchase={purchase} />
      </Section>
      <RowGroup>
        <ListRow
          title={t('snap.history.title')}
          icon={History}
          onPress={() => navigation.navigate('SnapHistory')}
        />
      </RowGroup>
    </Screen>
  );
}
