import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandGradient, Column, Icon, Row, Text, Touchable } from '../../components/ui';
import { useMoney } from '../../hooks/useMoney';
import { useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { radius, shadows, spacing } from '../../theme';

/** The running count and total, as the button that opens Review order. Hidden for an empty cart. */
export function CartStrip({ onReview }: { onReview: () => void }): ReactNode {
  const money = useMoney();
  const itemCount = useSessionStore('cart', (state) => state.itemCount);
  const total = money.format(useSessionStore('cart', (state) => state.totals.totalMinor));
  if (itemCount === 0) return null;

  const count = t('checkout.itemCount', { count: itemCount });
  return (
    <Touchable
      label={t('checkout.review')}
      aria-valuetext={`${count}, ${total}`}
      onPress={onReview}
    >
      <BrandGradient style={styles.strip}>
        <Column isFlexible>
          <Text variant="badge" color="onBrandMuted" maxFontSizeMultiplier={1.4}>
            {count}
          </Text>
          <Text
            variant={total.length > 13 ? 'rowTitle' : 'title'}
            color="onBrand"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
          >
            {total}
          </Text>
        </Column>
        <Row gap="xs">
          <Text variant="headline" color="onBrand" maxFontSizeMultiplier={1.4}>
            {t('checkout.review')}
          </Text>
          <Icon icon={ChevronRight} color="onBrand" />
        </Row>
      </BrandGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    boxShadow: shadows.brand,
  },
});
