import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/ui/TabBar';
import { useMapSync } from '@/hooks/map/useMapSync';
import { useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';

export default function TabsLayout(): ReactElement {
  // Syncs tickets and their secrets on every start, so that they work offline without being opened.
  useTicketsQuery();
  useMapSync();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
