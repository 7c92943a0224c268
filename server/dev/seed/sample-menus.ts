import type { MenuItem } from '../../src/food/stands.table.js';

type SampleItem = [name: string, priceCents: number, image: string, ...MenuItem['allergens']];

interface SampleStand {
  waitMinutes: number;
  /** Items by category, in menu order. */
  menu: Record<string, SampleItem[]>;
}

export const AGE_RESTRICTED_IMAGES = ['beer', 'champagne', 'tropical-drink', 'whiskey', 'wine'];
export const SOLD_OUT_ITEM_NAMES = ['Loaded fries', 'Burnt ends'];

export const ITEM_DESCRIPTIONS: Record<string, string> = {
  'Smash burger': 'Two patties, cheddar and pickles',
  'Mint julep': 'Bourbon, mint and crushed ice',
  'Larkspur spritz': 'Sparkling wine and blackberry',
  'Hot Brown slice': 'Turkey, bacon and Mornay sauce',
  'Benedictine sandwich': 'Cucumber and cream cheese on rye',
  'Half dozen oysters': 'With lemon and mignonette',
  'Chocolate pecan pie': 'A warm slice, with whipped cream',
  'Brisket sandwich': 'Smoked for 14 hours, with slaw',
};

const WATER: SampleItem = ['Bottled water', 350, 'water'];
const SWEET_TEA: SampleItem = ['Sweet tea', 450, 'cup-with-straw'];
const LEMONADE: SampleItem = ['Lemonade', 550, 'lemon'];
const LAGER: SampleItem = ['Draft lager', 1100, 'beer', 'wheat'];
const JULEP: SampleItem = ['Mint julep', 1600, 'tropical-drink'];
const COFFEE: SampleItem = ['Coffee', 400, 'coffee'];

export const SAMPLE_STANDS: Record<string, SampleStand> = {
  'stand-paddock-grill': {
    waitMinutes: 6,
    menu: {
      Food: [
        ['Chili dog', 850, 'hot-dog', 'wheat'],
        ['Smash burger', 1300, 'hamburger', 'milk', 'sesame', 'wheat'],
        ['Pretzel and beer cheese', 700, 'pretzel', 'milk', 'wheat'],
        ['Loaded fries', 900, 'fries', 'milk'],
      ],
      Drinks: [JULEP, LAGER, SWEET_TEA, WATER],
    },
  },
  'stand-julep-bar': {
    waitMinutes: 4,
    menu: {
      Bar: [JULEP, ['Old fashioned', 1700, 'whiskey'], ['Larkspur spritz', 1500, 'champagne']],
      'Soft drinks': [SWEET_TEA, LEMONADE],
      Snacks: [['Roasted peanuts', 500, 'peanuts', 'peanut']],
    },
  },
  'stand-homestretch-pizza': {
    waitMinutes: 8,
    menu: {
      Pizza: [
        ['Pepperoni slice', 750, 'pizza', 'milk', 'wheat'],
        ['Four-cheese slice', 700, 'cheese', 'milk', 'wheat'],
        ['Hot Brown slice', 900, 'pizza', 'milk', 'wheat'],
      ],
      Sides: [['Caesar salad', 850, 'green-salad', 'egg', 'fish', 'milk']],
      Drinks: [LAGER, ['Fountain soda', 500, 'cup-with-straw'], WATER],
    },
  },
  'stand-infield-tacos': {
    waitMinutes: 12,
    menu: {
      Food: [
        ['Carnitas tacos', 1100, 'taco'],
        ['Black bean burrito', 1200, 'burrito', 'milk', 'wheat'],
        ['Shrimp tacos', 1350, 'shrimp', 'shellfish'],
      ],
      Drinks: [['Lime agua fresca', 550, 'lemon'], ['Margarita', 1400, 'tropical-drink'], WATER],
    },
  },
  'stand-clubhouse-cafe': {
    waitMinutes: 5,
    menu: {
      Lunch: [
        ['Benedictine sandwich', 1050, 'sandwich', 'milk', 'wheat'],
        ['Bibb salad', 1150, 'green-salad', 'tree_nut'],
      ],
      Bakery: [
        ['Glazed doughnut', 375, 'doughnut', 'egg', 'milk', 'wheat'],
        ['Oatmeal cookie', 350, 'cookie', 'egg', 'milk', 'wheat'],
      ],
      Drinks: [COFFEE, SWEET_TEA],
    },
  },
  'stand-turf-club-oyster-bar': {
    waitMinutes: 10,
    menu: {
      'Raw bar': [
        ['Half dozen oysters', 2400, 'oyster', 'shellfish'],
        ['Shrimp cocktail', 1900, 'shrimp', 'shellfish'],
        ['Cheese plate', 1800, 'cheese', 'milk', 'tree_nut', 'wheat'],
      ],
      Wine: [
        ['Sparkling brut', 1800, 'champagne'],
        ['Pinot noir', 1500, 'wine'],
      ],
    },
  },
  'stand-sweet-shop': {
    waitMinutes: 3,
    menu: {
      Sweets: [
        ['Soft serve', 600, 'ice-cream', 'milk', 'wheat'],
        ['Chocolate pecan pie', 800, 'pie', 'egg', 'milk', 'tree_nut', 'wheat'],
        ['Kettle corn', 650, 'popcorn'],
        ['Chocolate chip cookie', 400, 'cookie', 'egg', 'milk', 'soy', 'wheat'],
      ],
      Drinks: [COFFEE, LEMONADE],
    },
  },
  'stand-backstretch-bbq': {
    waitMinutes: 15,
    menu: {
      Barbecue: [
        ['Smoked turkey leg', 1500, 'poultry-leg'],
        ['Brisket sandwich', 1559, 'sandwich', 'egg', 'wheat'],
        ['Burnt ends', 1650, 'hamburger', 'wheat'],
      ],
      Sides: [['Seasoned fries', 600, 'fries']],
      Drinks: [LAGER, SWEET_TEA],
    },
  },
};
