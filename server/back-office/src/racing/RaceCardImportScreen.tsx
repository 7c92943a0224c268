import { Alert, Button, Card, LinearProgress, Stack, TextField, Typography } from '@mui/material';
import { FileUp } from 'lucide-react';
import { type ChangeEvent, type ReactElement, useRef, useState } from 'react';
import { Title, useRedirect } from 'react-admin';
import { v4 as createUuid } from 'uuid';
import { RaceCardPreview } from './RaceCardPreview';
import {
  type ChosenFile,
  MAX_FILE_KILOBYTES,
  useRaceCardCommit,
  useRaceCardPreview,
} from './useRaceCardImport';

export function RaceCardImportScreen(): ReactElement {
  const fileInputRef = useRef<HTMLInputElement>(null);
  const [chosenFile, setChosenFile] = useState<ChosenFile>();
  const [date, setDate] = useState('');
  const { data: card, error, isFetching } = useRaceCardPreview(chosenFile, date);
  const commit = useRaceCardCommit();
  const redirect = useRedirect();

  function chooseFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) setChosenFile({ id: createUuid(), file });
    // Otherwise choosing the same file again, once corrected, fires no change event.
    target.value = '';
  }

  function importCard(): void {
    if (!card) return;
    const filter = JSON.stringify({ date: card.preview.races[0]?.date });
    commit.mutate(card.request, { onSuccess: () => redirect(`/races?filter=${filter}`) });
  }

  return (
    <Stack spacing={2} sx={{ maxWidth: 1000, py: 2 }}>
      <Title title="Import race card" />
      <Card sx={{ p: 2.5 }}>
        <Typography color="textSecondary" sx={{ mb: 2 }}>
          Choose a CSV file of up to {MAX_FILE_KILOBYTES} KB with one entry a row. It needs the
          columns Race, Post time, Program number and Horse. Nothing changes until you confirm the
          preview.
        </Typography>
        <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 2 }}>
          <input
            ref={fileInputRef}
            type="file"
            accept=".csv,.tsv,.txt"
            hidden
            onChange={chooseFile}
          />
          <Button
            variant={chosenFile ? 'outlined' : 'contained'}
            startIcon={<FileUp size={18} />}
            onClick={() => fileInputRef.current?.click()}
          >
            {chosenFile ? 'Choose again' : 'Choose file'}
          </Button>
          <Typography variant="subtitle1" component="span" sx={{ flexGrow: 1 }}>
            {chosenFile?.file.name}
          </Typography>
          <TextField
            type="date"
            label="Card date, if not in the file"
            value={date}
            onChange={({ target }) => setDate(target.value)}
            slotProps={{ inputLabel: { shrink: true } }}
            sx={{ width: 240 }}
          />
        </Stack>
      </Card>
      {isFetching && <LinearProgress aria-label="Reading the file" />}
      {error && <Alert severity="error">{error.message}</Alert>}
      {card && (
        <RaceCardPreview
          preview={card.preview}
          isImporting={commit.isPending}
          onImport={importCard}
        />
      )}
    </Stack>
  );
}
