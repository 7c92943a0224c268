import { Alert, AlertTitle, Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../api/types';
import { PreviewRaceCard } from './PreviewRaceCard';

interface RaceCardPreviewProps {
  preview: Schemas['RaceCardPreview'];
  isImporting: boolean;
  onImport: () => void;
}

function formatLocation({ row, column }: Schemas['RaceCardProblem']): string {
  if (!row) return '';
  return column ? `Row ${row}, ${column}: ` : `Row ${row}: `;
}

export function RaceCardPreview({
  preview,
  isImporting,
  onImport,
}: RaceCardPreviewProps): ReactElement {
  const { races, problems, ignoredColumns } = preview;
  if (problems.length > 0) {
    return (
      <Alert severity="error">
        <AlertTitle>Fix the file and choose it again</AlertTitle>
        {problems.map((problem, index) => (
          <Typography key={index} sx={{ mt: 0.5 }}>
            <strong>{formatLocation(problem)}</strong>
            {problem.message}
          </Typography>
        ))}
      </Alert>
    );
  }

  const changeCount = races.filter(
    ({ action }) => action === 'create' || action === 'update',
  ).length;
  const deletedNames = races
    .flatMap(({ entries }) => entries.filter(({ action }) => action === 'delete'))
    .map(({ horseName }) => horseName);
  return (
    <>
      <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between' }}>
        <Typography variant="h2">
          {changeCount > 0 ? 'Preview' : 'The file changes nothing'}
        </Typography>
        {changeCount > 0 && (
          <Button variant="contained" loading={isImporting} onClick={onImport}>
            Import {changeCount} {changeCount === 1 ? 'race' : 'races'}
          </Button>
        )}
      </Stack>
      {deletedNames.length > 0 && (
        <Alert severity="warning">
          No longer in the file, and will be removed: {deletedNames.join(', ')}
        </Alert>
      )}
      {ignoredColumns.length > 0 && (
        <Alert severity="info">Columns not used: {ignoredColumns.join(', ')}</Alert>
      )}
      {races.map((race) => (
        <PreviewRaceCard key={`${race.date} ${race.number}`} race={race} />
      ))}
    </>
  );
}
