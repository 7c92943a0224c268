import type { RaceSummary } from '@/types/racing';

/** The status decides, never the clock: a race that starts late still takes wagers. */
export function isOpenForWagers({ status }: RaceSummary): boolean {
  return status === 'upcoming';
}

export function createWagerUrl(urlTemplate: string, { date, number }: RaceSummary): string {
  return urlTemplate.replaceAll('{date}', date).replaceAll('{race}', String(number));
}
