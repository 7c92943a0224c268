import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatOrdinal } from '@/domain/racing/raceText';
import type { ExpertPick, RaceEntry } from '@/types/racing';
import { HorseName } from './HorseName';
import { SaddleCloth } from './SaddleCloth';

interface ExpertPickCardProps {
  pick: ExpertPick;
  entries: RaceEntry[];
}

export function ExpertPickCard({ pick, entries }: ExpertPickCardProps): ReactElement {
  const selections = pick.selections.flatMap((entryId) =>
    entries.filter(({ id }) => id === entryId),
  );
  return (
    <View className="gap-2.5 rounded-card border border-accent/50 bg-accentTint px-4 py-3.5">
      <AppText
        role="heading"
        variant="overline"
        color="accentText"
      >{`Expert picks · ${pick.analyst}`}</AppText>
      <View className="gap-1.5">
        {selections.map((entry, index) => (
          <View
            key={entry.id}
            accessible
            role="group"
            aria-label={`${formatOrdinal(index + 1)} choice: number ${entry.programNumber}, ${entry.horseName}${entry.scratched ? ', scratched' : ''}`}
            className="flex-row items-center gap-2.5"
          >
            <SaddleCloth
              programNumber={entry.programNumber}
              isScratched={entry.scratched}
              size={26}
            />
            <WrappingRow className="flex-1">
              <HorseName entry={entry} variant="bodyStrong" className="max-w-full" />
              <AppText
                variant="caption"
                color="accentText"
              >{`${formatOrdinal(index + 1)} choice`}</AppText>
            </WrappingRow>
          </View>
        ))}
      </View>
      {pick.comment ? (
        <AppText variant="label" color="secondary">
          {pick.comment}
        </AppText>
      ) : null}
    </View>
  );
}
