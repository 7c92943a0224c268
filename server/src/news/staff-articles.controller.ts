import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type ArticleChanges,
  articleChangesSchema,
  type StaffArticle,
  staffArticleListSchema,
  type StaffArticleQuery,
  staffArticleQuerySchema,
  staffArticleSchema,
} from './staff-articles.dto.js';
import { StaffArticlesService } from './staff-articles.service.js';

@Controller('staff/articles')
export class StaffArticlesController {
  constructor(private readonly articles: StaffArticlesService) {}

  @Get()
  @Access('editor')
  @RespondsWith(staffArticleListSchema)
  listArticles(
    @Query({ schema: staffArticleQuerySchema }) query: StaffArticleQuery,
  ): Promise<StaffList<StaffArticle>> {
    return this.articles.listArticles(query);
  }

  @Get(':id')
  @Access('editor')
  @RespondsWith(staffArticleSchema)
  getArticle(@Param('id', { schema: idSchema }) articleId: string): Promise<StaffArticle> {
    return this.articles.getArticle(articleId);
  }

  @Post()
  @Access('editor')
  @RespondsWith(staffArticleSchema, 201)
  createArticle(
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: articleChangesSchema }) body: ArticleChanges,
  ): Promise<StaffArticle> {
    return this.articles.createArticle(idempotencyKey, body);
  }

  @Put(':id')
  @Access('editor')
  @RespondsWith(staffArticleSchema)
  updateArticle(
    @Param('id', { schema: idSchema }) articleId: string,
    @Body({ schema: articleChangesSchema }) body: ArticleChanges,
  ): Promise<StaffArticle> {
    return this.articles.updateArticle(articleId, body);
  }

  @Delete(':id')
  @Access('editor')
  @HttpCode(204)
  deleteArticle(@Param('id', { schema: idSchema }) articleId: string): Promise<void> {
    return this.articles.deleteArticle(articleId);
  }
}
