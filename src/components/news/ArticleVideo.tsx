import { useIsFocused } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { colors } from '@/constants/tokens';
import { type PlaybackStatus, useVideoPlayback } from '@/hooks/news/useVideoPlayback';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useAdapters } from '@/hooks/useDependencies';
import type { Article } from '@/types/news';
import { ArticleCover } from './ArticleCover';

export function ArticleVideo({ article }: { article: Article }): ReactElement {
  const { apiUrl, VideoPlayer } = useAdapters();
  const { status, start, onReady, onError } = useVideoPlayback();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  if (status === 'idle') {
    return (
      <Pressable
        role="button"
        aria-label="Play video"
        onPress={start}
        className="active:opacity-80"
      >
        <ArticleCover article={article} className="aspect-video w-full" playIconSize={28} />
      </Pressable>
    );
  }
  return (
    <View className="aspect-video w-full bg-primary">
      {(status === 'loading' || status === 'ready') && (
        <VideoPlayer
          url={apiUrl + article.videoUrl}
          isVisible={isFocused}
          onReady={onReady}
          onError={onError}
        />
      )}
      {status !== 'ready' && (
        <View className="absolute inset-0">
          <RemoteImage path={article.imageUrl} style={{ flex: 1 }} />
          <View className="absolute inset-0 items-center justify-center gap-3 bg-primary/70 px-6">
            {status === 'loading' ? (
              <ActivityIndicator aria-label="Loading video" size="large" color={colors.inverse} />
            ) : (
              <>
                <AppText
                  role="alert"
                  variant="bodyStrong"
                  color="inverse"
                  maxFontSizeMultiplier={1.4}
                  className="text-center"
                >
                  {getFailureMessage(status, isOnline)}
                </AppText>
                <Button variant="outline" icon={RotateCw} label="Try again" onPress={start} />
              </>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

function getFailureMessage(status: PlaybackStatus, isOnline: boolean): string {
  if (!isOnline) return 'Videos need a connection.';
  return status === 'timeout'
    ? 'This video is taking too long to load.'
    : 'This video didn’t play.';
}
