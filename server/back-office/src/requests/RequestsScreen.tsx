import { Box, Card } from '@mui/material';
import { MessagesSquare } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Title } from 'react-admin';
import { EmptyState } from '../components/EmptyState';
import { RequestDetail } from './RequestDetail';
import type { StaffRequest } from './requestLabels';
import { RequestQueue } from './RequestQueue';
import { useSafetyAlert } from './useRequests';

const PANE_HEIGHT = 'calc(100dvh - 100px)';

export function RequestsScreen(): ReactElement {
  const [selectedRequest, setSelectedRequest] = useState<StaffRequest>();
  // Kept here, so that looking at another request does not discard a typed reply.
  const [draftsById, setDraftsById] = useState<Record<string, string>>({});
  useSafetyAlert();

  return (
    <Box
      sx={{
        display: 'grid',
        gap: 2,
        gridTemplateColumns: { xs: 'minmax(0, 1fr)', sm: 'minmax(280px, 2fr) minmax(0, 3fr)' },
        gridAutoRows: { xs: 'minmax(0, 70dvh)', sm: PANE_HEIGHT },
      }}
    >
      <Title title="Requests" />
      <RequestQueue selectedId={selectedRequest?.id} onSelect={setSelectedRequest} />
      {selectedRequest ? (
        <RequestDetail
          key={selectedRequest.id}
          listedRequest={selectedRequest}
          draft={draftsById[selectedRequest.id] ?? ''}
          onDraftChange={(text) =>
            setDraftsById((drafts) => ({ ...drafts, [selectedRequest.id]: text }))
          }
        />
      ) : (
        <Card sx={{ display: 'grid', placeItems: 'center' }}>
          <EmptyState
            icon={MessagesSquare}
            title="Choose a request"
            message="Safety reports come first, then the longest wait."
          />
        </Card>
      )}
    </Box>
  );
}
