import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { colors, shadows } from '@/constants/tokens';
import type { Article } from '@/types/news';

interface ArticleCoverProps {
  article: Article;
  /** Size and radius classes. */
  className: string;
  playIconSize: number;
}

export function ArticleCover({
  article,
  className,
  playIconSize,
}: ArticleCoverProps): ReactElement {
  return (
    <View className={`items-center justify-center overflow-hidden ${className}`}>
      <RemoteImage
        path={article.imageUrl}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      {article.type === 'video' && (
        <View
          style={[shadows.floating, { padding: playIconSize * 0.65 }]}
          className="rounded-full bg-card"
        >
          <Play size={playIconSize} color={colors.brand} fill={colors.brand} />
        </View>
      )}
    </View>
  );
}
