import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import { type FormEvent, type ReactElement, useId } from 'react';
import { api } from '../api/api';
import type { Schemas } from '../api/types';
import { useAction } from '../hooks/useAction';
import { formatEntryName } from './raceLabels';

interface ResultsDialogProps {
  race: Schemas['Race'];
  onClose: () => void;
}

export function ResultsDialog({ race, onClose }: ResultsDialogProps): ReactElement {
  const formId = useId();
  const runners = race.entries.filter(({ scratched }) => !scratched);
  const recordResults = useAction(
    (body: Schemas['ResultsRequest']) =>
      api.POST('/staff/races/{id}/record-results', { params: { path: { id: race.id } }, body }),
    'The result is official',
  );

  function submitResults(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const finishers = [...new FormData(event.currentTarget)]
      .filter(([, position]) => position !== '')
      .map(([entryId, position]) => ({ entryId, finishPosition: Number(position) }));
    recordResults.mutate({ finishers }, { onSuccess: onClose });
  }

  return (
    <Dialog open fullWidth maxWidth="xs">
      <DialogTitle>Result of race {race.number}</DialogTitle>
      <DialogContent>
        <Typography color="textSecondary" sx={{ mb: 2 }}>
          Number the finishers from 1, as far down as you know. Horses in a dead heat share a
          number.
        </Typography>
        <Stack component="form" id={formId} spacing={1} onSubmit={submitResults}>
          {runners.map((entry) => (
            <Stack
              key={entry.id}
              component="label"
              direction="row"
              sx={{ alignItems: 'center', justifyContent: 'space-between' }}
            >
              <Typography variant="subtitle1" component="span">
                {formatEntryName(entry)}
              </Typography>
              <TextField
                name={entry.id}
                type="number"
                size="small"
                margin="none"
                defaultValue={entry.finishPosition ?? ''}
                slotProps={{ htmlInput: { min: 1, max: runners.length } }}
                sx={{ width: 88, flexShrink: 0 }}
              />
            </Stack>
          ))}
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Close</Button>
        <Button type="submit" form={formId} variant="contained" loading={recordResults.isPending}>
          Make official
        </Button>
      </DialogActions>
    </Dialog>
  );
}
