import { suggestTenders } from '@snaptill/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, Row, Text, Touchable } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../../theme';

/** Approximate widths in points: a character of a tender, and the Exact button. */
const CHARACTER_WIDTH = 8;
const EXACT_WIDTH = 88;
const MAX_FONT_SCALE = 1.5;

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
  const { width, fontScale } = useWindowDimensions();
  const tenders = suggestTenders(totalMinor, money.currency);
  // Long amounts get fewer buttons, so that one row leaves the keypad its room.
  const characterWidth = CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const buttonWidth = money.format(tenders.at(-1) ?? 0).length * characterWidth + spacing.md;
  const tenderCount = Math.max(1, Math.floor((width - 2 * spacing.lg - EXACT_WIDTH) / buttonWidth));

  return (
    <Row gap="xs" align="stretch" style={styles.row}>
      <Button
        label={t('checkout.cash.exact')}
        icon={ArrowRight}
        size="small"
        onPress={onExact}
        style={styles.exact}
      />
      {tenders.slice(0, tenderCount).map((amountMinor) => {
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
              maxFontSizeMultiplier={MAX_FONT_SCALE}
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
