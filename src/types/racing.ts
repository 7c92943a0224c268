import type { Schemas } from './api';

export type Race = Schemas['Race'];
export type RaceCard = Schemas['RaceCard'];
export type RaceCalendar = Schemas['RaceCalendar'];
export type RaceEntry = Schemas['RaceEntry'];
export type RaceRemindersRequest = Schemas['RaceRemindersRequest'];
export type ExpertPick = Schemas['ExpertPick'];
export type Horse = Schemas['Horse'];
export type HorseSummary = Schemas['HorseSummary'];
export type Leaderboard = Schemas['Leaderboard'];

/** What a race on the card and a race on a horse's profile have in common. */
export type RaceSummary = Omit<Race, 'entries' | 'picks'>;
