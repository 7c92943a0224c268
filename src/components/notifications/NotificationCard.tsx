import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, type Tone, tones } from '@/constants/tokens';
import { formatElapsedTime } from '@/domain/venueTime';
import { useOpenNotificationPath } from '@/hooks/notifications/useOpenNotificationPath';
import { useNow } from '@/hooks/useNow';
import type { InboxNotification } from '@/types/notifications';

const CATEGORIES: { pathPattern: RegExp; icon: LucideIcon; tone: Tone }[] = [
  { pathPattern: /^\/(tickets|transfers)/, icon: Ticket, tone: 'brand' },
  { pathPattern: /^\/(orders|food)/, icon: Utensils, tone: 'warning' },
  { pathPattern: /^\/(races|horses)/, icon: Flag, tone: 'success' },
  { pathPattern: /^\/requests/, icon: MessageCircle, tone: 'neutral' },
];

export function NotificationCard({
  notification,
}: {
  notification: InboxNotification;
}): ReactElement {
  const { title, body, path, createdAt, isRead } = notification;
  const openPath = useOpenNotificationPath();
  const age = formatElapsedTime(Date.parse(createdAt), useNow());
  const { icon: Icon = Bell, tone = 'brand' } =
    CATEGORIES.find(({ pathPattern }) => pathPattern.test(path)) ?? {};

  return (
    <Card
      label={`${isRead ? '' : 'Unread. '}${title}. ${body} ${age}`}
      className="flex-row gap-3 p-4"
      onPress={() => openPath(path)}
    >
      <View
        style={{ backgroundColor: colors[tones[tone].fill] }}
        className="h-10 w-10 items-center justify-center rounded-full"
      >
        <Icon size={18} color={colors[tones[tone].text]} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong" color={isRead ? 'secondary' : 'primary'}>
          {title}
        </AppText>
        <AppText variant="label" color="secondary">
          {body}
        </AppText>
        <AppText variant="caption" color="tertiary" className="mt-0.5">
          {age}
        </AppText>
      </View>
      {!isRead && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-brand" />}
    </Card>
  );
}
