import type { SampleArticle } from './sample-article.js';

export const RACING_ARTICLES: SampleArticle[] = [
  {
    mediaName: 'post-draw',
    topics: ['horses', 'news'],
    horseNames: ['Night Ferry', 'Copper Lantern', 'Red Meridian', 'Rosewater Run'],
    ageHours: 2,
    title: 'Night Ferry draws post 5 for the Derby',
    summary: 'The closer gets the stall his trainer asked for. The points leader gets the rail.',
    body: `Clara Brandt had written a number on the back of her hand before the draw began. When the green ball came out of the bottle, she held the hand up for the room to see.

Post 5 lets **Night Ferry** do what he likes best, which is very little for the first half mile. Ren Sato can drop him onto the rail, save ground around the first turn and wait.

> We don’t need to be anywhere early. We just need to not be in trouble.

## The rail for the leader

There was a groan when **Copper Lantern** drew post 1. With nineteen horses leaning in from his right, he must break cleanly or be shuffled back. Miriam Okafor shrugged it off. “It’s the shortest way around,” she said.

## Who else did well

- **Red Meridian**, post 4, has the speed to clear the inside three.
- **Winter Almanac**, post 7, sits just outside the pace.
- **Rosewater Run**, post 20, is wide, but loads last and hates to wait.

The full field and the morning line are in the Races tab.`,
  },
  {
    mediaName: 'track-harrow',
    topics: ['news'],
    ageHours: 27,
    title: 'How the crew gets the track ready for Derby Day',
    summary: 'Three inches of cushion, 90,000 gallons of water and a day that starts at 3 am.',
    body: `Long before the gates open, track superintendent Odell Pryor walks the mile with a steel probe, stopping every forty paces. He is looking for three inches of loose cushion, the same at the rail as in the middle of the track.

“A horse can handle fast and a horse can handle slow,” he says. “What he can’t handle is a surprise.”

## Between races

The crew has about twelve minutes to put the surface back.

1. Two water trucks circle to replace what the sun has taken.
2. Four tractors follow in a staggered line, harrowing out the hoofprints.
3. Pryor checks the moisture at each quarter pole and radios the stewards.

## If it rains

The harrows come off and steel plates go on. They press the surface flat, or *seal* it, so that water runs to the drains instead of soaking in. A sealed track looks like a mirror and often runs faster than a dry one.`,
  },
  {
    mediaName: 'trophy',
    topics: ['news'],
    horseNames: ['Copper Lantern', 'Night Ferry', 'Red Meridian', 'Silver Sonnet'],
    ageHours: 76,
    title: 'The points are in: Copper Lantern tops a field of 20',
    summary: 'A season of trials has settled who runs for the gold cup.',
    body: `Qualifying is over, and **Copper Lantern** finishes on top with 135 points. **Night Ferry** is second on 120, ahead of **Red Meridian** on 105. The best of the fillies, **Silver Sonnet**, is fourth on 90.

At the other end, Rosewater Run takes the last stall with 22. Her trainer, Ida Fontaine, heard the news in a feed store and bought every peppermint on the counter.

## Does the leader win?

Less often than you would think. Only four of the last twenty points leaders have won the Derby. None of this year’s field has raced as far, or in front of a crowd a quarter of the size.

> Points get you a stall. After that, they weigh nothing.

That is Miriam Okafor, who saddles both the leader and Ledger Line.

## What they run for

The cup is made new each year from 56 ounces of gold, and takes a silversmith and two apprentices most of the winter. The winning owner keeps it. The trainer, jockey and breeder each get a half-size copy.`,
  },
  {
    mediaName: 'garland',
    topics: ['horses'],
    horseNames: ['Red Meridian', 'Amber Verdict', 'Kettle Drum', 'Sundial Sam'],
    ageHours: 150,
    title: 'Can Red Meridian end the chestnut drought?',
    summary:
      'No red horse has worn the garland in eleven years. This one intends to lead all the way.',
    body: `Horse people will tell you that color has nothing to do with speed. Then they will lower their voices and tell you that no chestnut has won the Derby in eleven years.

**Red Meridian** is the best hope in a while. He is tall, loud and always in a hurry, and he has never been happy behind another horse.

## One way of going

Paulo Amaral spent the winter trying to teach him to settle. He worked the colt behind stablemates, changed his bit and stuffed his ears with cotton. In the end he gave up.

> He has one plan. I have decided that it is also my plan.

The risk is company. If **Kettle Drum** goes with him early, both may have nothing left for the stretch.

## The other reds

**Amber Verdict** is improving with every race, and **Sundial Sam** will run all day, if not very quickly. The filly Ginger Parade completes the set.`,
  },
  {
    mediaName: 'farrier',
    topics: ['horses'],
    horseNames: ['Copper Lantern', 'Ledger Line'],
    ageHours: 220,
    title: 'Four ounces of aluminum: shoeing Copper Lantern',
    summary: 'Farrier June Abernathy on the odd feet that carry the points leader.',
    body: `**Copper Lantern** wears a size 5 on his left front foot and a size 6 on his right. June Abernathy noticed when he was a yearling, and has been the only person to shoe him since.

A racing plate weighs about four ounces and lasts a month. Abernathy still lights a forge for the steel shoes of the lead ponies, but a racehorse’s aluminum is shaped cold, a few taps at a time.

## Reading the old shoe

She starts by studying the one that she has just pulled. Even wear means a comfortable horse. A bright patch on one side means that he is sparing something, often a week before his rider can feel it.

> The shoe is his diary. He writes in it every morning and he never lies.

This month’s set came off worn as evenly as a coin. His stablemate **Ledger Line**, she adds, had tried to eat hers.`,
  },
  {
    mediaName: 'muddy-track',
    topics: ['horses'],
    horseNames: ['Winter Almanac', 'Red Meridian', 'Fog Signal', 'Limestone Creek'],
    ageHours: 340,
    title: 'Winter Almanac’s barn is hoping for rain',
    summary: 'The gray is a good horse on a dry track and a different one in the mud.',
    body: `Noor Haddad has three weather apps on her phone and believes whichever is gloomiest.

Her colt **Winter Almanac** has small, cupped feet and a high action, the classic build of a *mudder*. In a wet schooling race this spring he splashed past **Red Meridian** with his ears pricked and came back, she says, “brown, and delighted about it.”

## How to spot a mudder

- **Look at the sire.** First Frost’s runners win twice as often on wet tracks. **Limestone Creek** is one too.
- **Look for early speed.** The leader is the only horse who doesn’t get a face full of mud.
- **Watch the warm-up.** A horse who dislikes the footing shortens his stride at once.

Jockeys prepare in their own way. Colm Brennan wears five pairs of goggles on a sloppy day, and pulls one down each time he can no longer see.`,
  },
  {
    mediaName: 'photo-finish',
    topics: ['horses', 'news'],
    horseNames: ['Ginger Parade', 'Fog Signal'],
    ageHours: 500,
    title: 'By a nose: the photo that put Ginger Parade in the Derby',
    summary: 'It was only for third place, and it was worth a whole season.',
    body: `Neither rider knew who had finished third in the Limestone Stakes. Maya Lindqvist thought that she had lost the duel, and said so to Marcus Bell as they galloped out. He thought that she was being polite.

The placing judges needed six minutes. When the picture went up, it showed **Ginger Parade**, number 8, with her head down on the line and the gray **Fog Signal** with his coming up.

## Not quite a photograph

The finish camera sees only the line itself, through a slit thinner than a hair, thousands of times a second. The slices are laid side by side. So the picture shows time instead of space: every horse appears exactly as it crossed.

> I have it on my refrigerator. Some mornings I check that she is still in front.

That is Walt Jessup, who has trained for 41 years and never had a Derby runner. Those points, it turned out, were the ones that he needed.`,
  },
];
