import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useNextRace } from '@/hooks/racing/useNextRace';
import { HomeRow } from './HomeRow';

export function NextRaceRow(): ReactElement | null {
  const race = useNextRace()?.race;
  if (!race) return null;
  return <HomeRow icon={Flag} title="Next race" detail={race.name} href={`/races/${race.id}`} />;
}
