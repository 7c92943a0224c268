import type { ReactElement } from 'react';
import { HomeLayout } from '@/components/home/HomeLayout';
import { NextEventCard } from '@/components/home/NextEventCard';
import { QuickTiles } from '@/components/home/QuickTiles';

export default function HomeScreen(): ReactElement {
  return (
    <HomeLayout>
      <NextEventCard />
      <QuickTiles />
    </HomeLayout>
  );
}
