import { startFakeTerminal } from '../../fakes/terminal';
import { runConcurrentSales, runDeletedProductSale, runFaultySales } from '../../stress/stressRuns';

let server;

beforeAll(async () => {
  server = await startFakeTerminal({ port: 0 });
});

afterAll(() => server.close());

const countPaid = (sales) => sales.filter(({ status }) => status === 'paid').length;

it('agrees with the terminal after seeded faults and reconciliation', async () => {
  const { sales, violations } = await runFaultySales(server.url, 1, 40);

  expect(violations).toEqual([]);
  expect(countPaid(sales)).toBeGreaterThan(0);
}, 120_000);

it('pays concurrent sales of one product', async () => {
  const { sales, violations } = await runConcurrentSales(server.url, 5);

  expect([countPaid(sales), violations]).toEqual([5, []]);
});

it('pays a sale whose product was deleted meanwhile', async () => {
  const { sales, violations } = await runDeletedProductSale(server.url);

  expect([countPaid(sales), violations]).toEqual([1, []]);
});
