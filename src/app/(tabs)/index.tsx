import type { ReactElement } from 'react';
import { LiveOrderCard } from '@/components/food/LiveOrderCard';
import { HomeLayout } from '@/components/home/HomeLayout';
import { MyTicketsRow } from '@/components/home/MyTicketsRow';
import { NextEventCard } from '@/components/home/NextEventCard';
import { NextRaceRow } from '@/components/home/NextRaceRow';
import { ParkingRow } from '@/components/home/ParkingRow';
import { QuickTiles } from '@/components/home/QuickTiles';
import { FindMyCarCard } from '@/components/map/FindMyCarCard';
import { LatestNews } from '@/components/news/LatestNews';
import { IncomingTransferCard } from '@/components/transfers/IncomingTransferCard';
import { useVisitPhase } from '@/hooks/home/useVisitPhase';

export default function HomeScreen(): ReactElement {
  const phase = useVisitPhase();
  return (
    <HomeLayout>
      {phase === 'after_racing' && <FindMyCarCard />}
      <NextEventCard>
        <MyTicketsRow />
        {phase === 'before_gates' && <ParkingRow />}
        {phase === 'racing' && <NextRaceRow />}
      </NextEventCard>
      <IncomingTransferCard />
      <LiveOrderCard />
      {phase === 'off_season' && <LatestNews />}
      <QuickTiles />
      {phase !== 'after_racing' && <FindMyCarCard />}
      {phase !== 'off_season' && <LatestNews />}
    </HomeLayout>
  );
}
