import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { formatEventSchedule } from '@/domain/events';
import { useNow } from '@/hooks/useNow';
import type { EventSummary } from '@/types/events';

export const POSTER_STYLE = { aspectRatio: 350 / 150, width: '100%' } as const;

interface EventPosterProps {
  event: EventSummary;
  trailing?: ReactNode;
}

/** The top of an event's card: its picture, name and schedule. */
export function EventPoster({ event, trailing }: EventPosterProps): ReactElement {
  const nowMs = useNow();
  return (
    <View>
      <RemoteImage path={event.imageUrl} style={POSTER_STYLE} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5 px-4 py-3">
        <View className="max-w-full">
          <AppText variant="headline">{event.name}</AppText>
          <AppText variant="label" color="secondary">
            {formatEventSchedule(event, nowMs)}
          </AppText>
        </View>
        {trailing}
      </View>
    </View>
  );
}
