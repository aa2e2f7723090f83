import {
  MAX_TAX_COUNT,
  taxInputSchema,
  taxSchema,
  type Tax,
  type TaxInput,
} from '@snaptill/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { AppError } from '../../services/AppError';
import type { SellerStorage } from '../../services/device/SellerStorage';
import { parseInput } from '../../services/sync/parseInput';
import type { LoadStatus, TaxesState } from './states';
import { cacheValue, subscribeWhileOnline, type SyncContext } from './SyncContext';

const TAXES_KEY = 'taxes';

export function readStoredTaxes(sellerStorage: SellerStorage): Promise<Tax[] | undefined> {
  return sellerStorage.read(TAXES_KEY, z.array(taxSchema));
}

function compareTaxes(left: Tax, right: Tax): number {
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);
}

export function createTaxesStore(context: SyncContext, storedTaxes?: Tax[]): StoreApi<TaxesState> {
  const { uid, services, api, server, connection } = context;

  function setTaxes(unsortedTaxes: readonly Tax[]): void {
    const taxes = [...unsortedTaxes].sort(compareTaxes);
    const state = store.getState();
    if (state.status === 'ready' && JSON.stringify(taxes) === JSON.stringify(state.taxes)) return;
    store.setState({ status: 'ready', taxes });
    void cacheValue(context.sellerStorage, TAXES_KEY, taxes);
  }

  function setStatusUntilReady(status: LoadStatus): void {
    if (store.getState().status !== 'ready') store.setState({ status });
  }

  function buildTax(input: TaxInput, taxId: string | undefined): Tax {
    const { taxes } = store.getState();
    if (taxId !== undefined) {
      const existingTax = taxes.find(({ id }) => id === taxId);
      if (!existingTax) throw new AppError('not_found', `tax ${taxId} was deleted`);
      return { ...existingTax, ...input };
    }
    if (taxes.length >= MAX_TAX_COUNT) {
      throw new AppError('tax_limit_reached', `tax count exceeds ${MAX_TAX_COUNT}`);
    }
    const { createId, getTime } = services.device;
    return { ...input, id: createId(), ownerId: uid, createdAt: getTime() };
  }

  /** Shows the result of `write` at once, unless the listener has reported a change meanwhile. */
  async function replaceTax(
    taxId: string,
    tax: Tax | undefined,
    write: () => Promise<unknown>,
  ): Promise<void> {
    const { status, taxes } = store.getState();
    await write();
    if (status !== 'ready' || store.getState().taxes !== taxes) return;
    setTaxes([...taxes.filter(({ id }) => id !== taxId), ...(tax ? [tax] : [])]);
  }

  const store = createStore<TaxesState>(() => ({
    status: storedTaxes ? 'ready' : 'loading',
    taxes: storedTaxes ?? [],
    async saveTax(input, taxId) {
      connection.getState().assertOnline();
      const tax = buildTax(parseInput(taxInputSchema, input), taxId);
      await replaceTax(tax.id, tax, () => server.saveTax(tax, taxId === undefined));
    },
    async deleteTax(taxId) {
      connection.getState().assertOnline();
      await replaceTax(taxId, undefined, () => api.call('deleteTax', { taxId }));
    },
    retryLoad: () => restartSubscription(),
  }));

  const restartSubscription = subscribeWhileOnline(
    context,
    () => {
      setStatusUntilReady('loading');
      return server.subscribeToTaxes(setTaxes, () => setStatusUntilReady('failed'));
    },
    () => setStatusUntilReady('failed'),
  );
  return store;
}
