import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { NotificationHost } from '@/components/notifications/NotificationHost';
import { EmptyState } from '@/components/ui/EmptyState';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/constants/tokens';
import { useSignInAfterExpiry } from '@/hooks/account/useSession';
import { useReminderSync } from '@/hooks/racing/useReminderSync';
import { useRequestQueueSender } from '@/hooks/requests/useRequestQueueSender';

/** Puts the tabs under a screen that a link opens from a cold start, so that Back leads Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  useEffect(hideSplashScreen, []);
  useSignInAfterExpiry();
  useReminderSync();
  useRequestQueueSender();

  return (
    <>
      <StatusBar style="dark" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.canvas } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(auth)/sign-in" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <NotificationHost />
      <ToastHost />
    </>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(hideSplashScreen, []);
  return (
    <View className="flex-1 bg-canvas px-5">
      <EmptyState
        illustration="warning"
        title="Something went wrong"
        message="Your tickets are safe on this phone."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}
