import type { Picture } from './pictures/drawingParts';
import * as fresh from './pictures/freshFood';
import * as packaged from './pictures/packagedGoods';

export type DemoTax = 'vat' | 'sugar';

export interface DemoProduct {
  name: string;
  category: string;
  priceMinor: number;
  /** The count after the demo sales. Undefined for a product that does not track stock. */
  stock: number | undefined;
  taxes: DemoTax[];
  picture: Picture;
}

type Row = [name: string, priceMinor: number, stock: number | undefined, picture: Picture];

function buildCategory(category: string, taxes: DemoTax[], rows: Row[]): DemoProduct[] {
  return rows.map(([name, priceMinor, stock, picture]) => ({
    name,
    category,
    priceMinor,
    stock,
    taxes,
    picture,
  }));
}

// prettier-ignore
export const DEMO_PRODUCTS: DemoProduct[] = [
  ...buildCategory('Coffee and tea', ['vat'], [
    ['Flat white', 380, undefined, packaged.drawPaperCup('#B5703A', 'COFFEE')],
    ['Hot chocolate', 420, undefined, packaged.drawPaperCup('#8E3B46', 'COCOA')],
    ['House blend beans 250 g', 1200, 24, packaged.drawCoffeeBag('#1F5F5B', 'HOUSE')],
    ['Ethiopia filter beans 250 g', 1450, 9, packaged.drawCoffeeBag('#D9662E', 'FILTER')],
    ['Decaf beans 250 g', 1150, 3, packaged.drawCoffeeBag('#3D5A99', 'DECAF')],
    ['Earl Grey loose tea', 850, 14, packaged.drawTin('#4B3F8F', 'EARL GREY')],
    ['Matcha 40 g', 1800, 0, packaged.drawTin('#4F8A3C', 'MATCHA')],
  ]),
  ...buildCategory('Bakery', ['vat'], [
    ['Butter croissant', 280, 18, fresh.drawCroissant()],
    ['Blueberry muffin', 320, 12, fresh.drawMuffin()],
    ['Chocolate chip cookie', 240, 31, fresh.drawCookie()],
    ['Raspberry doughnut', 300, 4, fresh.drawDoughnut()],
  ]),
  ...buildCategory('Bakery', [], [
    ['Sourdough loaf', 550, 7, fresh.drawLoaf()],
    ['Baguette', 260, -2, fresh.drawBaguette()],
  ]),
  ...buildCategory('Drinks', ['vat', 'sugar'], [
    ['Craft cola 330 ml', 290, 48, packaged.drawCan('#C7312F', 'COLA')],
    ['Pink lemonade', 340, 22, packaged.drawBottle('#F48FB1', 'LEMONADE', '#AD2E62')],
  ]),
  ...buildCategory('Drinks', ['vat'], [
    ['Cold brew 250 ml', 390, 16, packaged.drawCan('#27364B', 'COLD BREW')],
    ['Orange juice', 360, 11, packaged.drawBottle('#FB9B24', 'ORANGE', '#2F7A3B')],
    ['Sparkling water', 190, 60, packaged.drawBottle('#6EC1E4', 'SPARKLING', '#1D5C8F')],
  ]),
  ...buildCategory('Pantry', ['vat'], [
    ['Wildflower honey', 890, 15, packaged.drawJar('#EFA51E', 'HONEY')],
    ['Strawberry jam', 520, 20, packaged.drawJar('#B8233A', 'JAM')],
    ['Basil pesto', 640, 2, packaged.drawJar('#5E8C31', 'PESTO')],
    ['Extra virgin olive oil', 1590, 8, packaged.drawBottle('#8A9A2B', 'OLIVE OIL', '#33421A')],
    ['Dark chocolate 70%', 450, 36, packaged.drawChocolateBar('#7A2848', 'DARK 70', '#3E2316')],
    ['Sea salt milk chocolate', 450, 27, packaged.drawChocolateBar('#2A8FA8', 'SEA SALT', '#7B4A2B')],
  ]),
  ...buildCategory('Fruit', [], [
    ['Apple', 70, 85, fresh.drawApple()],
    ['Avocado', 160, 19, fresh.drawAvocado()],
    ['Lemon', 60, 42, fresh.drawLemon()],
  ]),
  ...buildCategory('Gifts', ['vat'], [
    ['Stoneware mug', 1600, 10, packaged.drawMug('#3E7CB1')],
    ['Canvas tote bag', 1400, 13, packaged.drawToteBag('#2E6B4F')],
  ]),
  ...buildCategory('Gifts', [], [
    ['Gift card', 2500, undefined, packaged.drawGiftCard('#5B3FA8')],
  ]),
];
