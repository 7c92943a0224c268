import { z } from 'zod';

export const venueSettingsSchema = z
  .object({
    name: z.string(),
    timeZone: z.string(),
    taxRateBasisPoints: z.int(),
    alcoholMinimumAge: z.int(),
    emergencyPhone: z.string(),
    flagshipRaceName: z.string().nullable(),
    wagerPartnerName: z.string().nullable(),
    wagerUrlTemplate: z.string().nullable(),
    wagerMinimumAge: z.int(),
    gamblingHelplinePhone: z.string().nullable(),
  })
  .meta({ id: 'VenueSettings' });
