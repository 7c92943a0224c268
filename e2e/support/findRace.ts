import type { Race, RaceCard } from '../../src/types/racing';
import type { Backend } from './Backend';

/** A race of the seeded card that is current. */
export async function findRace({ guestApi }: Backend, name: string): Promise<Race> {
  const { data } = await guestApi.get<RaceCard>('/races');
  const race = data.items.find((candidate) => candidate.name === name);
  if (!race) throw new Error(`The card of ${data.date} has no race named ${name}`);
  return race;
}
