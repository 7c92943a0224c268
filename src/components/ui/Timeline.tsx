import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/tokens';
import { AppText } from './AppText';
import { WrappingRow } from './WrappingRow';

export interface TimelineStep {
  label: string;
  isReached: boolean;
  time?: string;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <View>
      {steps.map(({ label, isReached, time }, index) => {
        const nextStep = steps[index + 1];
        return (
          <View
            key={label}
            accessible
            accessibilityHint={isReached ? 'Done' : 'Not yet'}
            className="flex-row gap-3"
          >
            <View className="items-center">
              <View
                className={`h-[22px] w-[22px] items-center justify-center rounded-full ${isReached ? 'bg-brand' : 'border-2 border-borderStrong'}`}
              >
                {isReached && <Check size={14} strokeWidth={3} color={colors.inverse} />}
              </View>
              {nextStep && (
                <View
                  className={`w-0.5 flex-1 ${nextStep.isReached ? 'bg-brand' : 'bg-divider'}`}
                />
              )}
            </View>
            <WrappingRow className={`flex-1 ${nextStep ? 'pb-5' : ''}`}>
              <AppText
                variant={isReached ? 'bodyStrong' : 'body'}
                color={isReached ? 'primary' : 'tertiary'}
                className="max-w-full"
              >
                {label}
              </AppText>
              {time ? (
                <AppText variant="label" color="tertiary" isTabular>
                  {time}
                </AppText>
              ) : null}
            </WrappingRow>
          </View>
        );
      })}
    </View>
  );
}
