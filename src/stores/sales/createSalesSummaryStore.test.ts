import { buildSaleSummary, summarizeSales } from '@snaptill/domain';

import {
  buildCashSale,
  buildSale,
  createSalesContext,
} from '../../../test/support/createSalesContext';
import { createSalesSummaryStore } from './createSalesSummaryStore';

let context;
let store;

function sendSnapshot(countedCashSales) {
  context.getListener(context.queries.subscribeToSummaries).onChange({
    summaries: countedCashSales.map((cashSale) => buildSaleSummary(buildSale(cashSale))),
    countedSaleIds: countedCashSales.map((cashSale) => cashSale.transactionId),
  });
}

function setOutbox(unsyncedSales) {
  context.cashSales.setState({ unsyncedSales });
}

function getSaleCount() {
  return summarizeSales(store.getState().summaries)[0]?.saleCount ?? 0;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 30, 23, 59) });
  context = createSalesContext();
  store = createSalesSummaryStore(context);
  store.getState().start();
  sendSnapshot([]);
});

afterEach(() => {
  context.dispose();
  jest.useRealTimers();
});

it('counts a cash sale as soon as it is in the outbox', () => {
  setOutbox([buildCashSale()]);

  expect(getSaleCount()).toBe(1);
});

it('keeps counting a sale that left the outbox before the snapshot arrived', () => {
  setOutbox([buildCashSale()]);

  setOutbox([]);

  expect(getSaleCount()).toBe(1);
});

it('counts a sale once when the server has it but its response was lost', () => {
  const cashSale = buildCashSale();
  setOutbox([cashSale]);

  sendSnapshot([cashSale]);
  setOutbox([cashSale, buildCashSale()]);

  expect(getSaleCount()).toBe(2);
});

it('moves to the next date at local midnight', () => {
  jest.advanceTimersByTime(60_000);

  expect(store.getState().today).toBe('2026-03-31');
  expect(context.queries.subscribeToSummaries.mock.lastCall[0].fromLocalDate).toBe('2026-03-02');
});

it('catches up with the date when the app resumes', () => {
  jest.setSystemTime(new Date(2026, 3, 2, 9));

  context.enterForeground();

  expect(store.getState().today).toBe('2026-04-02');
});
