import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { NewsSection } from './NewsSection';

export function LatestNews(): ReactElement {
  const router = useRouter();
  const action = { label: 'See all', onPress: () => router.navigate('/news') };
  return <NewsSection title="Latest news" maxCount={3} action={action} />;
}
