import { useRouter } from 'expo-router';
import UserIcon from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { InboxButton } from '@/components/notifications/InboxButton';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/tokens';
import { useUser } from '@/hooks/account/useSession';
import { useNow } from '@/hooks/useNow';
import { useVenueSettingsQuery } from '@/hooks/useVenueSettingsQuery';

export const MIN_GREETING_HEIGHT = 58;

export function Greeting(): ReactElement {
  const router = useRouter();
  const firstName = useUser()?.displayName.split(' ')[0];
  const venueName = useVenueSettingsQuery().data?.name;
  const hour = new Date(useNow()).getHours();

  return (
    <View style={{ minHeight: MIN_GREETING_HEIGHT }} className="flex-row items-center gap-3 pt-1">
      <Pressable
        role="button"
        aria-label="Profile"
        onPress={() => router.push('/profile')}
        className="h-11 w-11 items-center justify-center rounded-full bg-card/20 active:opacity-70"
      >
        {firstName ? (
          <AppText variant="headline" color="inverse" maxFontSizeMultiplier={1.4}>
            {Array.from(firstName)[0]?.toUpperCase()}
          </AppText>
        ) : (
          <UserIcon size={20} color={colors.inverse} />
        )}
      </Pressable>
      <View accessible role="heading" className="flex-1">
        <AppText variant="label" color="inverse">
          {getSalutation(hour)}
        </AppText>
        <AppText variant="title" color="inverse">
          {firstName || (venueName ?? 'Homestretch')}
        </AppText>
      </View>
      <InboxButton />
    </View>
  );
}

function getSalutation(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}
