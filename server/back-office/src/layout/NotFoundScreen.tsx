import { Button } from '@mui/material';
import { Compass } from 'lucide-react';
import type { ReactElement } from 'react';
import { Title } from 'react-admin';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';

export function NotFoundScreen(): ReactElement {
  return (
    <EmptyState
      icon={Compass}
      title="Nothing here"
      message="This page does not exist, or your role does not include it."
    >
      <Title title={<span>Page not found</span>} />
      <Button variant="contained" component={Link} to="/">
        Go to the start
      </Button>
    </EmptyState>
  );
}
