import type { ReactNode } from 'react';

import { Button, EmptyState } from '../../../components/ui';
import { t } from '../../../i18n';
import type { StockFilter } from './stockFilter';

interface NoResultsProps {
  query: string;
  filter: StockFilter;
  onShowAll: () => void;
}

function getTexts(query: string, filter: StockFilter): { title: string; message: string } {
  const title = t('inventory.noResults.title');
  if (filter === 'all') return { title, message: t('inventory.noResults.message', { query }) };
  if (query === '') {
    return {
      title: t(`inventory.noResults.${filter}`),
      message: t('inventory.noResults.stockMessage'),
    };
  }
  const values = { query, filter: t(`inventory.filters.${filter}`) };
  return { title, message: t('inventory.noResults.filteredMessage', values) };
}

export function NoResults({ query, filter, onShowAll }: NoResultsProps): ReactNode {
  return (
    <EmptyState illustration="search" {...getTexts(query.trim(), filter)}>
      <Button label={t('inventory.noResults.showAll')} variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
