import { suggestTenders } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { Button, Row, Text, Touchable } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../../theme';

interface TenderButtonsProps {
  totalMinor: number;
  tenderedMinor: number;
  /** Completes the sale at once. */
  onExact: () => void;
  onSelect: (tenderedMinor: number) => void;
}

/**
 * The amounts that a customer is likely to hand over. Exact is here and not in the footer, where a
 * double tap on the previous screen's Cash button would press it.
 */
export function TenderButtons({
  totalMinor,
  tenderedMinor,
  onExact,
  onSelect,
}: TenderButtonsProps): ReactNode {
  const styles = useStyles();
  const money = useMoney();

  return (
    <Row gap="xs" align="stretch" style={styles.row}>
      <Button
        label={t('checkout.cash.exact')}
        size="small"
        onPress={onExact}
        style={styles.exact}
      />
      {suggestTenders(totalMinor, money.currency).map((amountMinor) => {
        const isSelected = amountMinor === tenderedMinor;
        const amount = money.format(amountMinor);
        return (
          <Touchable
            key={amountMinor}
            label={amount}
            aria-selected={isSelected}
            onPress={() => onSelect(amountMinor)}
            style={[styles.tender, isSelected && styles.selected]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.5}
            >
              {amount}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexWrap: 'wrap' },
  exact: { flexGrow: 1, paddingHorizontal: spacing.xs },
  tender: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
