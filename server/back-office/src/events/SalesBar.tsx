import { Box, LinearProgress, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { formatCount } from '../format/count';
import { colors } from '../theme/tokens';

export function SalesBar({
  soldCount,
  capacity,
}: {
  soldCount: number;
  capacity: number;
}): ReactElement {
  return (
    <Box sx={{ minWidth: 120 }}>
      <Typography variant="body2">
        <strong>{formatCount(soldCount)}</strong> of {formatCount(capacity)}
      </Typography>
      <LinearProgress
        aria-hidden
        variant="determinate"
        value={capacity && (100 * soldCount) / capacity}
        sx={{ mt: 0.75, borderRadius: 1, bgcolor: colors.tintBorder }}
      />
    </Box>
  );
}
