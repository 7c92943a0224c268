import {
  Box,
  Button,
  Card,
  Pagination,
  Skeleton,
  Stack,
  Tab,
  Tabs,
  TextField,
} from '@mui/material';
import { CircleCheck, CloudOff, SearchX } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../components/EmptyState';
import type { StaffRequest } from './requestLabels';
import { RequestRow } from './RequestRow';
import {
  INITIAL_FILTER,
  type RequestFilter,
  REQUESTS_PER_PAGE,
  useRequestList,
} from './useRequests';

interface RequestQueueProps {
  selectedId: string | undefined;
  onSelect: (request: StaffRequest) => void;
}

export function RequestQueue({ selectedId, onSelect }: RequestQueueProps): ReactElement {
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const { data, error, isPending, refetch } = useRequestList(filter);
  const unresolvedCount = useRequestList(INITIAL_FILTER).data?.total;
  const pageCount = Math.max(filter.page, Math.ceil((data?.total ?? 0) / REQUESTS_PER_PAGE));

  return (
    <Card
      component="section"
      aria-label="Requests"
      sx={{ display: 'flex', flexDirection: 'column' }}
    >
      <Tabs
        variant="fullWidth"
        value={filter.status}
        onChange={(_event, status) => setFilter({ ...filter, status, page: 1 })}
        sx={{ borderBottom: 1, borderColor: 'divider' }}
      >
        <Tab value="unresolved" label={unresolvedCount ? `To do · ${unresolvedCount}` : 'To do'} />
        <Tab value="resolved" label="Resolved" />
      </Tabs>
      <Box sx={{ px: 2, py: 1 }}>
        <TextField
          type="search"
          placeholder="Search text, location or email"
          value={filter.search}
          onChange={({ target }) => setFilter({ ...filter, search: target.value, page: 1 })}
          slotProps={{ htmlInput: { 'aria-label': 'Search requests', maxLength: 254 } }}
        />
      </Box>
      <Stack sx={{ flex: 1, overflowY: 'auto' }}>
        {isPending && <Skeleton variant="rounded" height={96} sx={{ mx: 2 }} />}
        {error && !data && (
          <EmptyState icon={CloudOff} title="Requests did not load" message={error.message}>
            <Button variant="contained" onClick={() => refetch()}>
              Try again
            </Button>
          </EmptyState>
        )}
        {data?.total === 0 && <EmptyQueue filter={filter} />}
        {data?.items.map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            isSelected={request.id === selectedId}
            onSelect={() => onSelect(request)}
          />
        ))}
      </Stack>
      {pageCount > 1 && (
        <Pagination
          count={pageCount}
          page={filter.page}
          siblingCount={0}
          onChange={(_event, page) => setFilter({ ...filter, page })}
          sx={{ alignSelf: 'center', py: 1 }}
        />
      )}
    </Card>
  );
}

function EmptyQueue({ filter }: { filter: RequestFilter }): ReactElement {
  if (filter.search || filter.status === 'resolved') {
    return <EmptyState icon={SearchX} title="No requests found" />;
  }
  return (
    <EmptyState icon={CircleCheck} title="All caught up" message="New requests appear here." />
  );
}
