import { Box, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { StatusChip } from '../components/StatusChip';
import { formatDateTime } from '../format/venueTime';
import { type Article, STATUS_CHIPS, TOPIC_LABELS } from './articleLabels';

const STATUS_CHOICES = Object.entries(STATUS_CHIPS).map(([id, { label }]) => ({ id, name: label }));

const thumbnailStyle = { width: 80, height: 45, objectFit: 'cover', borderRadius: '8px' };

export function ArticleList(): ReactElement {
  return (
    <ResourceList
      searchPlaceholder="Search by title"
      createLabel="Add article or video"
      filters={[
        <SelectInput
          key="status"
          source="status"
          choices={STATUS_CHOICES}
          emptyText="All"
          alwaysOn
        />,
      ]}
    >
      <RecordTable emptyTitle="No articles or videos found">
        <Column<Article> label="Title" render={(article) => <ArticleCell article={article} />} />
        <Column<Article>
          label="Status"
          render={({ status }) => <StatusChip {...STATUS_CHIPS[status]} />}
        />
        <Column<Article>
          label="Visible from"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ publishedAt }) => publishedAt && formatDateTime(publishedAt)}
        />
      </RecordTable>
    </ResourceList>
  );
}

function ArticleCell({ article }: { article: Article }): ReactElement {
  const topicLabels = article.topics.map((topic) => TOPIC_LABELS[topic]);
  const tagLabels = article.videoId ? ['Video', ...topicLabels] : topicLabels;
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      <Box component="img" src={`/media/${article.imageId}`} alt="" sx={thumbnailStyle} />
      <TitleCell title={article.title} detail={tagLabels.join(' · ')} />
    </Stack>
  );
}
