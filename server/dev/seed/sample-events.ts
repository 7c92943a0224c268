import type { ticketTypes } from '../../src/events/events.table.js';
import {
  createSeatedLayout,
  createStandingLayout,
  type SeatPosition,
} from '../../src/events/seat-layout.js';

export interface SampleEvent {
  name: string;
  description: string;
  image: string;
  onSale?: boolean;
}

export interface ScheduledEvent extends SampleEvent {
  dayOffset: number;
  /** Times of day at the venue: gates open, first race, end. */
  schedule: [string, string, string];
}

interface SampleTicketType extends Omit<typeof ticketTypes.$inferInsert, 'eventId'> {
  layout: SeatPosition[];
}

export const TODAY_EVENT: SampleEvent = {
  name: 'Larkspur Derby Day',
  description:
    'Ten races build to the Larkspur Derby, when twenty three-year-olds meet for the garland.',
  image: 'derby-day',
};

export const UPCOMING_EVENTS: ScheduledEvent[] = [
  {
    name: 'Twilight Stakes',
    description: 'Eight races as the sun goes down, with a band in the paddock between them.',
    image: 'twilight-stakes',
    dayOffset: 5,
    schedule: ['17:00', '18:00', '22:30'],
  },
  {
    name: 'Family Day at the Downs',
    description: 'Pony rides, barn tours and a stick-horse derby around an afternoon of racing.',
    image: 'family-day',
    dayOffset: 13,
    schedule: ['11:00', '12:45', '18:00'],
  },
  {
    name: 'Bluegrass Turf Festival',
    description: 'Every race is on the grass, and four of them are stakes.',
    image: 'turf-festival',
    dayOffset: 26,
    schedule: ['11:30', '13:00', '19:00'],
  },
  {
    name: 'Racing Under the Lights',
    description: 'A late card under the floodlights, with fireworks after the last race.',
    image: 'night-racing',
    dayOffset: 40,
    schedule: ['18:00', '19:00', '23:30'],
  },
  {
    name: 'Season Finale',
    description: 'The meet closes with the Clock Tower Handicap and the leading rider’s trophy.',
    image: 'season-finale',
    dayOffset: 68,
    schedule: ['11:00', '12:30', '19:00'],
    onSale: false,
  },
];

function createRows(rowNames: string, seatCount: number): SeatPosition[] {
  return createSeatedLayout(rowNames.split('').map((name) => ({ name, seatCount })));
}

export const SAMPLE_TICKET_TYPES: SampleTicketType[] = [
  {
    name: 'Infield',
    description: 'Standing',
    section: 'Infield',
    seatPoiId: 'section-infield',
    gatePoiId: 'gate-infield',
    isStanding: true,
    priceCents: 2500,
    layout: createStandingLayout(2140),
  },
  {
    name: 'Grandstand 114',
    description: 'Covered, at the finish',
    section: '114',
    seatPoiId: 'section-114',
    gatePoiId: 'gate-paddock',
    priceCents: 6800,
    layout: createRows('ABCDEFGH', 14),
  },
  {
    name: 'Grandstand 113',
    description: 'Step-free',
    section: '113',
    seatPoiId: 'section-113',
    gatePoiId: 'gate-main',
    isAccessible: true,
    priceCents: 6800,
    layout: createRows('W', 12),
  },
  {
    name: 'Turf Club 301',
    description: 'Table service',
    section: '301',
    seatPoiId: 'section-301',
    gatePoiId: 'gate-clubhouse',
    priceCents: 19_000,
    layout: createRows('A', 5),
  },
];
