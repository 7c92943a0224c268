import Pencil from 'lucide-react-native/icons/pencil';
import UserIcon from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/tokens';
import { formatEmail } from '@/domain/email';
import type { User } from '@/types/account';
import { NameDialog } from './NameDialog';

export function IdentityCard({ user: { displayName, email } }: { user: User }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const [initial] = Array.from(displayName);

  return (
    <>
      <Card isFeatured className="items-center gap-2 p-4">
        <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-brand">
          {initial ? (
            <AppText variant="instruction" color="inverse" maxFontSizeMultiplier={1.4}>
              {initial.toUpperCase()}
            </AppText>
          ) : (
            <UserIcon size={24} color={colors.inverse} />
          )}
        </View>
        <View className="w-full gap-0.5">
          <AppText
            variant="title"
            color={displayName ? 'primary' : 'tertiary'}
            className="text-center"
          >
            {displayName || 'No name yet'}
          </AppText>
          <AppText variant="label" color="secondary" className="text-center">
            {formatEmail(email)}
          </AppText>
        </View>
        <View className="absolute right-2 top-2">
          <IconButton icon={Pencil} label="Edit name" onPress={() => setIsEditing(true)} />
        </View>
      </Card>
      {isEditing && <NameDialog currentName={displayName} onClose={() => setIsEditing(false)} />}
    </>
  );
}
