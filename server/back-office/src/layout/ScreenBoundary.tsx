import { Button } from '@mui/material';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import { type ReactElement, type ReactNode, Suspense } from 'react';
import { Loading } from 'react-admin';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useLocation } from 'react-router';
import { EmptyState } from '../components/EmptyState';

/** The loading and failed states of whatever uses a suspending query. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  const { pathname } = useLocation();
  return (
    <ErrorBoundary FallbackComponent={ScreenError} onReset={reset} resetKeys={[pathname]}>
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

function ScreenError({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      title="This screen did not load"
      message={error instanceof Error ? error.message : undefined}
    >
      <Button variant="contained" onClick={() => resetErrorBoundary()}>
        Try again
      </Button>
    </EmptyState>
  );
}
