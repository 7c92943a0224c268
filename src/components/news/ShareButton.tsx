import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useAdapters } from '@/hooks/useDependencies';
import { useToast } from '@/hooks/useToast';
import type { Article } from '@/types/news';

export function ShareButton({ article }: { article: Article }): ReactElement {
  const { shareSheet } = useAdapters();
  const showToast = useToast();

  function shareArticle(): void {
    shareSheet
      .shareLink(article.title, article.shareUrl)
      .catch(() => showToast('Sharing didn’t open. Try again.', 'danger'));
  }

  return (
    <IconButton
      icon={Share}
      label="Share"
      isFloating={article.type === 'article'}
      onPress={shareArticle}
    />
  );
}
