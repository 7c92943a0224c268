import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, type SyntheticEvent, useState } from 'react';
import { api, getData } from '../api/api';
import { TicketRow } from '../components/TicketRow';
import type { Verdict } from './verdict';

interface TicketLookupDialogProps {
  eventId: string;
  onAdmit: (ticketId: string) => Promise<Verdict>;
  onClose: () => void;
}

export function TicketLookupDialog({
  eventId,
  onAdmit,
  onClose,
}: TicketLookupDialogProps): ReactElement {
  const [typedEmail, setTypedEmail] = useState('');
  const [email, setEmail] = useState('');
  const lookup = useQuery({
    queryKey: ['ticketLookup', eventId, email],
    queryFn: email
      ? () => getData(api.GET('/staff/tickets', { params: { query: { email, eventId } } }))
      : skipToken,
    gcTime: 0,
  });
  const admission = useMutation({
    mutationFn: onAdmit,
    // The dialog stays open for the rest of the party. Any other verdict needs the large panel behind it.
    onSuccess: async ({ kind }) => (kind === 'admit' ? lookup.refetch() : onClose()),
  });

  function findTickets(event: SyntheticEvent): void {
    event.preventDefault();
    if (typedEmail === email) void lookup.refetch();
    setEmail(typedEmail);
  }

  return (
    <Dialog
      open
      onClose={onClose}
      fullWidth
      sx={{ '& .MuiDialog-container': { alignItems: 'flex-start' } }}
    >
      <DialogTitle>Look up by email</DialogTitle>
      <DialogContent sx={{ display: 'grid', gap: 2 }}>
        <Stack
          component="form"
          direction="row"
          spacing={1.5}
          onSubmit={findTickets}
          sx={{ alignItems: 'flex-end' }}
        >
          <TextField
            label="Visitor’s email"
            type="email"
            margin="none"
            autoComplete="off"
            value={typedEmail}
            onChange={({ target }) => setTypedEmail(target.value)}
            slotProps={{ htmlInput: { required: true, autoFocus: true } }}
          />
          <Button
            type="submit"
            variant="contained"
            loading={lookup.isFetching}
            sx={{ minWidth: 100, height: 48 }}
          >
            Find
          </Button>
        </Stack>
        {lookup.error && <Alert severity="warning">{lookup.error.message}</Alert>}
        {lookup.data?.items.length === 0 && (
          <Typography color="textSecondary">
            This address holds no ticket for this event. Check the spelling, or try the buyer’s
            address.
          </Typography>
        )}
        {lookup.data && lookup.data.items.length > 0 && (
          <div>
            <Typography variant="h3">{lookup.data.holderName ?? email}</Typography>
            <Typography color="textSecondary" sx={{ mb: 1.5 }}>
              Check an ID before you admit.
            </Typography>
            {lookup.data.items.map((ticket) => (
              <TicketRow
                key={ticket.id}
                ticket={ticket}
                action={
                  ticket.state === 'active' && (
                    <Button
                      variant="contained"
                      color="success"
                      disabled={admission.isPending}
                      onClick={() => admission.mutate(ticket.id)}
                    >
                      Admit
                    </Button>
                  )
                }
              />
            ))}
          </div>
        )}
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Done</Button>
      </DialogActions>
    </Dialog>
  );
}
