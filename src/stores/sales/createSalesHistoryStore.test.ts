import { buildSale, createSalesContext } from '../../../test/support/createSalesContext';
import { createSalesHistoryStore, FIRST_PAGE_SIZE } from './createSalesHistoryStore';

function createLoadedStore(saleCount) {
  const context = createSalesContext();
  const store = createSalesHistoryStore(context);
  store.getState().start();
  const query = context.queries.subscribeToNewestSales;
  context.getListener(query).onChange(Array.from({ length: saleCount }, () => buildSale()));
  const listLimits = () => query.mock.calls.map(([limit]) => limit);
  return { store, listLimits, failQuery: () => context.getListener(query).onError(new Error()) };
}

it('requests one further page however often the end is reached', () => {
  const { store, listLimits } = createLoadedStore(FIRST_PAGE_SIZE);

  store.getState().loadMore();
  store.getState().loadMore();

  expect(listLimits()).toEqual([FIRST_PAGE_SIZE, 2 * FIRST_PAGE_SIZE]);
});

it('requests nothing after a short page', () => {
  const { store, listLimits } = createLoadedStore(FIRST_PAGE_SIZE - 1);

  store.getState().loadMore();

  expect(listLimits()).toEqual([FIRST_PAGE_SIZE]);
});

it('keeps the loaded sales when a further page fails', () => {
  const { store, failQuery } = createLoadedStore(FIRST_PAGE_SIZE);
  store.getState().loadMore();

  failQuery();

  expect(store.getState().status).toBe('failed');
  expect(store.getState().sales).toHaveLength(FIRST_PAGE_SIZE);
});
