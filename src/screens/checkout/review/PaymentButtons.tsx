import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, showErrorToast } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline, useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';

interface PaymentButtonsProps {
  totalMinor: number;
  /** Undefined before the card payment starts. */
  onCancel: (() => void) | undefined;
}

/** The ways to pay, before a card payment or after a decline. */
export function PaymentButtons({ totalMinor, onCancel }: PaymentButtonsProps): ReactNode {
  const navigation = useAppNavigation();
  const { collect, payCash } = useSession().payment.getState();
  const isOnline = useIsOnline();
  const hasTerminal = useSessionStore('terminals', (state) => state.pairedTerminal !== undefined);
  const areTaxesLoaded = useSessionStore('taxes', (state) => state.status === 'ready');
  const freeSale = useAction(() => payCash(0), showErrorToast);

  if (totalMinor === 0) {
    return (
      <Button
        label={t('checkout.order.complete')}
        isBusy={freeSale.isBusy}
        isDisabled={!areTaxesLoaded}
        onPress={() => freeSale.run()}
      />
    );
  }

  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          label={t('checkout.order.cash')}
          variant="secondary"
          icon={Banknote}
          isDisabled={!areTaxesLoaded}
          onPress={() => navigation.navigate('Cash')}
          style={styles.cash}
        />
        <Button
          label={t(onCancel ? 'common.retry' : 'checkout.order.collect')}
          isDisabled={!isOnline || !hasTerminal || !areTaxesLoaded}
          onPress={collect}
          style={styles.card}
        />
      </Row>
      {onCancel && (
        <Button label={t('common.cancel')} variant="ghost" size="small" onPress={onCancel} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ cash: { minWidth: '32%' }, card: { flex: 1 } });
