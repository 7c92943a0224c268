/** The race number on today's card, the analyst, three program numbers and the comment. */
type SamplePick = [number, string, string, string];

// Kept as a table, one pick a line.
// prettier-ignore
export const TODAY_PICKS: SamplePick[] = [
  [1, 'Nell Avery', '3 1 5', 'Marble Arch Kid has outworked older stablemates all month. A clean break should be enough.'],
  [2, 'Nell Avery', '4 2 1', 'Rivière was stopped twice in traffic last time and still finished fastest.'],
  [3, 'Gus Tolliver', '2 5 3', 'Diesel Dan is the only speed in the race, and nobody here wants to chase him.'],
  [4, 'Nell Avery', '1 5 3', 'Lady Larkspur saves ground from the rail and loves firm turf.'],
  [5, 'Gus Tolliver', '4 1 6', 'Seven furlongs is exactly Switchyard’s trip. Full Thermos is the price play.'],
  [6, 'Nell Avery', '2 1 4', 'Hummingbird Hill is a short price for good reason. Quick Study picks up the pieces.'],
  [7, 'Nell Avery', '5 1 3', 'The pace should be hot, and that suits a closer. Midnight Mail has the best last furlong here.'],
  [7, 'Gus Tolliver', '1 4 5', 'Brass Button has the rail and the first step. If he clears by the turn, they won’t see him again.'],
  [8, 'Nell Avery', '1 4 2', 'Royal Surveyor loses his pacemaker but keeps the best turn of foot in the field.'],
  [8, 'Gus Tolliver', '4 2B 1', 'Stone Bridge may now get a soft lead, and he is very hard to pass.'],
  [9, 'Nell Avery', '5 1 3', 'Night Ferry was still lengthening at the wire in the Spring Classic. The extra furlong is all in his favor.'],
  [9, 'Gus Tolliver', '1 4 7', 'Copper Lantern has never been headed. The rail is a worry, but he is quick enough to make it a shortcut.'],
  [9, 'Priya Raman', '4 15 5', 'Red Meridian has the stalking style that wins this race. Ink and Thunder is my long shot for the exacta.'],
  [10, 'Gus Tolliver', '2 4 6', 'Firefly Jar drops in class and gets a patient rider.'],
];
