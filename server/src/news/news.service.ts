import { Injectable } from '@nestjs/common';
import { createPage, type Page } from '../common/cursor.js';
import { Clock } from '../config/clock.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { Database, getOnlyRow } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { ArticleResponse, NewsQuery } from './news.dto.js';
import { toArticleResponse } from './news.mapper.js';
import { NewsRepository, type PublishedArticle } from './news.repository.js';

@Injectable()
export class NewsService {
  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly database: Database,
    private readonly repository: NewsRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async listArticles(query: NewsQuery): Promise<Page<ArticleResponse>> {
    const now = this.clock.getTime();
    const rows = await this.repository.findPublishedArticles(this.database, query, now);
    const page = createPage(rows, query.limit, ({ publishedAt, id }) => ({
      time: publishedAt,
      id,
    }));
    return { ...page, items: await this.toResponses(page.items) };
  }

  async getArticle(articleId: string): Promise<ArticleResponse> {
    const now = this.clock.getTime();
    const article = await this.repository.findPublishedArticle(this.database, articleId, now);
    if (!article) throw new NotFoundProblem('Article');
    return getOnlyRow(await this.toResponses([article]));
  }

  private async toResponses(articles: PublishedArticle[]): Promise<ArticleResponse[]> {
    const { timeZone } = await this.venueSettings.getSettings();
    const articleIds = articles.map(({ id }) => id);
    const horses = await this.repository.findLinkedHorses(this.database, articleIds);
    return articles.map((article) => {
      const linkedHorses = horses.filter(({ articleId }) => articleId === article.id);
      return toArticleResponse(article, linkedHorses, timeZone, this.environment.PUBLIC_URL);
    });
  }
}
