import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { WrappingRow } from '@/components/ui/WrappingRow';
import type { Walk } from '@/domain/routing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { WalkFigures } from './WalkFigures';

interface MarkerSummaryProps {
  title: string;
  subtitle: string;
  badge?: ReactNode;
  walk: Walk | undefined;
  onRoute: () => void;
  onClose: () => void;
}

export function MarkerSummary({
  title,
  subtitle,
  badge,
  walk,
  onRoute,
  onClose,
}: MarkerSummaryProps): ReactElement {
  useAnnouncement(`${title}. ${subtitle}`);
  return (
    <View className="gap-3.5 pb-7">
      <WrappingRow className="gap-y-1">
        <View className="grow basis-2/3 items-start gap-0.5">
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="label" color="secondary">
            {subtitle}
          </AppText>
          {badge ? <View className="mt-1">{badge}</View> : null}
        </View>
        {walk && <WalkFigures walk={walk} variant="instruction" />}
      </WrappingRow>
      <View className="flex-row gap-2.5">
        <Button label="Route" icon={Navigation} onPress={onRoute} className="flex-1" />
        <Button label="Close" variant="muted" onPress={onClose} />
      </View>
    </View>
  );
}
