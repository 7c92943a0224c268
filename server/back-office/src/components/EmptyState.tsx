import { Box, Stack, Typography } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { colors } from '../theme/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The one action that resolves the state. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack spacing={1.5} sx={{ alignItems: 'center', textAlign: 'center', px: 3, py: 6 }}>
      <Box
        sx={{
          display: 'flex',
          p: 3,
          borderRadius: '50%',
          bgcolor: colors.tint,
          color: 'primary.main',
        }}
      >
        <Icon size={36} />
      </Box>
      <Typography variant="h2">{title}</Typography>
      {message && <Typography color="textSecondary">{message}</Typography>}
      {children}
    </Stack>
  );
}
