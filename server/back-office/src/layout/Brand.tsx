import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import iconUrl from '../../../../assets/images/icon.png';

export function Brand({ caption }: { caption: string }): ReactElement {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      <Box
        component="img"
        src={iconUrl}
        alt=""
        sx={{ width: 40, height: 40, borderRadius: '12px' }}
      />
      <div>
        <Typography variant="h3" component="p">
          Homestretch
        </Typography>
        <Typography variant="caption" component="p" color="textSecondary">
          {caption}
        </Typography>
      </div>
    </Stack>
  );
}
