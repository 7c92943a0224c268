import { Box, Button, Card, Stack, Typography } from '@mui/material';
import { Check, MapPin } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../api/api';
import { StatusChip } from '../components/StatusChip';
import { formatDateTime, formatTime } from '../format/venueTime';
import { useAction } from '../hooks/useAction';
import { colors } from '../theme/tokens';
import { CategoryIcon } from './CategoryIcon';
import { ReplyForm } from './ReplyForm';
import { CATEGORIES, type StaffRequest, STATUSES } from './requestLabels';
import { RequestPhoto } from './RequestPhoto';
import { useRequest } from './useRequests';

interface RequestDetailProps {
  listedRequest: StaffRequest;
  draft: string;
  onDraftChange: (text: string) => void;
}

export function RequestDetail({ listedRequest, ...draftProps }: RequestDetailProps): ReactElement {
  const request = useRequest(listedRequest);
  return (
    <Card
      component="section"
      aria-label="Selected request"
      sx={{ display: 'flex', flexDirection: 'column', overflowWrap: 'anywhere' }}
    >
      <RequestHeader request={request} />
      <Stack spacing={2} sx={{ flex: 1, overflowY: 'auto', p: 2.5 }}>
        <RequestLocation request={request} />
        <div>
          <Typography sx={{ whiteSpace: 'pre-wrap', fontSize: 17, mb: 0.5 }}>
            {request.description}
          </Typography>
          <Typography variant="body2" color="textSecondary">
            {[request.visitorName, request.visitorEmail].filter(Boolean).join(' · ')}
            <br />
            {formatDateTime(request.createdAt)}
          </Typography>
        </div>
        {request.photoUrl && <RequestPhoto photoUrl={request.photoUrl} />}
        {request.replies.map(({ text, at }, index) => (
          <Box
            key={index}
            sx={{
              alignSelf: 'flex-end',
              maxWidth: '85%',
              px: 2,
              py: 1.25,
              borderRadius: '16px 16px 4px 16px',
              bgcolor: colors.tint,
            }}
          >
            <Typography sx={{ whiteSpace: 'pre-wrap' }}>{text}</Typography>
            <Typography variant="caption" color="textSecondary">
              Track staff · {formatTime(at)}
            </Typography>
          </Box>
        ))}
      </Stack>
      <ReplyForm requestId={request.id} {...draftProps} />
    </Card>
  );
}

function RequestHeader({ request }: { request: StaffRequest }): ReactElement {
  const { id, category, status } = request;
  const { mutate, isPending } = useAction((verb: 'start' | 'resolve' | 'reopen') =>
    api.POST(`/staff/requests/{id}/${verb}`, { params: { path: { id } } }),
  );
  return (
    <Stack
      direction="row"
      sx={{
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 1.5,
        px: 2.5,
        py: 2,
        borderBottom: 1,
        borderColor: 'divider',
      }}
    >
      <CategoryIcon category={category} />
      <Box sx={{ flex: '1 0 auto' }}>
        <Typography variant="h2">{CATEGORIES[category].label}</Typography>
        <StatusChip {...STATUSES[status]} />
      </Box>
      {status === 'open' && (
        <Button variant="outlined" disabled={isPending} onClick={() => mutate('start')}>
          Start
        </Button>
      )}
      {status === 'resolved' ? (
        <Button variant="outlined" disabled={isPending} onClick={() => mutate('reopen')}>
          Reopen
        </Button>
      ) : (
        <Button
          variant="contained"
          startIcon={<Check size={18} />}
          disabled={isPending}
          onClick={() => mutate('resolve')}
        >
          Resolve
        </Button>
      )}
    </Stack>
  );
}

function RequestLocation({ request }: { request: StaffRequest }): ReactElement {
  const { locationText, lat, lng } = request;
  return (
    <Stack direction="row" spacing={1}>
      <Box sx={{ display: 'flex', color: 'primary.main' }}>
        <MapPin size={20} />
      </Box>
      <div>
        <Typography variant="h3">{locationText || 'No location given'}</Typography>
        {lat !== null && lng !== null && (
          <Typography variant="body2" color="textSecondary">
            Reported from {lat.toFixed(5)}, {lng.toFixed(5)}
          </Typography>
        )}
      </div>
    </Stack>
  );
}
