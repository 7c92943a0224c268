import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { CardListSkeleton } from '@/components/ui/Skeleton';
import type { TextLinkProps } from '@/components/ui/TextLink';
import { useNewsQuery } from '@/hooks/news/useNewsQueries';
import type { NewsFilter } from '@/types/news';
import { ArticleCard } from './ArticleCard';

interface NewsSectionProps {
  title: string;
  maxCount: number;
  filter?: NewsFilter;
  excludedArticleId?: string;
  action?: TextLinkProps;
}

/** A heading over the newest matching articles. Renders nothing when there are none. */
export function NewsSection({
  title,
  maxCount,
  filter,
  excludedArticleId,
  action,
}: NewsSectionProps): ReactNode {
  const newsQuery = useNewsQuery(filter);
  const articles = newsQuery.data?.filter(({ id }) => id !== excludedArticleId).slice(0, maxCount);
  if (articles?.length === 0) return null;

  return (
    <>
      <SectionHeading title={title} action={action} />
      <QueryBoundary
        isSection
        query={newsQuery}
        skeleton={<CardListSkeleton count={3} picture="left" />}
      >
        {() => articles?.map((article) => <ArticleCard key={article.id} article={article} />)}
      </QueryBoundary>
    </>
  );
}
