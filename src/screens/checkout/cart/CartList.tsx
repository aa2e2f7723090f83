import { FlashList } from '@shopify/flash-list';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { TotalsSummary } from '../../../components/TotalsSummary';
import { Card } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import type { CartState } from '../../../stores/checkout/CartState';
import { spacing } from '../../../theme';
import { CartRow } from './CartRow';
import { EmptyCart } from './EmptyCart';
import { QuantityDialog } from './QuantityDialog';
import { SectionHeading } from './SectionHeading';

function CartTotals(): ReactNode {
  const totals = useSessionStore('cart', (state) => state.totals);
  return (
    <Card style={styles.totals}>
      <TotalsSummary totals={totals} formatAmount={useMoney().format} />
    </Card>
  );
}

const CartHeading = memo(function CartHeading(): ReactNode {
  const { clear } = useSession().cart.getState();
  return (
    <SectionHeading
      title={t('checkout.cart.title')}
      action={{
        label: t('checkout.cart.clear'),
        accessibilityLabel: t('checkout.cart.clearLabel'),
        onPress: clear,
      }}
    />
  );
});

/** The lines and totals of the cart, which scroll together with `header`. */
export function CartList({ header }: { header: ReactNode }): ReactNode {
  const lineIds = useSessionStore(
    'cart',
    useShallow(({ lines }: CartState) => lines.map((line) => line.id)),
  );
  const [editedLineId, setEditedLineId] = useState<string>();

  return (
    <>
      <FlashList
        data={lineIds}
        keyExtractor={(lineId) => lineId}
        renderItem={({ item: lineId }) => (
          <View style={styles.row}>
            <CartRow lineId={lineId} onEditQty={setEditedLineId} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {header}
            {lineIds.length > 0 ? <CartHeading /> : <EmptyCart />}
          </>
        }
        ListFooterComponent={lineIds.length > 0 ? CartTotals : null}
      />
      {editedLineId !== undefined && (
        <QuantityDialog lineId={editedLineId} onClose={() => setEditedLineId(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  totals: { margin: spacing.lg, marginTop: spacing.sm },
});
