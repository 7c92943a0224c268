import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { ErrorState } from './ErrorState';

interface NextPageButtonProps {
  label: string;
  query: Pick<
    UseInfiniteQueryResult,
    'error' | 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
  > & { fetchNextPage: () => unknown };
}

/** Pages a list that polls. PagedList skips its next page while a refetch is in flight. */
export function NextPageButton({ label, query }: NextPageButtonProps): ReactElement | null {
  const { error, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const loadNextPage = (): unknown => query.fetchNextPage();
  if (!hasNextPage) return null;
  if (isFetchNextPageError && !isFetchingNextPage) {
    return <ErrorState isCompact error={error} onRetry={loadNextPage} />;
  }
  return (
    <Button variant="text" label={label} isLoading={isFetchingNextPage} onPress={loadNextPage} />
  );
}
