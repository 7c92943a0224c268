import { createSeedId } from './seed-context.js';

export interface SampleHorse {
  name: string;
  description: string;
  sire: string;
  dam: string;
  trainer: string;
  jockey: string;
  points: number;
}

export const CONTENDER_AGE = 3;

type ContenderRow = [string, string, string, string, string, string, number];

// Kept as a table, one horse a line.
// prettier-ignore
const CONTENDER_ROWS: ContenderRow[] = [
  ['Copper Lantern', 'Dark bay colt', 'Lamplighter', 'Penny Arcade', 'Miriam Okafor', 'Luis Ferrer', 135],
  ['Quiet Harbor', 'Bay colt', 'Breakwater', 'Hush Now', 'Sam Whitlock', 'Jenny Tran', 74],
  ['Silver Sonnet', 'Gray filly', 'Fourteen Lines', 'Sterling Rose', 'Dora Hale', 'Andres Rivas', 90],
  ['Red Meridian', 'Chestnut colt', 'High Latitude', 'Scarlet Hour', 'Paulo Amaral', 'Kieran Doyle', 105],
  ['Night Ferry', 'Black colt', 'Crossing Star', 'Moonlit Bay', 'Clara Brandt', 'Ren Sato', 120],
  ['Hickory Bell', 'Bay gelding', 'Old Hickory Road', 'Supper Bell', 'Eli Marsh', 'Tomas Nunez', 48],
  ['Winter Almanac', 'Gray colt', 'First Frost', 'Farmer’s Daughter', 'Noor Haddad', 'Colm Brennan', 82],
  ['Ginger Parade', 'Chestnut filly', 'Brass Section', 'Spice Cabinet', 'Walt Jessup', 'Maya Lindqvist', 66],
  ['Ledger Line', 'Dark bay colt', 'Double Entry', 'High Note', 'Miriam Okafor', 'Diego Paredes', 60],
  ['Strawberry Mile', 'Roan gelding', 'Country Mile', 'June Preserve', 'Ida Fontaine', 'Owen Pruitt', 35],
  ['Kettle Drum', 'Chestnut colt', 'Brass Section', 'Simmer Down', 'Sam Whitlock', 'Ines Cabral', 55],
  ['Fog Signal', 'Gray colt', 'Breakwater', 'Morning Veil', 'Clara Brandt', 'Marcus Bell', 52],
  ['Paper Comet', 'Gray colt', 'Crossing Star', 'Origami Girl', 'Hugo Verne', 'Yuki Mori', 45],
  ['Amber Verdict', 'Chestnut colt', 'Closing Argument', 'Honey Jar', 'Dora Hale', 'Rafael Quint', 42],
  ['Ink and Thunder', 'Black colt', 'Summer Squall Line', 'Fountain Pen', 'Paulo Amaral', 'Nate Ellery', 70],
  ['Tobacco Barn', 'Bay gelding', 'Old Hickory Road', 'Burley Queen', 'Eli Marsh', 'Sofia Duarte', 30],
  ['Sundial Sam', 'Chestnut gelding', 'High Latitude', 'Garden Shade', 'Walt Jessup', 'Pete Kowal', 28],
  ['Limestone Creek', 'Gray colt', 'First Frost', 'Spring House', 'Noor Haddad', 'Amara Diallo', 38],
  ['Last Telegram', 'Dark bay colt', 'Lamplighter', 'Full Stop', 'Hugo Verne', 'Joel Ybarra', 25],
  ['Rosewater Run', 'Roan filly', 'Country Mile', 'Petal Soft', 'Ida Fontaine', 'Hana Novak', 22],
];

/** In the flagship race's program order: index 0 wears cloth 1 in media/horses/01.webp. */
export const CONTENDERS: SampleHorse[] = CONTENDER_ROWS.map(
  ([name, description, sire, dam, trainer, jockey, points]) => {
    return { name, description, sire, dam, trainer, jockey, points };
  },
);

export function getSampleHorseId(name: string): string {
  return createSeedId(`horse:${name}`);
}
