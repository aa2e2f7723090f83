import { parseRate } from './parseRate';

it.each([
  ['20', 20],
  ['0', 0],
  ['100', 100],
  ['9.975', 9.975],
  ['9,975', 9.975],
  [' 7,5 % ', 7.5],
])('reads %j as %d', (text, ratePct) => {
  expect(parseRate(text)).toEqual({ ok: true, ratePct });
});

it.each([
  ['', 'empty'],
  ['-5', 'negative'],
  ['100.001', 'too_large'],
  ['8.8755', 'too_many_decimals'],
  ['twenty', 'not_a_number'],
])('rejects %j as %s', (text, reason) => {
  expect(parseRate(text)).toEqual({ ok: false, reason });
});
