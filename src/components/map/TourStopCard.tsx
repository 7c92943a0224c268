import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { LANDMARK_IMAGES } from '@/constants/landmarkImages.generated';
import type { TourStop } from '@/hooks/map/useTour';

interface TourStopCardProps {
  stop: TourStop;
  isNext: boolean;
  onSetVisited: (isVisited: boolean) => void;
}

export function TourStopCard({ stop, isNext, onSetVisited }: TourStopCardProps): ReactElement {
  const router = useRouter();
  const bundledImage = LANDMARK_IMAGES[stop.imageUrl];
  return (
    <Card isFeatured className="">
      <RemoteImage
        path={bundledImage ? null : stop.imageUrl}
        fallback={bundledImage}
        style={{ width: '100%', aspectRatio: 16 / 9 }}
      />
      <View role="group" aria-label={stop.title} className="gap-2 p-4">
        <View className="gap-0.5">
          <WrappingRow className="min-h-6">
            <AppText variant="overline" color="tertiary">
              Stop {stop.stopNumber}
            </AppText>
            {stop.isVisited && <Badge label="Visited" tone="success" icon={Check} />}
            {!stop.isVisited && !stop.isOpen && <Badge label="Closed" tone="neutral" />}
            {isNext && <Badge label="Up next" tone="brand" />}
          </WrappingRow>
          <AppText role="heading" variant="title">
            {stop.title}
          </AppText>
        </View>
        <AppText color="secondary">{stop.story}</AppText>
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          <Button
            label="Route"
            icon={Navigation}
            variant="tint"
            onPress={() => router.push({ pathname: '/map/route', params: { poiId: stop.poiId } })}
            className="grow"
          />
          <Button
            label={stop.isVisited ? 'Undo visit' : 'Mark visited'}
            variant="muted"
            onPress={() => onSetVisited(!stop.isVisited)}
            className="grow"
          />
        </View>
      </View>
    </Card>
  );
}
