import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, GUTTER, SCROLL_BOTTOM_PADDING } from '@/constants/tokens';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { ErrorState } from './ErrorState';
import { FadeIn } from './FadeIn';
import { QueryPlaceholder } from './QueryBoundary';
import { StaleDataBanner } from './StaleDataBanner';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  skeleton: ReactNode;
  empty: ReactElement;
}

/** The content of a Screen with isScrollable off: every query state, paging and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  empty,
}: PagedListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query.data) return <QueryPlaceholder query={query} skeleton={skeleton} />;

  function refresh(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const { dataUpdatedAt, refetch, isRefetchError } = query;
  return (
    <>
      <StaleDataBanner query={{ dataUpdatedAt, refetch, isError: isRefetchError }} />
      <FadeIn style={{ flex: 1, marginHorizontal: -GUTTER }}>
        <FlashList
          data={query.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <View className="pb-2.5">{renderItem(item, index)}</View>
          )}
          ListEmptyComponent={empty}
          ListFooterComponent={<PageFooter query={query} onLoad={loadNextPage} />}
          onEndReached={loadNextPage}
          // The default keeps the old first item in view, which hides what a refresh has added.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: GUTTER,
            paddingBottom: SCROLL_BOTTOM_PADDING + bottom,
          }}
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              tintColor={colors.brand}
              colors={[colors.brand]}
            />
          }
        />
      </FadeIn>
    </>
  );
}

function PageFooter({
  query,
  onLoad,
}: {
  query: PagedQuery<unknown>;
  onLoad: () => void;
}): ReactNode {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.brand} style={{ margin: 12 }} />
    );
  }
  return (
    query.isFetchNextPageError && <ErrorState isCompact error={query.error} onRetry={onLoad} />
  );
}
