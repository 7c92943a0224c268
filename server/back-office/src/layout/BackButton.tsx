import { IconButton } from '@mui/material';
import { ChevronLeft } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLocation, useMatch, useNavigate } from 'react-router';

/** Shown on a page below a section, such as a record's form. */
export function BackButton(): ReactElement | null {
  const isSubpage = useMatch('/:resource/:page/*') !== null;
  const hasHistory = useLocation().key !== 'default';
  const navigate = useNavigate();
  if (!isSubpage || !hasHistory) return null;
  return (
    <IconButton
      aria-label="Back"
      onClick={() => void navigate(-1)}
      sx={{ width: 44, height: 44, bgcolor: 'divider', color: 'text.primary' }}
    >
      <ChevronLeft size={20} />
    </IconButton>
  );
}
