import type { VenueSettings } from '@/types/api';

export function createVenueSettings(values: Partial<VenueSettings> = {}): VenueSettings {
  return {
    name: 'Larkspur Downs',
    timeZone: 'America/New_York',
    taxRateBasisPoints: 600,
    alcoholMinimumAge: 21,
    emergencyPhone: '+1 859 555 0111',
    flagshipRaceName: 'Larkspur Derby',
    wagerPartnerName: 'Furlong Wagering',
    wagerUrlTemplate: 'https://partner.example/races?date={date}&race={race}',
    wagerMinimumAge: 21,
    gamblingHelplinePhone: '+1 800 555 0142',
    ...values,
  };
}
