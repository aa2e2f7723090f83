import {
  formatAmount,
  formatPlainAmount,
  getCurrency,
  MAX_PRICE_MINOR,
  type AmountErrorReason,
} from '@snaptill/domain';
import { useMemo } from 'react';

import { t } from '../i18n';
import { useSession, useSessionStore } from './useSession';

const EXAMPLE_AMOUNT_MINOR = 1250;

export interface Money {
  currency: string;
  locale: string;
  symbol: string;
  format(amountMinor: number): string;
  /** Returns the seller-facing text for a failure of `parsePrice` or `parseAmount`. */
  getErrorMessage(reason: AmountErrorReason): string;
}

/** Formats in the seller's currency, or in `saleCurrency` for a sale that keeps its own. */
export function useMoney(saleCurrency?: string): Money {
  const { locale } = useSession().services.device;
  const currency = useSessionStore('profile', (state) => saleCurrency ?? state.profile.currency);

  return useMemo(
    () => ({
      currency,
      locale,
      symbol: getCurrency(currency).symbol,
      format: (amountMinor) => formatAmount(amountMinor, currency, locale),
      getErrorMessage: (reason) =>
        t(`common.amountErrors.${reason}`, {
          currency,
          example: formatPlainAmount(EXAMPLE_AMOUNT_MINOR, currency, locale),
          maximum: formatAmount(MAX_PRICE_MINOR, currency, locale),
        }),
    }),
    [currency, locale],
  );
}
