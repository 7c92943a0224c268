import { Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { CreateButton, Pagination, ReferenceManyField } from 'react-admin';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { formatCount } from '../format/count';
import { formatMoney } from '../format/money';
import { SalesBar } from './SalesBar';

type TicketType = Schemas['StaffTicketTypeSummary'];

function describeLayout({ isStanding, isAccessible, rowCount }: TicketType): string {
  const rowsText = rowCount === 1 ? '1 row' : `${rowCount} rows`;
  return `${isStanding ? 'Standing' : rowsText}${isAccessible ? ' · Accessible' : ''}`;
}

export function TicketTypeTable({
  eventId,
  refetchInterval,
}: {
  eventId: string;
  refetchInterval: number;
}): ReactElement {
  return (
    <section>
      <Stack
        direction="row"
        sx={{ alignItems: 'center', justifyContent: 'space-between', mb: 1.5 }}
      >
        <Typography variant="h2">Ticket types</Typography>
        <CreateButton
          resource="ticket-types"
          label="Add ticket type"
          variant="contained"
          to={`/ticket-types/create?eventId=${eventId}`}
        />
      </Stack>
      <ReferenceManyField
        reference="ticket-types"
        target="eventId"
        queryOptions={{ refetchInterval }}
        pagination={<Pagination />}
      >
        <Card>
          <RecordTable emptyTitle="No ticket types yet" rowClick="edit">
            <Column<TicketType>
              label="Name"
              render={(type) => <TitleCell title={type.name} detail={describeLayout(type)} />}
            />
            <Column<TicketType>
              label="Price"
              render={({ priceCents }) => formatMoney(priceCents)}
            />
            <Column<TicketType> label="Sold" render={(type) => <SalesBar {...type} />} />
            <Column<TicketType>
              label="In checkout"
              align="right"
              render={({ heldCount }) => formatCount(heldCount)}
            />
            <Column<TicketType>
              label="Admitted"
              align="right"
              render={({ admittedCount }) => formatCount(admittedCount)}
            />
          </RecordTable>
        </Card>
      </ReferenceManyField>
    </section>
  );
}
