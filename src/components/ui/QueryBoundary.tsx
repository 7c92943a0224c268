import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from './ErrorState';
import { FadeIn } from './FadeIn';
import { StaleDataBanner } from './StaleDataBanner';

type QueryStatus = Pick<UseQueryResult, 'dataUpdatedAt' | 'error' | 'isError'> & {
  refetch: () => unknown;
};

interface QueryBoundaryProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
  /** For one section of a screen: a compact error, and no offline banner. */
  isSection?: boolean;
}

/** Owns the loading, slow, failed, not-found and offline states. Cached data wins over an error. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
  isSection = false,
}: QueryBoundaryProps<Data>): ReactElement {
  if (query.data === undefined) {
    return <QueryPlaceholder query={query} skeleton={skeleton} isSection={isSection} />;
  }
  return (
    <FadeIn style={{ flexGrow: isSection ? 0 : 1, gap: 10 }}>
      {!isSection && <StaleDataBanner query={query} />}
      {children(query.data)}
    </FadeIn>
  );
}

interface QueryPlaceholderProps {
  query: QueryStatus;
  skeleton: ReactNode;
  isSection?: boolean;
}

/** What QueryBoundary shows without data. For a screen whose header or actions need the data. */
export function QueryPlaceholder({
  query,
  skeleton,
  isSection,
}: QueryPlaceholderProps): ReactElement {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isSection} />;
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </View>
  );
}
