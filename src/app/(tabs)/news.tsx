import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ArticleCard } from '@/components/news/ArticleCard';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import { NEWS_TAGS, TAG_LABELS } from '@/domain/news';
import { useNewsQuery } from '@/hooks/news/useNewsQueries';
import type { NewsTag } from '@/types/news';

export default function NewsScreen(): ReactElement {
  const [selectedTag, setSelectedTag] = useState<NewsTag>();
  const newsQuery = useNewsQuery({ tag: selectedTag });
  const clearTag = (): void => setSelectedTag(undefined);

  const tagChips = (
    <ChipRow>
      <Chip label="All" isSelected={!selectedTag} onPress={clearTag} />
      {NEWS_TAGS.map((tag) => (
        <Chip
          key={tag}
          label={TAG_LABELS[tag]}
          isSelected={tag === selectedTag}
          onPress={() => setSelectedTag(tag)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen title="News" isTab isScrollable={false} toolbar={tagChips}>
      <PagedList
        key={selectedTag}
        query={newsQuery}
        renderItem={(article, index) => (
          <ArticleCard article={article} isFeatured={index === 0 || selectedTag === 'videos'} />
        )}
        skeleton={
          <View className="gap-2.5">
            <CardListSkeleton count={1} picture="top" />
            <CardListSkeleton count={3} picture="left" />
          </View>
        }
        empty={
          <EmptyState
            illustration={selectedTag === 'videos' ? 'clapperBoard' : 'newspaper'}
            title={selectedTag ? `Nothing in ${TAG_LABELS[selectedTag]} yet` : 'No news yet'}
            message="Stories from the barns and the track appear here all year."
            action={
              selectedTag
                ? { label: 'Show all news', onPress: clearTag }
                : { label: 'Check again', onPress: newsQuery.refetch }
            }
          />
        }
      />
    </Screen>
  );
}
