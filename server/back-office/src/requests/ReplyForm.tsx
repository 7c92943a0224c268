import { Button, Chip, Stack, TextField } from '@mui/material';
import type { ReactElement, SyntheticEvent } from 'react';
import { api } from '../api/api';
import { sendIdempotently } from '../api/idempotency';
import { useAction } from '../hooks/useAction';

const MAX_REPLY_LENGTH = 500;
const QUICK_REPLIES = [
  'Someone is on the way.',
  'We are looking into it.',
  'This is fixed. Thank you.',
];

interface ReplyFormProps {
  requestId: string;
  draft: string;
  onDraftChange: (text: string) => void;
}

export function ReplyForm({ requestId, draft, onDraftChange }: ReplyFormProps): ReactElement {
  const reply = useAction(async (text: string) => {
    await sendIdempotently(['requestReply', requestId, text], (header) =>
      api.POST('/staff/requests/{id}/reply', {
        params: { path: { id: requestId }, header },
        body: { text },
      }),
    );
    onDraftChange('');
  }, 'Reply sent');
  const length = Array.from(draft.trim()).length;
  const isTooLong = length > MAX_REPLY_LENGTH;

  function submitReply(event: SyntheticEvent): void {
    event.preventDefault();
    reply.mutate(draft);
  }

  return (
    <Stack
      component="form"
      onSubmit={submitReply}
      sx={{ gap: 1, px: 2.5, py: 2, borderTop: 1, borderColor: 'divider' }}
    >
      {length === 0 && (
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
          {QUICK_REPLIES.map((text) => (
            <Chip
              key={text}
              label={text}
              variant="outlined"
              onClick={() => onDraftChange(text)}
              sx={{ height: 44, borderRadius: '22px' }}
            />
          ))}
        </Stack>
      )}
      <TextField
        label="Reply to the visitor"
        multiline
        maxRows={4}
        value={draft}
        onChange={({ target }) => onDraftChange(target.value)}
        error={isTooLong}
        helperText={isTooLong && `Use at most ${MAX_REPLY_LENGTH} characters. This has ${length}.`}
        slotProps={{
          input: {
            readOnly: reply.isPending,
            sx: { gap: 1, py: 0.5, pr: 0.5 },
            endAdornment: (
              <Button
                type="submit"
                variant="contained"
                disabled={length === 0 || isTooLong}
                loading={reply.isPending}
                sx={{ flexShrink: 0 }}
              >
                Send reply
              </Button>
            ),
          },
        }}
      />
    </Stack>
  );
}
