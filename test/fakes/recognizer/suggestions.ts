import type { ProductSuggestion } from '@snaptill/domain';

const SUGGESTION_ROWS: [name: string, description: string, category: string, priceMinor: number][] =
  [
    ['Wildflower Honey 340 g', 'Raw honey in a glass jar.', 'Pantry', 850],
    ['Cold Brew Coffee 330 ml', 'Unsweetened cold brew in a can.', 'Drinks', 380],
    ['Sea Salt Dark Chocolate 80 g', 'Dark chocolate bar with 70% cocoa.', 'Snacks', 425],
    ['Stoneware Mug', 'Speckled glazed mug with a round handle.', 'Homeware', 1600],
    ['Seeded Rye Loaf', 'Rye bread with sunflower and pumpkin seeds.', 'Bakery', 540],
    ['Lavender Soap Bar', 'Olive oil soap in a paper sleeve.', 'Gifts', 600],
    ['Ginger Kombucha 275 ml', 'Sparkling fermented tea in a glass bottle.', 'Drinks', 345],
    ['Dotted Notebook A5', 'Cloth-bound notebook with 160 pages.', 'Gifts', 1200],
  ];

/** Returns canned suggestions in rotation. The photo plays no part. */
export function getSuggestion(requestIndex: number): ProductSuggestion {
  const [name, description, category, priceMinor] =
    SUGGESTION_ROWS[requestIndex % SUGGESTION_ROWS.length]!;
  return { name, description, category, priceMinor };
}
