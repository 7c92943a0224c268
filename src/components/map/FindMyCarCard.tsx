import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { DAY_MS } from '@/constants/time';
import { describeCarDetails, describeCarLocation } from '@/domain/map/carPin';
import { joinFacts } from '@/domain/text';
import { useCarPin } from '@/hooks/map/useCarPin';
import { useVenueMap } from '@/hooks/map/useVenue';
import { useNow } from '@/hooks/useNow';

/** For Home. Shows only for a day after pinning, because few visitors clear their pin. */
export function FindMyCarCard(): ReactElement | null {
  const router = useRouter();
  const venue = useVenueMap();
  const { pin } = useCarPin();
  const nowMs = useNow();
  if (!pin || nowMs - Date.parse(pin.pinnedAt) > DAY_MS) return null;
  return (
    <Card className="px-4 py-1">
      <ListRow
        title="Find my car"
        subtitle={joinFacts(describeCarLocation(venue, pin), describeCarDetails(pin))}
        leading={<Illustration name="car" size={36} />}
        onPress={() => router.push('/map/route?to=car')}
      />
    </Card>
  );
}
