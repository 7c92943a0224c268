import { Box, Typography } from '@mui/material';
import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  DataTable,
  type DataTableColumnProps,
  type DataTableProps,
  type RaRecord,
} from 'react-admin';
import { EmptyState } from './EmptyState';

interface RecordTableProps extends DataTableProps {
  emptyTitle: string;
}

export function RecordTable({ emptyTitle, ...tableProps }: RecordTableProps): ReactElement {
  return (
    <Box sx={{ overflowX: 'auto' }}>
      <DataTable
        bulkActionButtons={false}
        size="medium"
        empty={<EmptyState icon={SearchX} title={emptyTitle} />}
        {...tableProps}
      />
    </Box>
  );
}

/** Each route has one fixed order, so no column sorts. */
export function Column<Row extends RaRecord>(props: DataTableColumnProps<Row>): ReactElement {
  return <DataTable.Col<Row> disableSort {...props} />;
}

/** A row's main cell: its name over one line of detail. */
export function TitleCell({
  title,
  detail,
}: {
  title: string;
  detail?: string | null;
}): ReactElement {
  return (
    <Box sx={{ overflowWrap: 'anywhere' }}>
      <Typography variant="subtitle1" component="div">
        {title}
      </Typography>
      {detail && (
        <Typography variant="body2" color="textSecondary">
          {detail}
        </Typography>
      )}
    </Box>
  );
}
