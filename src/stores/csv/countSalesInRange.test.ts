import { countSalesInRange } from './countSalesInRange';

it("counts a sale on its date by the seller's clock", () => {
  const eveningSale = { paidAt: Date.parse('2026-03-01T01:00:00Z'), utcOffsetMinutes: -360 };
  const morningSale = { paidAt: Date.parse('2026-03-01T15:00:00Z'), utcOffsetMinutes: -360 };
  const february = { fromLocalDate: '2026-02-01', toLocalDate: '2026-02-28' };

  expect(countSalesInRange([eveningSale, morningSale], february)).toBe(1);
});
