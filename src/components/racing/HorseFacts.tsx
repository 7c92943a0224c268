import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatRow } from '@/components/ui/StatRow';
import { formatOrdinal } from '@/domain/racing/raceText';
import type { Horse } from '@/types/racing';

export function HorseFacts({ horse }: { horse: Horse }): ReactElement {
  const stats = [
    { label: 'Age', value: String(horse.age ?? '') },
    { label: 'Points', value: horse.points.toLocaleString('en-US') },
    { label: 'Rank', value: horse.rank ? formatOrdinal(horse.rank) : '' },
  ];
  const facts = [
    { label: 'Trainer', value: horse.trainer },
    { label: 'Jockey', value: horse.jockey },
    { label: 'Description', value: horse.description },
  ];
  return (
    <RowGroup>
      <StatRow stats={stats.filter(({ value }) => value)} />
      {facts.map((fact) => (fact.value ? <FactRow key={fact.label} {...fact} /> : null))}
    </RowGroup>
  );
}
