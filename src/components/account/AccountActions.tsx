import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SignOutDialog } from './SignOutDialog';

export function AccountActions(): ReactElement {
  const router = useRouter();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow icon={LogOut} title="Sign out" onPress={() => setIsSigningOut(true)} />
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          onPress={() => router.push('/profile/delete')}
        />
      </RowGroup>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
