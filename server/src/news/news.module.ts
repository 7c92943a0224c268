import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { NewsController } from './news.controller.js';
import { NewsRepository } from './news.repository.js';
import { NewsService } from './news.service.js';
import { StaffArticlesController } from './staff-articles.controller.js';
import { StaffArticlesRepository } from './staff-articles.repository.js';
import { StaffArticlesService } from './staff-articles.service.js';
import { StoryPageController } from './story-page.controller.js';

@Module({
  imports: [MediaModule],
  controllers: [NewsController, StaffArticlesController, StoryPageController],
  providers: [NewsRepository, NewsService, StaffArticlesRepository, StaffArticlesService],
})
export class NewsModule {}
