import { Chip } from '@mui/material';
import type { ReactElement } from 'react';
import { type Tone, tones } from '../theme/tokens';

export function StatusChip({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { text, tint } = tones[tone];
  return <Chip size="small" label={label} sx={{ color: text, bgcolor: tint }} />;
}
