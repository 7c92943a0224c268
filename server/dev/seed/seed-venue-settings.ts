import { VenueSettingsService } from '../../src/venue-settings/venue-settings.service.js';
import { venueSettings } from '../../src/venue-settings/venue-settings.table.js';
import { type SeedContext, VENUE_TIME_ZONE } from './seed-context.js';

export async function seedVenueSettings({ app, database, standInUrl }: SeedContext): Promise<void> {
  const service = app.get(VenueSettingsService);
  if ((await database.$count(venueSettings)) === 0) {
    await service.updateSettings({
      name: 'Larkspur Downs',
      timeZone: VENUE_TIME_ZONE,
      taxRateBasisPoints: 600,
      emergencyPhone: '+1 859 555 0111',
      flagshipRaceName: 'Larkspur Derby',
      wagerPartnerName: 'Furlong Wagering',
      gamblingHelplinePhone: '+1 800 555 0142',
    });
  }
  // The stand-in's address changes with the network, so it is written on each start.
  await service.updateSettings({
    wagerUrlTemplate: `${standInUrl}/partner?date={date}&race={race}`,
  });
}
