import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorKind, getErrorMessage, isNotFoundError } from '@/services/apiError';
import { EmptyState } from './EmptyState';
import { NotFoundState } from './NotFoundState';
import { Notice } from './Notice';

const APPEARANCE_BY_KIND = {
  unreachable: { illustration: 'satelliteAntenna', title: 'You’re offline' },
  timeout: { illustration: 'hourglass', title: 'No answer yet' },
  refused: { illustration: 'magnifyingGlass', title: 'We couldn’t open that' },
  failed: { illustration: 'warning', title: 'That didn’t load' },
} as const;

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** For one failed section of a screen. */
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const message = getErrorMessage(error);
  const action = { label: 'Retry', onPress: onRetry };
  const isNotFound = isNotFoundError(error);
  useAnnouncement(isCompact || isNotFound ? undefined : message);
  if (isCompact) return <Notice tone="warning" message={message} action={action} />;
  if (isNotFound) return <NotFoundState />;
  return (
    <EmptyState {...APPEARANCE_BY_KIND[getErrorKind(error)]} message={message} action={action} />
  );
}
