import { z } from 'zod';
import { createTextSchema } from '../common/schemas.js';

export const venueSettingsSchema = z
  .object({
    name: z.string(),
    timeZone: z.string(),
    taxRateBasisPoints: z.number(),
    alcoholMinimumAge: z.int(),
    emergencyPhone: z.string(),
    flagshipRaceName: z.string().nullable(),
    wagerPartnerName: z.string().nullable(),
    wagerUrlTemplate: z.string().nullable(),
    wagerMinimumAge: z.int(),
    gamblingHelplinePhone: z.string().nullable(),
  })
  .meta({ id: 'VenueSettings' });

export const settingsIdSchema = z.literal('venue');

export const staffVenueSettingsSchema = venueSettingsSchema
  .extend({ id: settingsIdSchema })
  .meta({ id: 'StaffVenueSettings' });

const nameSchema = createTextSchema(1, 80);
const minimumAgeSchema = z.int().min(16).max(25);
const phoneSchema = z
  .string()
  .trim()
  .regex(/^\+?[\d ().-]{2,23}\d$/, 'must be a phone number, in digits');

function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

export const venueSettingsChangesSchema = z
  .object({
    name: nameSchema,
    timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone such as America/New_York'),
    taxRateBasisPoints: z
      .number()
      .min(0)
      .max(5000)
      .multipleOf(0.01, 'must be a percentage with at most 4 decimals'),
    alcoholMinimumAge: minimumAgeSchema,
    emergencyPhone: phoneSchema,
    flagshipRaceName: nameSchema.nullable(),
    wagerPartnerName: nameSchema.nullable(),
    wagerUrlTemplate: createTextSchema(1, 500)
      .refine(
        (template) => !/[{}]/.test(template.replace(/\{(date|race)\}/g, '')),
        'must have no placeholder but {date} and {race}',
      )
      .pipe(z.url({ protocol: /^https?$/, error: 'must be a web address' }))
      .nullable(),
    wagerMinimumAge: minimumAgeSchema,
    gamblingHelplinePhone: phoneSchema.nullable(),
  })
  .refine(({ wagerPartnerName, wagerUrlTemplate }) => wagerPartnerName || !wagerUrlTemplate, {
    path: ['wagerPartnerName'],
    error: 'required when the partner has an address',
  })
  .refine(
    ({ gamblingHelplinePhone, wagerUrlTemplate }) => gamblingHelplinePhone || !wagerUrlTemplate,
    {
      path: ['gamblingHelplinePhone'],
      error: 'required when the partner has an address',
    },
  )
  .meta({ id: 'VenueSettingsChanges' });

export type StaffVenueSettings = z.infer<typeof staffVenueSettingsSchema>;
export type VenueSettingsChanges = z.infer<typeof venueSettingsChangesSchema>;
