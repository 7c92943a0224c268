import { Injectable } from '@nestjs/common';
import type { StaffList } from '../common/staff-list.js';
import { formatVenueTime } from '../common/venue-time.js';
import { Clock } from '../config/clock.js';
import { Database, getOnlyRow } from '../database/database.js';
import { InvalidRequestProblem, NotFoundProblem } from '../http/problem.js';
import { MediaService } from '../media/media.service.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { NewsRepository } from './news.repository.js';
import type { NewArticle } from './news.table.js';
import type { ArticleChanges, StaffArticle, StaffArticleQuery } from './staff-articles.dto.js';
import { type ArticleRecord, StaffArticlesRepository } from './staff-articles.repository.js';

@Injectable()
export class StaffArticlesService {
  constructor(
    private readonly database: Database,
    private readonly repository: StaffArticlesRepository,
    private readonly news: NewsRepository,
    private readonly media: MediaService,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async listArticles(query: StaffArticleQuery): Promise<StaffList<StaffArticle>> {
    const list = await this.repository.findArticles(this.database, query, this.clock.getTime());
    return { ...list, items: await this.toResponses(list.items) };
  }

  async getArticle(articleId: string): Promise<StaffArticle> {
    const now = this.clock.getTime();
    const article = await this.repository.findArticle(this.database, articleId, now);
    if (!article) throw new NotFoundProblem('Article');
    return getOnlyRow(await this.toResponses([article]));
  }

  async createArticle(idempotencyKey: string, changes: ArticleChanges): Promise<StaffArticle> {
    await this.assertReferences(changes);
    const articleId = await this.database.transaction(async (transaction) => {
      const values = { ...toArticleValues(changes), idempotencyKey };
      const insertedId = await this.repository.insertArticle(transaction, values);
      if (!insertedId) return this.repository.getIdByIdempotencyKey(transaction, idempotencyKey);
      await this.repository.replaceHorses(transaction, insertedId, changes.horseIds);
      return insertedId;
    });
    return this.getArticle(articleId);
  }

  async updateArticle(articleId: string, changes: ArticleChanges): Promise<StaffArticle> {
    await this.assertReferences(changes);
    await this.database.transaction(async (transaction) => {
      const values = toArticleValues(changes);
      const isUpdated = await this.repository.updateArticle(transaction, articleId, values);
      if (!isUpdated) throw new NotFoundProblem('Article');
      await this.repository.replaceHorses(transaction, articleId, changes.horseIds);
    });
    return this.getArticle(articleId);
  }

  deleteArticle(articleId: string): Promise<void> {
    return this.repository.deleteArticle(this.database, articleId);
  }

  private async assertReferences({ imageId, videoId, horseIds }: ArticleChanges): Promise<void> {
    await this.media.assertMediaKind('imageId', imageId, 'image');
    await this.media.assertMediaKind('videoId', videoId, 'video');
    if ((await this.repository.countHorses(this.database, horseIds)) !== horseIds.length) {
      throw new InvalidRequestProblem('horseIds: must be distinct ids of existing horses');
    }
  }

  private async toResponses(articles: ArticleRecord[]): Promise<StaffArticle[]> {
    const { timeZone } = await this.venueSettings.getSettings();
    const articleIds = articles.map(({ id }) => id);
    const horses = await this.news.findLinkedHorses(this.database, articleIds);
    return articles.map((article) => ({
      ...article,
      horseIds: horses.filter(({ articleId }) => articleId === article.id).map(({ id }) => id),
      publishedAt: article.publishedAt && formatVenueTime(article.publishedAt, timeZone),
    }));
  }
}

function toArticleValues(changes: ArticleChanges): NewArticle {
  const { title, summary, body, topics, imageId, videoId, publishedAt } = changes;
  return {
    title,
    summary,
    body,
    topics: [...new Set(topics)],
    imageId,
    videoId,
    publishedAt: publishedAt ? new Date(publishedAt) : null,
  };
}
