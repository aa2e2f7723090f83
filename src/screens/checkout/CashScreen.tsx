import { computeOrderTotals, MAX_PRICE_MINOR } from '@snaptill/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, showErrorToast } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { Screen } from '../shared/Screen';
import { ChangeCard } from './cash/ChangeCard';
import { TenderButtons } from './cash/TenderButtons';
import { applyKey, type KeypadKey } from './keypad/applyKey';
import { Keypad } from './keypad/Keypad';
import { useReceiptRedirect } from './useReceiptRedirect';

export function CashScreen(): ReactNode {
  const { payment } = useSession();
  const paidOrder = useSessionStore('payment', (state) => state.paidSale?.order);
  const cartTotals = useSessionStore('cart', (state) => state.totals);
  const { totalMinor } = paidOrder ? computeOrderTotals(paidOrder.lines) : cartTotals;
  const [tender, setTender] = useState({ amountMinor: 0, isTyped: true });
  const cashPayment = useAction(payment.getState().payCash, showErrorToast);
  useReceiptRedirect();

  const handleKey = (key: KeypadKey): void => {
    // A digit after a suggested amount starts a new amount.
    const amountMinor = applyKey(tender.isTyped || key === 'delete' ? tender.amountMinor : 0, key);
    if (amountMinor <= Math.max(MAX_PRICE_MINOR, 10 * totalMinor))
      setTender({ amountMinor, isTyped: true });
  };

  const isCovered = tender.amountMinor >= totalMinor;
  return (
    <Screen
      title={t('checkout.cash.title')}
      footer={
        <Button
          label={t('checkout.order.complete')}
          isDisabled={!isCovered}
          isBusy={isCovered && cashPayment.isBusy}
          onPress={() => cashPayment.run(tender.amountMinor)}
        />
      }
    >
      <Column gap="md" style={styles.content}>
        <ChangeCard totalMinor={totalMinor} tenderedMinor={tender.amountMinor} />
        <TenderButtons
          totalMinor={totalMinor}
          tenderedMinor={tender.amountMinor}
          onExact={() => cashPayment.run(totalMinor)}
          onSelect={(amountMinor) => setTender({ amountMinor, isTyped: false })}
        />
        <Keypad onKey={handleKey} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
