import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { createStaffListSchema, staffListQuerySchema } from '../common/staff-list.js';
import { entrySchema, pickSchema, raceDateSchema, raceSchema } from './races.dto.js';
import { normalizeName, parseMorningLine, parseProgramNumber } from './racing-notation.js';

export const MAX_RACE_NUMBER = 30;
export const MAX_ENTRIES_PER_RACE = 50;
export const MAX_NAME_LENGTH = 120;
export const MAX_PURSE_DOLLARS = 100_000_000;

const nameSchema = createTextSchema(1, MAX_NAME_LENGTH).overwrite(normalizeName);
const optionalNameSchema = createTextSchema(0, MAX_NAME_LENGTH)
  .overwrite(normalizeName)
  .default('');

const programNumberSchema = z
  .string()
  .trim()
  .refine(parseProgramNumber, 'must be a program number such as 7, 1A or AE1')
  .overwrite((text) => parseProgramNumber(text) ?? text);

const morningLineSchema = z
  .string()
  .trim()
  .refine(parseMorningLine, 'must be odds such as 5-2, 5/2, 3 or EVN')
  .overwrite((text) => parseMorningLine(text) ?? text);

export const horseRequestSchema = z
  .object({
    name: nameSchema,
    foalingYear: z.int().min(1900).max(2199).nullable().default(null),
    description: optionalNameSchema,
    sire: optionalNameSchema,
    dam: optionalNameSchema,
    trainer: optionalNameSchema,
    jockey: optionalNameSchema,
    points: z.int().min(0).max(100_000).default(0),
    photoId: idSchema.nullable().default(null),
  })
  .meta({ id: 'HorseRequest' });

/** status has its own routes, so that saving a stale form cannot reopen wagering. */
export const raceRequestSchema = z
  .object({
    date: raceDateSchema,
    number: z.int().min(1).max(MAX_RACE_NUMBER),
    postTime: timestampSchema,
    name: optionalNameSchema,
    distance: optionalNameSchema,
    surface: optionalNameSchema,
    trackCondition: optionalNameSchema,
    purseDollars: z.int().min(0).max(MAX_PURSE_DOLLARS).nullable().default(null),
  })
  .meta({ id: 'RaceRequest' });

export const raceStatusRequestSchema = z
  .object({ status: z.enum(['upcoming', 'off', 'cancelled']) })
  .meta({ id: 'RaceStatusRequest' });

const finisherSchema = z.object({
  entryId: idSchema,
  finishPosition: z.int().min(1).max(MAX_ENTRIES_PER_RACE),
});

export const resultsRequestSchema = z
  .object({ finishers: z.array(finisherSchema).min(1).max(MAX_ENTRIES_PER_RACE) })
  .meta({ id: 'ResultsRequest' });

/** scratched has its own routes, so that saving a stale form cannot undo a scratch. */
export const entryRequestSchema = z
  .object({
    raceId: idSchema,
    programNumber: programNumberSchema,
    horseId: idSchema,
    jockey: optionalNameSchema,
    trainer: optionalNameSchema,
    morningLine: morningLineSchema.nullable().default(null),
    alsoEligible: z.boolean().default(false),
  })
  .meta({ id: 'EntryRequest' });

export const pickRequestSchema = z
  .object({
    raceId: idSchema,
    analyst: nameSchema,
    selections: z
      .array(idSchema)
      .length(3)
      .refine((ids) => new Set(ids).size === ids.length, 'must be three different entries'),
    comment: createTextSchema(0, 1000).default(''),
  })
  .meta({ id: 'PickRequest' });

export const staffRacesQuerySchema = staffListQuerySchema.extend({
  date: raceDateSchema.optional(),
});

export const raceIdQuerySchema = z.object({ raceId: idSchema });

export const staffHorseSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    foalingYear: z.int().nullable(),
    description: z.string(),
    sire: z.string(),
    dam: z.string(),
    trainer: z.string(),
    jockey: z.string(),
    points: z.int(),
    photoId: idSchema.nullable(),
  })
  .meta({ id: 'StaffHorse' });

export const staffEntrySchema = entrySchema.extend({ raceId: idSchema }).meta({ id: 'StaffEntry' });
export const staffPickSchema = pickSchema.extend({ raceId: idSchema }).meta({ id: 'StaffPick' });

export const staffHorseListSchema = createStaffListSchema(staffHorseSchema, 'StaffHorseList');
export const staffRaceListSchema = createStaffListSchema(raceSchema, 'StaffRaceList');
export const staffEntryListSchema = createStaffListSchema(staffEntrySchema, 'StaffEntryList');
export const staffPickListSchema = createStaffListSchema(staffPickSchema, 'StaffPickList');

export type HorseRequest = z.infer<typeof horseRequestSchema>;
export type RaceRequest = z.infer<typeof raceRequestSchema>;
export type RaceStatusRequest = z.infer<typeof raceStatusRequestSchema>;
export type ResultsRequest = z.infer<typeof resultsRequestSchema>;
export type EntryRequest = z.infer<typeof entryRequestSchema>;
export type PickRequest = z.infer<typeof pickRequestSchema>;
export type StaffRacesQuery = z.infer<typeof staffRacesQuerySchema>;
export type RaceIdQuery = z.infer<typeof raceIdQuerySchema>;
