import { Newspaper } from 'lucide-react';
import type { Section } from '../layout/section';
import { ArticleCreate, ArticleEdit } from './ArticleForm';
import { ArticleList } from './ArticleList';

export const articlesSection: Section = {
  label: 'News',
  roles: ['editor'],
  menu: { group: 'Content', icon: Newspaper, description: 'Articles and videos, now or scheduled' },
  resource: {
    name: 'articles',
    list: ArticleList,
    create: ArticleCreate,
    edit: ArticleEdit,
    recordRepresentation: 'title',
  },
};
