import { buildSale } from '../../../test/support/createSalesContext';
import { buildSalesList } from './buildSalesList';

function buildSaleAt(transactionId, isoTime, utcOffsetMinutes = 0) {
  return buildSale({ transactionId, paidAt: Date.parse(isoTime), utcOffsetMinutes });
}

function buildList(sources) {
  const defaults = { serverSales: [], deviceSales: [], hasMore: false, unsyncedIds: new Set() };
  return buildSalesList({ ...defaults, ...sources });
}

const listKeys = (sources) => buildList(sources).map((item) => item.key);

const morning = buildSaleAt('morning', '2026-03-02T09:00Z');
const noon = buildSaleAt('noon', '2026-03-02T12:00Z');
const nextDay = buildSaleAt('nextDay', '2026-03-03T09:00Z');

it('places an unsynced sale at its own time', () => {
  expect(listKeys({ serverSales: [nextDay, morning], deviceSales: [noon] })).toEqual([
    '2026-03-03',
    'nextDay',
    '2026-03-02',
    'noon',
    'morning',
  ]);
});

it('groups a sale at 19:00 at UTC−6 under its local date', () => {
  const sale = buildSaleAt('evening', '2026-03-03T01:00Z', -360);

  expect(listKeys({ serverSales: [sale] })).toEqual(['2026-03-02', 'evening']);
});

it("shows only the server's copy of a sale that is also in the outbox", () => {
  const storedSale = { ...noon, receiptNumber: 1 };

  const [, ...rows] = buildList({
    serverSales: [storedSale],
    deviceSales: [noon],
    unsyncedIds: new Set([noon.id]),
  });

  expect(rows).toEqual([expect.objectContaining({ sale: storedSale, isUnsynced: false })]);
});

it('leaves a synced sale that is older than the loaded pages to its own page', () => {
  expect(listKeys({ serverSales: [noon], hasMore: true, deviceSales: [morning] })).not.toContain(
    'morning',
  );
});

it('shows an unsynced sale that is older than the loaded pages', () => {
  const sources = { serverSales: [noon], hasMore: true, deviceSales: [morning] };

  expect(listKeys({ ...sources, unsyncedIds: new Set([morning.id]) })).toContain('morning');
});
