import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArticleContent } from '@/components/news/ArticleContent';
import { ArticleVideo } from '@/components/news/ArticleVideo';
import { ShareButton } from '@/components/news/ShareButton';
import { ArtworkScreen } from '@/components/ui/ArtworkScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useArticleQuery } from '@/hooks/news/useNewsQueries';
import { isNotFoundError } from '@/services/apiError';

export default function ArticleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const articleQuery = useArticleQuery(id);
  const article = articleQuery.data;

  // Checked before the cached copy, because staff can withdraw an article.
  if (isNotFoundError(articleQuery.error)) {
    return (
      <Screen title="News">
        <EmptyState
          illustration="newspaper"
          title="This story is no longer available"
          message="It may have been taken down."
          action={{ label: 'See the latest news', onPress: () => router.dismissTo('/news') }}
        />
      </Screen>
    );
  }
  if (!article) {
    return (
      <Screen title="News">
        <QueryPlaceholder
          query={articleQuery}
          skeleton={<CardListSkeleton count={1} picture="top" />}
        />
      </Screen>
    );
  }

  const shareButton = <ShareButton article={article} />;
  const content = (
    <>
      <StaleDataBanner query={articleQuery} />
      <ArticleContent article={article} />
    </>
  );
  if (article.type === 'video') {
    return (
      <Screen title="Video" headerRight={shareButton} toolbar={<ArticleVideo article={article} />}>
        <View className="gap-2.5 pt-3">{content}</View>
      </Screen>
    );
  }
  return (
    <ArtworkScreen title={article.title} imagePath={article.imageUrl} headerRight={shareButton}>
      {content}
    </ArtworkScreen>
  );
}
