import { z } from 'zod';
import { raceDateSchema, raceSummarySchema } from '../races.dto.js';

const MAX_CSV_LENGTH = 200_000;

export const raceCardRequestSchema = z
  .object({
    csv: z.string().max(MAX_CSV_LENGTH, `must have at most ${MAX_CSV_LENGTH} characters`),
    date: raceDateSchema
      .optional()
      .describe('Required when the file has no date column, or an ambiguous date such as 5/1/2027'),
  })
  .meta({ id: 'RaceCardImportRequest' });

const importProblemSchema = z
  .object({
    row: z.int().nullable().describe('As a spreadsheet numbers it'),
    column: z.string().nullable().describe('The header as the file spells it'),
    message: z.string(),
  })
  .meta({ id: 'RaceCardProblem' });

const previewEntrySchema = z.object({
  programNumber: z.string(),
  horseName: z.string(),
  jockey: z.string(),
  trainer: z.string(),
  morningLine: z.string().nullable(),
  scratched: z.boolean(),
  alsoEligible: z.boolean(),
  action: z.enum(['create', 'update', 'unchanged', 'delete']),
});

const previewRaceSchema = raceSummarySchema
  .omit({ id: true, status: true })
  .extend({
    action: z
      .enum(['create', 'update', 'unchanged', 'skip'])
      .describe('A race that is no longer upcoming is skipped'),
    entries: z.array(previewEntrySchema),
  })
  .meta({ id: 'RaceCardPreviewRace' });

export const raceCardPreviewSchema = z
  .object({
    races: z.array(previewRaceSchema),
    problems: z.array(importProblemSchema).describe('Any problem blocks the whole import'),
    ignoredColumns: z.array(z.string()),
  })
  .meta({ id: 'RaceCardPreview' });

export type RaceCardRequest = z.infer<typeof raceCardRequestSchema>;
export type ImportProblem = z.infer<typeof importProblemSchema>;
export type PreviewEntry = z.infer<typeof previewEntrySchema>;
export type PreviewRace = z.infer<typeof previewRaceSchema>;
export type RaceCardPreview = z.infer<typeof raceCardPreviewSchema>;
