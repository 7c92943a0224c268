import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/RowGroup';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { describeEntry } from '@/domain/racing/entries';
import { joinFacts } from '@/domain/text';
import type { RaceEntry } from '@/types/racing';
import { HorseName } from './HorseName';
import { PositionDisc } from './PositionDisc';
import { SaddleCloth } from './SaddleCloth';

interface EntryTableProps {
  title: string;
  entries: RaceEntry[];
}

export function EntryTable({ title, entries }: EntryTableProps): ReactElement | null {
  if (entries.length === 0) return null;
  // A finisher's position takes the width of this column.
  const hasOddsColumn = entries.some(({ finishPosition }) => finishPosition === null);
  return (
    <RowGroup>
      <WrappingRow className="pb-2 pt-3">
        <AppText role="heading" variant="overline" color="tertiary">
          {title}
        </AppText>
        {hasOddsColumn && (
          <AppText variant="overline" color="tertiary" className="ml-auto">
            Morning line
          </AppText>
        )}
      </WrappingRow>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}

function EntryRow({ entry }: { entry: RaceEntry }): ReactElement {
  const router = useRouter();
  const isFinisher = entry.finishPosition !== null;
  return (
    <Pressable
      role="button"
      aria-label={describeEntry(entry)}
      onPress={() => router.push(`/horses/${entry.horseId}`)}
      className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {isFinisher && <PositionDisc position={entry.finishPosition} />}
      <SaddleCloth programNumber={entry.programNumber} isScratched={entry.scratched} />
      <WrappingRow className="flex-1 gap-y-1">
        <View className="grow basis-3/5">
          <HorseName entry={entry} variant="bodyStrong" />
          <AppText variant="caption" color="tertiary">
            {joinFacts(entry.jockey, entry.trainer)}
          </AppText>
          {isFinisher && entry.morningLine ? (
            <AppText
              variant="caption"
              color="tertiary"
              isTabular
            >{`Morning line ${entry.morningLine}`}</AppText>
          ) : null}
        </View>
        {entry.scratched && <Badge label="Scratched" tone="danger" />}
        {!entry.scratched && !isFinisher && (
          <AppText variant="headline" isTabular className="ml-auto">
            {entry.morningLine ?? '–'}
          </AppText>
        )}
      </WrappingRow>
    </Pressable>
  );
}
