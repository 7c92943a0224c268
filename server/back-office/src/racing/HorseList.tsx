import { Avatar, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { colors } from '../theme/tokens';

type Horse = Schemas['StaffHorse'];

export function HorseList(): ReactElement {
  return (
    <ResourceList searchPlaceholder="Search by name" createLabel="Add horse">
      <RecordTable emptyTitle="No horses found">
        <Column<Horse>
          label="Horse"
          render={({ name, description, photoId }) => (
            <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
              <Avatar
                variant="rounded"
                alt=""
                src={photoId ? `/media/${photoId}` : undefined}
                sx={{ width: 56, bgcolor: colors.tint, color: 'primary.main' }}
              >
                {name.charAt(0)}
              </Avatar>
              <TitleCell title={name} detail={description} />
            </Stack>
          )}
        />
        <Column<Horse> source="trainer" />
        <Column<Horse> source="jockey" />
        <Column<Horse> source="points" align="right" />
      </RecordTable>
    </ResourceList>
  );
}
