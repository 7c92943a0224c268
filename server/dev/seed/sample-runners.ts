import { CONTENDERS, type SampleHorse } from './sample-horses.js';

const DAM_FIRST_WORDS = ['Sweet', 'Autumn', 'Gentle', 'Dancing', 'Prairie', 'Silken', 'Sunday'];
const DAM_LAST_WORDS = [
  'Promise',
  'Ribbon',
  'Willow',
  'Reverie',
  'Sparrow',
  'Echo',
  'Lace',
  'Wren',
  'Aria',
];

/** A contender's own profile, or one composed from the contenders' sires, trainers and jockeys. */
export function getRunnerProfile(
  name: string,
  entryIndex: number,
  raceNumber: number,
): SampleHorse {
  const contender = CONTENDERS.find((horse) => horse.name === name);
  if (contender) return contender;

  const nameHash = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const isFemale = /Lady|Kate|Pearl|Wisteria|Tea|Parasol|Meadow|Dew|Violet|Lemon/.test(name);
  const [coat] = getCyclicItem(CONTENDERS, nameHash).description.split(/ (?=\w+$)/);
  return {
    name,
    description: `${coat} ${isFemale ? 'mare' : 'gelding'}`,
    sire: getCyclicItem(CONTENDERS, nameHash * 3).sire,
    dam: `${getCyclicItem(DAM_FIRST_WORDS, nameHash)} ${getCyclicItem(DAM_LAST_WORDS, nameHash)}`,
    trainer: getCyclicItem(CONTENDERS, nameHash).trainer,
    // A jockey rides one horse in a race.
    jockey: getCyclicItem(CONTENDERS, entryIndex + raceNumber * 3).jockey,
    points: 0,
  };
}

/** A path for seedMedia: runners/riviere-ire.webp for Rivière (IRE). */
export function getPicturePath(name: string): string {
  const contenderNumber = CONTENDERS.findIndex((horse) => horse.name === name) + 1;
  if (contenderNumber > 0) return `horses/${String(contenderNumber).padStart(2, '0')}.webp`;
  const asciiName = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '');
  return `runners/${asciiName.replaceAll(' ', '-')}.webp`;
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
