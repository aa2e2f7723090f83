import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import {
  Button,
  EmptyState,
  ErrorState,
  RowGroup,
  SkeletonList,
  Text,
} from '../../../components/ui';
import { useIsOnline, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { Screen } from '../../shared/Screen';
import { TaxRow } from './TaxRow';

export function TaxesScreen({ navigation }: ScreenProps<'Taxes'>): ReactNode {
  const { status, taxes, retryLoad } = useSessionStore('taxes', (state) => state);
  const isOnline = useIsOnline();

  function renderContent(): ReactNode {
    if (status === 'loading' && isOnline) return <SkeletonList rowCount={3} />;
    if (status !== 'ready') return <ErrorState isOffline={!isOnline} onRetry={retryLoad} />;
    return (
      <>
        <OfflineBanner message={t('taxes.offlineHint')} />
        {taxes.length === 0 ? (
          <EmptyState illustration="tax" title={t('taxes.empty')} message={t('taxes.emptyHint')} />
        ) : (
          <>
            <RowGroup>
              {taxes.map((tax) => (
                <TaxRow
                  key={tax.id}
                  tax={tax}
                  onPress={() => navigation.navigate('TaxForm', { taxId: tax.id })}
                />
              ))}
            </RowGroup>
            <Text variant="caption" color="textSecondary">
              {t('taxes.intro')}
            </Text>
          </>
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('taxes.title')}
      footer={
        <Button label={t('taxes.add')} icon={Plus} onPress={() => navigation.navigate('TaxForm')} />
      }
    >
      {renderContent()}
    </Screen>
  );
}
