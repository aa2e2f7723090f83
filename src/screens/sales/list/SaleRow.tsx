import type { Transaction } from '@snaptill/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '../../../components/CardRow';
import { Badge, Column, IconTile, Row, Text, Touchable } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import type { SaleItem } from '../../../stores/sales/buildSalesList';
import { spacing } from '../../../theme';
import { formatSaleTime } from '../formatSaleDates';
import { getSaleAppearance, METHOD_ICONS } from '../getSaleAppearance';

/** More than fit on the row's one line. */
const MAX_NAMED_LINE_COUNT = 5;

interface SaleRowProps extends Omit<SaleItem, 'type' | 'key'> {
  onPress: (transactionId: string) => void;
}

function describeLines({ lines }: Transaction): string {
  return lines
    .slice(0, MAX_NAMED_LINE_COUNT)
    .map(({ qty, nameSnapshot: name }) =>
      qty > 1 ? t('sales.list.itemWithQty', { qty, name }) : name,
    )
    .join(', ');
}

export const SaleRow = memo(function SaleRow(props: SaleRowProps): ReactNode {
  const { sale, isUnsynced, isFirstOfDay, isLastOfDay, onPress } = props;
  const money = useMoney(sale.currency);
  const isPaid = sale.status === 'paid';
  const badge = isUnsynced
    ? { label: t('sales.statuses.unsynced'), tone: 'warning' as const, icon: CloudOff }
    : { ...getSaleAppearance(sale), icon: undefined };
  const title = describeLines(sale);
  const amount = money.format(sale.totalMinor);
  const time = formatSaleTime(sale, money.locale);
  const caption = sale.receiptNumber ? `${time} · #${sale.receiptNumber}` : time;
  const method = t(`sales.methods.${sale.paymentMethod}`);
  const paidTone = sale.paymentMethod === 'card' ? 'primary' : 'accent';

  return (
    <CardRow isFirst={isFirstOfDay} isLast={isLastOfDay}>
      <Touchable
        label={[title, amount, badge.label, method, caption].join(', ')}
        onPress={() => onPress(sale.id)}
        style={styles.row}
      >
        <IconTile icon={METHOD_ICONS[sale.paymentMethod]} tone={isPaid ? paidTone : 'neutral'} />
        <Column isFlexible gap="xs">
          <Row gap="sm">
            <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text
              variant="rowTitle"
              color={isPaid ? 'text' : 'placeholder'}
              isTabular
              maxFontSizeMultiplier={1.5}
            >
              {amount}
            </Text>
          </Row>
          <Row justify="space-between" style={styles.details}>
            <Text variant="caption" color="textSecondary" isTabular>
              {caption}
            </Text>
            <Badge {...badge} />
          </Row>
        </Column>
      </Touchable>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  title: { flex: 1 },
  details: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
