import { z } from 'zod';
import { idSchema } from '../common/schemas.js';
import { raceSummarySchema } from './races.dto.js';

const horseSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    trainer: z.string(),
    jockey: z.string(),
    points: z.int(),
    rank: z.int().nullable().describe('Among horses with points. Equal points share a rank.'),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: 'HorseSummary' });

const horseRaceSchema = raceSummarySchema
  .extend({
    programNumber: z.string(),
    scratched: z.boolean(),
    finishPosition: z.int().nullable(),
  })
  .meta({ id: 'HorseRace' });

export const horseSchema = horseSummarySchema
  .extend({
    age: z.int().nullable(),
    description: z.string(),
    sire: z.string(),
    dam: z.string(),
    upcomingRaces: z.array(horseRaceSchema),
    recentRaces: z.array(horseRaceSchema),
  })
  .meta({ id: 'Horse' });

export const leaderboardSchema = z
  .object({ items: z.array(horseSummarySchema) })
  .meta({ id: 'Leaderboard' });

export type HorseSummaryResponse = z.infer<typeof horseSummarySchema>;
export type HorseRaceResponse = z.infer<typeof horseRaceSchema>;
export type HorseResponse = z.infer<typeof horseSchema>;
export type LeaderboardResponse = z.infer<typeof leaderboardSchema>;
