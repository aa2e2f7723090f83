import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Column, HeroAmount, Text } from '../../../components/ui';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { OrderSummary } from './OrderSummary';
import { PaymentErrorBanner } from './PaymentErrorBanner';
import { TerminalRow } from './TerminalRow';
import type { ReviewedOrder } from './useReviewedOrder';

/** The order before any payment. */
export function OrderReview({ order }: { order: ReviewedOrder }): ReactNode {
  const { retryLoad } = useSession().taxes.getState();
  const areTaxesLoaded = useSessionStore('taxes', (state) => state.status === 'ready');
  const { totalMinor } = order.totals;

  return (
    <>
      <Column accessible gap="xs" align="center" style={styles.total}>
        <Text variant="label" color="textSecondary">
          {t('checkout.order.total')}
        </Text>
        <HeroAmount>{order.money.format(totalMinor)}</HeroAmount>
      </Column>
      <PaymentErrorBanner />
      {!areTaxesLoaded && (
        <Banner
          tone="warning"
          title={t('checkout.order.taxesMissing')}
          message={t('checkout.order.taxesMissingMessage')}
          action={{ label: t('common.retry'), onPress: retryLoad }}
        />
      )}
      {totalMinor === 0 ? (
        <Banner tone="primary" title={t('checkout.order.nothingToPay')} />
      ) : (
        <>
          <OfflineBanner message={t('checkout.order.offline')} />
          <TerminalRow />
        </>
      )}
      <OrderSummary {...order} />
    </>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: spacing.md } });
