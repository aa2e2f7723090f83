import { parseCompletion } from './parseCompletion';

const REPLY = {
  isProduct: true,
  name: 'Honey',
  description: 'A jar.',
  category: 'Pantry',
  priceMinor: 850,
};

function buildCompletion(replyOverrides = {}, choiceOverrides = {}) {
  const message = { content: JSON.stringify({ ...REPLY, ...replyOverrides }), refusal: null };
  return { choices: [{ finish_reason: 'stop', message, ...choiceOverrides }] };
}

it("uses the seller's spelling of an existing category", () => {
  const { suggestion } = parseCompletion(buildCompletion({ category: ' pantry' }), ['PANTRY']);

  expect(suggestion.category).toBe('PANTRY');
});

it('truncates a name to the limit of the product form, between characters', () => {
  const { suggestion } = parseCompletion(buildCompletion({ name: `${'N'.repeat(119)}🍯` }), []);

  expect(suggestion.name).toBe('N'.repeat(119));
});

it.each([-1, 8.5, 100_000_000])('reports a priceMinor of %d as out of range', (priceMinor) => {
  expect(parseCompletion(buildCompletion({ priceMinor }), [])).toEqual({
    ok: false,
    reason: 'recognition_price_out_of_range',
  });
});

it.each([
  ['a truncated completion', buildCompletion({}, { finish_reason: 'length' })],
  [
    'a refusal',
    buildCompletion({}, { message: { content: JSON.stringify(REPLY), refusal: 'No' } }),
  ],
  ['null content', buildCompletion({}, { message: { content: null } })],
  ['a blank name', buildCompletion({ name: ' ' })],
  ['a price in a string', buildCompletion({ priceMinor: '850' })],
  ['no choices', { choices: [] }],
])('throws on %s', (_description, completion) => {
  expect(() => parseCompletion(completion, [])).toThrow();
});
