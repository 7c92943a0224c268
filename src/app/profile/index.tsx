import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Receipt from 'lucide-react-native/icons/receipt';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { AccountActions } from '@/components/account/AccountActions';
import { GuestCard } from '@/components/account/GuestCard';
import { IdentityCard } from '@/components/account/IdentityCard';
import { PermissionRows } from '@/components/account/PermissionRows';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useUserSync } from '@/hooks/account/useAccount';
import { useUser } from '@/hooks/account/useSession';

export default function ProfileScreen(): ReactElement {
  const router = useRouter();
  const user = useUser();
  useUserSync();

  return (
    <Screen title="Profile">
      {user ? <IdentityCard user={user} /> : <GuestCard />}
      {user && (
        <>
          <SectionHeading title="Activity" />
          <RowGroup>
            <ListRow
              icon={Utensils}
              title="My orders"
              onPress={() => router.push('/food/orders')}
            />
            <ListRow
              icon={MessageSquare}
              title="My requests"
              onPress={() => router.push('/requests')}
            />
            <ListRow
              icon={Receipt}
              title="Purchase history"
              onPress={() => router.push('/profile/purchases')}
            />
          </RowGroup>
        </>
      )}
      <SectionHeading title="Settings" />
      <PermissionRows />
      <RowGroup>
        <ListRow
          icon={FileText}
          title="Licenses and credits"
          onPress={() => router.push('/profile/licenses')}
        />
      </RowGroup>
      {user && <AccountActions />}
      <AppText variant="caption" color="tertiary" className="mt-2 text-center">
        Homestretch {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
