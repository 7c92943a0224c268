import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/RowGroup';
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
  return (
    <RowGroup>
      <View className="flex-row flex-wrap justify-between gap-x-3 pb-2 pt-3">
        <AppText role="heading" variant="overline" color="tertiary">
          {title}
        </AppText>
        <AppText variant="overline" color="tertiary">
          Morning line
        </AppText>
      </View>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}

function EntryRow({ entry }: { entry: RaceEntry }): ReactElement {
  const router = useRouter();
  return (
    <Pressable
      role="button"
      aria-label={describeEntry(entry)}
      onPress={() => router.push(`/horses/${entry.horseId}`)}
      className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {entry.finishPosition !== null && <PositionDisc position={entry.finishPosition} />}
      <SaddleCloth programNumber={entry.programNumber} isScratched={entry.scratched} />
      <View className="flex-1">
        <HorseName entry={entry} variant="bodyStrong" />
        <AppText variant="caption" color="tertiary">
          {joinFacts(entry.jockey, entry.trainer)}
        </AppText>
      </View>
      {entry.scratched ? (
        <Badge label="Scratched" tone="danger" />
      ) : (
        <AppText variant="headline" isTabular>
          {entry.morningLine ?? '–'}
        </AppText>
      )}
    </Pressable>
  );
}
