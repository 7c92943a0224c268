import { useMemo } from 'react';
import { formatDistance } from '@/domain/map/formatDistance';
import { useAdapters } from '@/hooks/useDependencies';

/** Formats meters in the phone's measurement system. */
export function useFormatDistance(): (meters: number) => string {
  const { locale } = useAdapters();
  return useMemo(() => {
    const system = locale.getMeasurementSystem();
    return (meters) => formatDistance(meters, system);
  }, [locale]);
}
