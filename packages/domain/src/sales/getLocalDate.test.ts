import { getLocalDate } from './getLocalDate';

it.each([
  ['2026-03-09T01:00:00Z', -360, '2026-03-08'],
  ['2026-12-31T18:30:00Z', 330, '2027-01-01'],
  ['2026-12-31T18:29:59Z', 330, '2026-12-31'],
])('dates %s at the offset %i as %s', (time, utcOffsetMinutes, expected) => {
  expect(getLocalDate(Date.parse(time), utcOffsetMinutes)).toBe(expected);
});
