import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import type { Page } from '../common/cursor.js';
import { idSchema } from '../common/schemas.js';
import { CachedResponse } from '../http/cached-response.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  articlePageSchema,
  type ArticleResponse,
  articleSchema,
  type NewsQuery,
  newsQuerySchema,
} from './news.dto.js';
import { NewsService } from './news.service.js';

@Controller('news')
export class NewsController {
  constructor(private readonly news: NewsService) {}

  @Get()
  @Access('public')
  @CachedResponse()
  @RespondsWith(articlePageSchema)
  listArticles(
    @Query({ schema: newsQuerySchema }) query: NewsQuery,
  ): Promise<Page<ArticleResponse>> {
    return this.news.listArticles(query);
  }

  @Get(':id')
  @Access('public')
  @CachedResponse()
  @RespondsWith(articleSchema)
  getArticle(@Param('id', { schema: idSchema }) articleId: string): Promise<ArticleResponse> {
    return this.news.getArticle(articleId);
  }
}
