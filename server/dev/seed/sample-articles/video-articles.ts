import type { SampleArticle } from './sample-article.js';

export const VIDEO_ARTICLES: SampleArticle[] = [
  {
    mediaName: 'morning-workout',
    hasVideo: true,
    topics: ['horses'],
    horseNames: ['Red Meridian', 'Fog Signal'],
    ageHours: 7,
    title: 'Red Meridian’s last work before the Derby',
    summary: 'Half a mile in the mist, with Kieran Doyle sitting perfectly still.',
    body: `The clockers caught **Red Meridian** in 47 seconds flat, the fastest of 38 works at the distance. The gray far behind him is **Fog Signal**, who was only out for a gallop.

Watch the rider’s hands. They never move, which is what trainers mean by *breezing*.`,
  },
  {
    mediaName: 'twilight-lights',
    hasVideo: true,
    topics: ['news'],
    ageHours: 34,
    title: 'Twilight racing returns to the Downs',
    summary: 'A first look at the track under its new lights.',
    body: `The new lamps are twice as bright as the old ones and are aimed to cast no shadow across the track, since a horse will try to jump one.

Gates open at 5 pm for the **Twilight Stakes**. Seats are on sale in the Tickets tab.`,
  },
  {
    mediaName: 'starting-gate',
    hasVideo: true,
    topics: ['horses'],
    horseNames: ['Copper Lantern', 'Quiet Harbor', 'Silver Sonnet', 'Red Meridian', 'Night Ferry'],
    ageHours: 100,
    title: 'Gate school with the inside five',
    summary: 'Even Derby horses practice standing still.',
    body: `The doors are held shut by magnets. When the starter cuts the current, they spring open together, and a horse reaches 40 miles an hour in six strides.

Most mornings, though, the lesson is to walk in, stand and back out again, so that the gate stays a dull place to be.`,
  },
  {
    mediaName: 'barn-dawn',
    hasVideo: true,
    topics: ['lifestyle'],
    horseNames: ['Night Ferry'],
    ageHours: 190,
    title: 'Sunrise on the farm that raised Night Ferry',
    summary: 'His dam, Moonlit Bay, has a new foal at her side.',
    body: `Twelve miles from the track, the day starts at five with the sound of buckets. The foal is six weeks old, has no name yet and already refuses to be hurried.

“Just like his brother,” says the farm’s manager, Tess Galloway. “Last to the gate, first to the feed.”`,
  },
];
