import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import { NewsService } from './news.service.js';
import { renderStoryPage } from './story-page.js';

@Controller('stories')
export class StoryPageController {
  constructor(private readonly news: NewsService) {}

  @Get(':id')
  @Access('public')
  @ApiProduces('text/html')
  async getStoryPage(
    @Param('id', { schema: idSchema }) articleId: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    const article = await this.news.getArticle(articleId);
    reply.type('text/html; charset=utf-8');
    return renderStoryPage(article);
  }
}
