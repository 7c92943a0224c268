import { useRouter } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useInboxQuery } from '@/hooks/notifications/useInbox';

const MAX_BADGE_COUNT = 9;

/** For Home's header. */
export function InboxButton(): ReactElement {
  const router = useRouter();
  const unreadCount = useInboxQuery().data?.filter(({ isRead }) => !isRead).length ?? 0;
  return (
    <View>
      <IconButton
        isFloating
        icon={Inbox}
        color="brand"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        onPress={() => router.push('/inbox')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-0.5 -top-0.5 h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1"
        >
          <AppText variant="labelStrong" maxFontSizeMultiplier={1} isTabular>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}
