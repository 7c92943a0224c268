import type { SampleArticle } from './sample-article.js';

export const LIFESTYLE_ARTICLES: SampleArticle[] = [
  {
    mediaName: 'derby-hats',
    topics: ['lifestyle'],
    ageHours: 20,
    title: 'A milliner’s five rules for a Derby hat',
    summary: 'Go big, pin it well and think of the person behind you.',
    body: `Philippa Oyelaran makes three hundred hats a year, and two hundred of them come here on the same afternoon. We asked her how to choose one that you will still like at the last race.

1. **Buy the hat first.** It is far easier to find a dress for a hat than a hat for a dress.
2. **Keep the brim inside your shoulders.** Any wider and you will spend the day apologizing.
3. **Tilt it to the right.** Greet people on the left.
4. **Use two pins and an elastic.** The wind comes straight down the stretch.
5. **Wear it at home for an hour.** If it pinches then, it will be a vise by evening.

> If you feel slightly ridiculous in the car, it is exactly right.

## And on your feet

You will walk about three miles, some of it on brick and grass. Oyelaran wears flat shoes. “Nobody has ever looked down,” she says.`,
  },
  {
    mediaName: 'mint-julep',
    topics: ['lifestyle'],
    ageHours: 55,
    title: 'The Julep Bar’s recipe, at last',
    summary: 'Four ingredients, one cold cup and a version without the bourbon.',
    body: `Head bartender Cyrus Tull has made juleps here for nineteen seasons. His first rule is to be gentle with the mint. Press it, and it smells like a garden. Grind it, and it tastes like a lawn.

## You need

- 8 spearmint leaves, and a generous sprig
- ¼ ounce of simple syrup
- 2 ounces of bourbon
- More crushed ice than seems sensible

## To make it

1. Press the leaves with the syrup in a metal cup.
2. Add the bourbon and half of the ice. Stir until the cup frosts.
3. Heap on the rest, and plant the sprig next to the straw.

> Cut the straw short. Your nose belongs in the mint.

For a julep without alcohol, use cold black tea and a squeeze of lemon. At the track, order ahead in the app and skip the line.`,
  },
  {
    mediaName: 'infield-picnic',
    topics: ['lifestyle'],
    ageHours: 125,
    title: 'A first-timer’s guide to the infield',
    summary: 'Where to put your blanket, what to bring and when to head for the rail.',
    body: `The grandstand has the view, but the infield has the party. It is also the cheapest way to stand close enough to feel the horses go by.

## Pick your spot

Families gather near the **Infield Pagoda**, which throws the only real shade after two o’clock. The far turn is louder and younger. For the racing, walk to the rail ten minutes before post.

## Bring

- A blanket and sunscreen
- An empty water bottle
- A poncho, since umbrellas startle horses

## Before you leave the car

Pin it in the app. The lots look alike by evening. Your tickets and the map both work without a signal, which is useful when everyone around you is sending the same picture.`,
  },
  {
    mediaName: 'jockey-silks',
    topics: ['lifestyle'],
    ageHours: 270,
    title: 'Inside the room with 4,000 silks',
    summary: 'Every owner has a pattern. One man knows where they all hang.',
    body: `Behind the jockeys’ room is a corridor that looks like the inside of a kaleidoscope. It belongs to Benny Castellano, the *color man*, who has never used a list.

Silks belong to the owner, not the rider, so a busy jockey may change eight times in an afternoon. Castellano has each set waiting on a hook, and the last set in the wash, before the horses have left the track.

## Filed by color

He hangs them by the color of the body, then the sleeves, then the cap. Blue takes up a whole wall. Brown takes up one peg.

> People choose their school colors, or their wedding colors. One lady brought me a parrot.

## Following your horse

From the stands, the cap is easier to find than the jacket, and the saddle cloth is easier still. Its color goes with the number at every track: 1 is red, 2 is white and 3 is blue.`,
  },
  {
    mediaName: 'bugler',
    topics: ['lifestyle', 'news'],
    ageHours: 410,
    title: 'Thirty years, eleven seconds at a time',
    summary: 'Bugler Ambrose Keel reaches his thirtieth Derby without missing a call.',
    body: `The call to the post lasts eleven seconds. Ambrose Keel, a retired band teacher, has played it here about 21,000 times, and says that he got it right on perhaps a dozen.

He took the job for one weekend, when the regular bugler had a tooth out. The red coat was too big. He has since, he says, grown into it from both directions.

## Cold brass

Spring mornings are the hard part, because a cold horn plays flat. He keeps the mouthpiece in his glove between races.

> The horses know it. You see the old ones lift their heads at the first three notes.

Keel plays from the Winner’s Circle about ten minutes before each race, and takes requests afterward. He is asked for “Happy Birthday” nine times on an average day.`,
  },
];
