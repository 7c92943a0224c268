import { Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  CreateButton,
  ListContextProvider,
  type RaRecord,
  ResourceContextProvider,
  useList,
} from 'react-admin';

interface RaceSectionProps {
  title: string;
  resource: 'entries' | 'picks';
  raceId: string;
  records: RaRecord[];
  createLabel: string;
  /** A RecordTable, which lists `records`. */
  children: ReactNode;
}

export function RaceSection({
  title,
  resource,
  raceId,
  records,
  createLabel,
  children,
}: RaceSectionProps): ReactElement {
  const list = useList({ data: records, resource });
  return (
    <ResourceContextProvider value={resource}>
      <Card>
        <Stack
          direction="row"
          sx={{ alignItems: 'center', justifyContent: 'space-between', px: 2.5, py: 1.5 }}
        >
          <Typography variant="h2">{title}</Typography>
          <CreateButton
            label={createLabel}
            to={`/${resource}/create?source=${JSON.stringify({ raceId })}`}
          />
        </Stack>
        <ListContextProvider value={list}>{children}</ListContextProvider>
      </Card>
    </ResourceContextProvider>
  );
}
