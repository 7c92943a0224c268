import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, ilike, inArray, type SQL, sql } from 'drizzle-orm';
import { createSearchPattern, getPageOffset, type StaffList } from '../common/staff-list.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { horses } from '../racing/horses.table.js';
import { type Article, articleHorses, articles, type NewArticle } from './news.table.js';
import type { ArticleStatus, StaffArticleQuery } from './staff-articles.dto.js';

export interface ArticleRecord extends Article {
  status: ArticleStatus;
}

@Injectable()
export class StaffArticlesRepository {
  /** Drafts first, then by publication time, latest first. */
  async findArticles(
    transaction: Transaction,
    query: StaffArticleQuery,
    now: Date,
  ): Promise<StaffList<ArticleRecord>> {
    const filter = and(
      ilike(articles.title, createSearchPattern(query.search ?? '')),
      query.status && eq(getStatusExpression(now), query.status),
    );
    const items = await transaction
      .select({ ...getTableColumns(articles), status: getStatusExpression(now) })
      .from(articles)
      .where(filter)
      .orderBy(desc(articles.publishedAt), desc(articles.id))
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(articles, filter) };
  }

  async findArticle(
    transaction: Transaction,
    articleId: string,
    now: Date,
  ): Promise<ArticleRecord | undefined> {
    const [article] = await transaction
      .select({ ...getTableColumns(articles), status: getStatusExpression(now) })
      .from(articles)
      .where(eq(articles.id, articleId));
    return article;
  }

  /** Returns undefined when an article with this idempotency key exists. */
  async insertArticle(transaction: Transaction, values: NewArticle): Promise<string | undefined> {
    const [article] = await transaction
      .insert(articles)
      .values(values)
      .onConflictDoNothing()
      .returning({ id: articles.id });
    return article?.id;
  }

  async getIdByIdempotencyKey(transaction: Transaction, idempotencyKey: string): Promise<string> {
    const rows = await transaction
      .select({ id: articles.id })
      .from(articles)
      .where(eq(articles.idempotencyKey, idempotencyKey));
    return getOnlyRow(rows).id;
  }

  /** Returns false for an unknown articleId. */
  async updateArticle(
    transaction: Transaction,
    articleId: string,
    values: NewArticle,
  ): Promise<boolean> {
    const { rowCount } = await transaction
      .update(articles)
      .set(values)
      .where(eq(articles.id, articleId));
    return rowCount === 1;
  }

  async deleteArticle(transaction: Transaction, articleId: string): Promise<void> {
    await transaction.delete(articles).where(eq(articles.id, articleId));
  }

  countHorses(transaction: Transaction, horseIds: string[]): Promise<number> {
    return transaction.$count(horses, inArray(horses.id, horseIds));
  }

  async replaceHorses(
    transaction: Transaction,
    articleId: string,
    horseIds: string[],
  ): Promise<void> {
    await transaction.delete(articleHorses).where(eq(articleHorses.articleId, articleId));
    if (horseIds.length === 0) return;
    await transaction
      .insert(articleHorses)
      .values(horseIds.map((horseId) => ({ articleId, horseId })));
  }
}

function getStatusExpression(now: Date): SQL<ArticleStatus> {
  return sql<ArticleStatus>`case
    when ${articles.publishedAt} is null then 'draft'
    when ${articles.publishedAt} > ${now} then 'scheduled'
    else 'published'
  end`;
}
