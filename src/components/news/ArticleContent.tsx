import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Divider, RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { formatByline, formatReadingTime } from '@/domain/news';
import { joinFacts } from '@/domain/text';
import { useNow } from '@/hooks/useNow';
import type { Article } from '@/types/news';
import { MarkdownBody } from './MarkdownBody';
import { NewsSection } from './NewsSection';

const HORSE_PHOTO_STYLE = { width: 56, height: 40, borderRadius: 8 };

/** Everything under the cover or the video. */
export function ArticleContent({ article }: { article: Article }): ReactElement {
  const router = useRouter();
  const { id, type, title, summary, body, horses } = article;
  const byline = formatByline(article, useNow());
  const isVideo = type === 'video';

  return (
    <>
      <View className="mb-2 gap-2">
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {summary ? (
          <AppText variant="reading" color="secondary">
            {summary}
          </AppText>
        ) : null}
        <AppText variant="label" color="tertiary">
          {joinFacts(byline, !isVideo && formatReadingTime(body))}
        </AppText>
      </View>
      {body ? (
        <View className="mb-2 gap-4">
          <Divider />
          <MarkdownBody source={body} />
        </View>
      ) : null}
      {horses.length > 0 && (
        <>
          <SectionHeading title="In this story" />
          <RowGroup>
            {horses.map((horse) => (
              <ListRow
                key={horse.id}
                title={horse.name}
                leading={<RemoteImage path={horse.photoUrl} style={HORSE_PHOTO_STYLE} />}
                onPress={() => router.push(`/horses/${horse.id}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <NewsSection
        title={isVideo ? 'More videos' : 'More stories'}
        maxCount={3}
        filter={{ tag: article.tags[0] }}
        excludedArticleId={id}
      />
    </>
  );
}
