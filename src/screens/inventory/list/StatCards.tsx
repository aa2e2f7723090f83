import { getProductCount, getStockCounts, type CatalogIndex } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { Row, Text, Touchable } from '../../../components/ui';
import { useCatalogValue } from '../../../hooks/useCatalog';
import { t } from '../../../i18n';
import {
  createStyles,
  radius,
  shadows,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '../../../theme';
import { STOCK_FILTERS, type StockFilter } from './stockFilter';

const FILTER_TONES: Record<StockFilter, Tone> = { all: 'primary', low: 'warning', out: 'error' };

function getFilterCounts(index: CatalogIndex): Record<StockFilter, number> {
  const { lowCount, outCount } = getStockCounts(index);
  return { all: getProductCount(index), low: lowCount, out: outCount };
}

interface StatCardsProps {
  selectedFilter: StockFilter;
  onSelect: (filter: StockFilter) => void;
}

/** Counts of all, low and out-of-stock products. Pressing a card filters the list. */
export function StatCards({ selectedFilter, onSelect }: StatCardsProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const counts = useCatalogValue(getFilterCounts);

  return (
    <Row gap="sm" align="stretch">
      {STOCK_FILTERS.map((filter) => {
        const { foreground, tint } = toneColors[FILTER_TONES[filter]];
        const isSelected = filter === selectedFilter;
        const name = t(`inventory.filters.${filter}`);
        const countText = t('inventory.filters.count', { productCount: counts[filter] });
        return (
          <Touchable
            key={filter}
            label={`${name}: ${countText}`}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? 'all' : filter)}
            style={[
              styles.card,
              isSelected && { borderColor: colors[foreground], backgroundColor: colors[tint] },
            ]}
          >
            <Text
              variant="title"
              color={counts[filter] > 0 ? foreground : 'textSecondary'}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {countText}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
