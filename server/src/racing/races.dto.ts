import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas.js';
import { raceStatusEnum } from './races.table.js';

export const raceDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900' && date < '2200', 'must be in the years 1900 to 2199');

export const raceCardQuerySchema = z.object({ date: raceDateSchema.optional() });

export const raceSummarySchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  number: z.int(),
  postTime: timestampSchema,
  name: z.string(),
  distance: z.string(),
  surface: z.string(),
  trackCondition: z.string(),
  purseDollars: z.int().nullable(),
  status: z.enum(raceStatusEnum.enumValues),
});

export const entrySchema = z
  .object({
    id: idSchema,
    programNumber: z.string(),
    horseId: idSchema,
    horseName: z.string(),
    jockey: z.string(),
    trainer: z.string(),
    morningLine: z.string().nullable(),
    scratched: z.boolean(),
    alsoEligible: z.boolean(),
    finishPosition: z.int().nullable(),
  })
  .meta({ id: 'RaceEntry' });

export const pickSchema = z
  .object({
    id: idSchema,
    analyst: z.string(),
    selections: z.array(idSchema).describe('Three entry ids, best first'),
    comment: z.string(),
  })
  .meta({ id: 'ExpertPick' });

export const raceSchema = raceSummarySchema
  .extend({
    entries: z.array(entrySchema).describe('In program order'),
    picks: z.array(pickSchema),
  })
  .meta({ id: 'Race' });

export const raceCardSchema = z
  .object({ date: z.iso.date(), items: z.array(raceSchema) })
  .meta({ id: 'RaceCard' });

export const raceCalendarSchema = z
  .object({
    items: z.array(z.iso.date()).describe('Today and the nearest dates with races, ascending'),
    currentDate: z.iso.date().describe('The date whose card to show first'),
    venueTime: timestampSchema,
  })
  .meta({ id: 'RaceCalendar' });

export type RaceCardQuery = z.infer<typeof raceCardQuerySchema>;
export type RaceSummaryResponse = z.infer<typeof raceSummarySchema>;
export type RaceResponse = z.infer<typeof raceSchema>;
export type RaceCardResponse = z.infer<typeof raceCardSchema>;
export type RaceCalendarResponse = z.infer<typeof raceCalendarSchema>;
