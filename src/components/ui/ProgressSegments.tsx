import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressSegmentsProps {
  segmentCount: number;
  filledCount: number;
}

/** Decorative: the text beside it names the state. */
export function ProgressSegments({
  segmentCount,
  filledCount,
}: ProgressSegmentsProps): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < filledCount ? 'bg-brand' : 'bg-divider'}`}
        />
      ))}
    </View>
  );
}
