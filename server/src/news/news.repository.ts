import { Injectable } from '@nestjs/common';
import {
  and,
  arrayContains,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  lte,
  type SQL,
  sql,
} from 'drizzle-orm';
import { isAfterCursor } from '../common/cursor.js';
import type { Transaction } from '../database/database.js';
import { type Horse, horses } from '../racing/horses.table.js';
import type { NewsQuery } from './news.dto.js';
import { type Article, articleHorses, articles } from './news.table.js';

export interface PublishedArticle extends Article {
  publishedAt: Date;
}

export interface LinkedHorse extends Pick<Horse, 'id' | 'name' | 'photoId'> {
  articleId: string;
}

const publishedColumns = {
  ...getTableColumns(articles),
  publishedAt: sql`${articles.publishedAt}`.mapWith(articles.publishedAt),
};

@Injectable()
export class NewsRepository {
  /** Newest first, limit + 1 rows. */
  findPublishedArticles(
    transaction: Transaction,
    { tag, horseId, cursor, limit }: NewsQuery,
    now: Date,
  ): Promise<PublishedArticle[]> {
    return transaction
      .select(publishedColumns)
      .from(articles)
      .where(
        and(
          lte(articles.publishedAt, now),
          isAfterCursor(articles.publishedAt, articles.id, cursor),
          tag && hasTag(tag),
          horseId ? mentionsHorse(transaction, horseId) : undefined,
        ),
      )
      .orderBy(desc(articles.publishedAt), desc(articles.id))
      .limit(limit + 1);
  }

  async findPublishedArticle(
    transaction: Transaction,
    articleId: string,
    now: Date,
  ): Promise<PublishedArticle | undefined> {
    const [article] = await transaction
      .select(publishedColumns)
      .from(articles)
      .where(and(eq(articles.id, articleId), lte(articles.publishedAt, now)));
    return article;
  }

  findLinkedHorses(transaction: Transaction, articleIds: string[]): Promise<LinkedHorse[]> {
    return transaction
      .select({
        articleId: articleHorses.articleId,
        id: horses.id,
        name: horses.name,
        photoId: horses.photoId,
      })
      .from(articleHorses)
      .innerJoin(horses, eq(horses.id, articleHorses.horseId))
      .where(inArray(articleHorses.articleId, articleIds))
      .orderBy(asc(horses.name));
  }
}

function hasTag(tag: NonNullable<NewsQuery['tag']>): SQL {
  return tag === 'videos' ? isNotNull(articles.videoId) : arrayContains(articles.topics, [tag]);
}

function mentionsHorse(transaction: Transaction, horseId: string): SQL {
  const articleIds = transaction
    .select({ id: articleHorses.articleId })
    .from(articleHorses)
    .where(eq(articleHorses.horseId, horseId));
  return inArray(articles.id, articleIds);
}
