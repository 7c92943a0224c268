import { Box, ButtonBase, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { StatusChip } from '../components/StatusChip';
import { formatTime } from '../format/venueTime';
import { colors } from '../theme/tokens';
import { CategoryIcon } from './CategoryIcon';
import { CATEGORIES, type StaffRequest, STATUSES } from './requestLabels';

interface RequestRowProps {
  request: StaffRequest;
  isSelected: boolean;
  onSelect: () => void;
}

export function RequestRow({ request, isSelected, onSelect }: RequestRowProps): ReactElement {
  const { category, status, description, locationText, createdAt } = request;
  return (
    <ButtonBase
      focusRipple
      aria-current={isSelected}
      onClick={onSelect}
      sx={{
        alignItems: 'flex-start',
        gap: 1.5,
        p: 2,
        textAlign: 'left',
        borderTop: 1,
        borderColor: 'divider',
        bgcolor: isSelected ? colors.tint : undefined,
      }}
    >
      <CategoryIcon category={category} />
      <Box sx={{ flex: 1, minWidth: 0, overflowWrap: 'anywhere' }}>
        <Stack direction="row" sx={{ justifyContent: 'space-between', alignItems: 'center' }}>
          <Typography
            variant="h3"
            component="span"
            color={category === 'safety' ? 'error' : undefined}
          >
            {CATEGORIES[category].label}
          </Typography>
          <StatusChip {...STATUSES[status]} />
        </Stack>
        <Typography noWrap sx={{ my: 0.25 }}>
          {description}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {[formatTime(createdAt), locationText].filter(Boolean).join(' · ')}
        </Typography>
      </Box>
    </ButtonBase>
  );
}
