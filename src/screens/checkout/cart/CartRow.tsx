import { getLineTotal, MAX_LINE_QTY } from '@snaptill/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ProductImage } from '../../../components/ProductImage';
import { Card, Column, IconTile, Row, Stepper, Text } from '../../../components/ui';
import { usePhotoUri, useProduct } from '../../../hooks/useCatalog';
import { useMoney } from '../../../hooks/useMoney';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { findLine } from '../../../stores/checkout/cartLines';
import { COMPACT_WIDTH, spacing } from '../../../theme';

const IMAGE_SIZE = 48;

interface CartRowProps {
  lineId: string;
  /** Opens the field for typing the quantity. */
  onEditQty?: (lineId: string) => void;
}

/** Subscribes to its own line, so a change to another line does not re-render it. */
export const CartRow = memo(function CartRow({ lineId, onEditQty }: CartRowProps): ReactNode {
  const { cart } = useSession();
  const money = useMoney();
  const { width, fontScale } = useWindowDimensions();
  const line = useSessionStore('cart', ({ lines }) => findLine(lines, lineId));
  const photoUri = usePhotoUri(useProduct(line?.productId)?.photoPath, 'thumbnail');
  if (!line) return null;

  const name = line.nameSnapshot;
  const hasRoomForImage = width / fontScale >= COMPACT_WIDTH;
  const image = line.productId ? (
    <ProductImage name={name} uri={photoUri} size={IMAGE_SIZE} />
  ) : (
    <IconTile icon={Calculator} size={IMAGE_SIZE} />
  );

  return (
    <Card style={styles.card}>
      <Row gap="md">
        {hasRoomForImage && image}
        <Column accessible isFlexible>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Row align="baseline" style={styles.prices}>
            <Text variant="rowTitle" color="primary" isTabular>
              {money.format(getLineTotal(line))}
            </Text>
            {line.qty > 1 && (
              <Text variant="caption" color="textSecondary">
                {t('checkout.cart.unitPrice', { price: money.format(line.unitPriceMinor) })}
              </Text>
            )}
          </Row>
        </Column>
        <Stepper
          name={name}
          value={line.qty}
          maximum={MAX_LINE_QTY}
          isRemovable
          onChange={(qty) => cart.getState().setQty(lineId, qty)}
          onPressValue={onEditQty && (() => onEditQty(lineId))}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  prices: { flexWrap: 'wrap', columnGap: spacing.sm },
});
