import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatByline } from '@/domain/news';
import { useNow } from '@/hooks/useNow';
import type { Article } from '@/types/news';
import { ArticleCover } from './ArticleCover';

interface ArticleCardProps {
  article: Article;
  /** A full-width picture, with the summary. */
  isFeatured?: boolean;
}

export function ArticleCard({ article, isFeatured = false }: ArticleCardProps): ReactElement {
  const router = useRouter();
  const byline = formatByline(article, useNow());
  const openArticle = (): void => router.push(`/news/${article.id}`);

  if (isFeatured) {
    return (
      <Card isFeatured className="mb-1" onPress={openArticle}>
        <ArticleCover article={article} className="aspect-video w-full" playIconSize={22} />
        <View className="gap-1 p-4">
          <AppText variant="title">{article.title}</AppText>
          {article.summary ? <AppText color="secondary">{article.summary}</AppText> : null}
          <AppText variant="label" color="tertiary" className="mt-1">
            {byline}
          </AppText>
        </View>
      </Card>
    );
  }
  return (
    <Card className="flex-row items-center gap-3 p-2.5" onPress={openArticle}>
      <ArticleCover article={article} className="h-[68px] w-24 rounded-[10px]" playIconSize={12} />
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong">{article.title}</AppText>
        <AppText variant="caption" color="tertiary">
          {byline}
        </AppText>
      </View>
    </Card>
  );
}
