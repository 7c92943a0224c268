import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { tones } from '../theme/tokens';
import { CATEGORIES, type StaffRequest } from './requestLabels';

export function CategoryIcon({ category }: Pick<StaffRequest, 'category'>): ReactElement {
  const Icon = CATEGORIES[category].icon;
  const { text, tint } = tones[category === 'safety' ? 'danger' : 'brand'];
  return (
    <Box sx={{ display: 'flex', p: 1.25, borderRadius: '12px', bgcolor: tint, color: text }}>
      <Icon size={22} />
    </Box>
  );
}
