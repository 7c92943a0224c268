import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { formatCardDate } from '@/domain/racing/raceText';
import { useNow } from '@/hooks/useNow';
import type { RaceCalendar } from '@/types/racing';

// Leaves the previous date in view.
const LEADING_SPACE = 140;

interface RaceDateChipsProps {
  calendar: RaceCalendar;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function RaceDateChips({
  calendar,
  selectedDate,
  onSelect,
}: RaceDateChipsProps): ReactElement {
  const nowMs = useNow();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToChip(date: string, { nativeEvent }: LayoutChangeEvent): void {
    if (date !== selectedDate) return;
    const x = Math.max(0, nativeEvent.layout.x - LEADING_SPACE);
    // The offset is clamped to the content size, which can be applied after this event.
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ x, animated: false }));
  }

  return (
    <ChipRow ref={scrollViewRef}>
      {calendar.items.map((date) => (
        <View key={date} className="pb-1" onLayout={(event) => scrollToChip(date, event)}>
          <Chip
            label={formatCardDate(date, calendar, nowMs)}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
