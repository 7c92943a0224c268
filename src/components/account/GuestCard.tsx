import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';

export function GuestCard(): ReactElement {
  const router = useRouter();
  return (
    <Card isFeatured className="gap-4 p-4">
      <View className="items-center gap-1">
        <Illustration name="ticket" size={56} />
        <AppText variant="title" className="text-center">
          You’re a guest
        </AppText>
        <AppText color="secondary" className="text-center">
          Sign in to keep tickets, order food and get help from staff.
        </AppText>
      </View>
      <Button label="Sign in" onPress={() => router.push('/sign-in')} />
    </Card>
  );
}
