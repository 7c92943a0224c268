import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { SocialSignIn } from '@/hooks/account/useSocialSignIn';
import { AppleLogo, GoogleLogo } from './ProviderLogos';

const PROVIDER_BUTTONS = {
  apple: { label: 'Continue with Apple', icon: AppleLogo },
  google: { label: 'Continue with Google', icon: GoogleLogo },
};

export function ProviderButtons({ socialSignIn }: { socialSignIn: SocialSignIn }): ReactNode {
  const { providers, pendingProvider, errorMessage, signIn } = socialSignIn;
  if (providers.length === 0) return null;
  return (
    <View className="gap-2.5">
      <View className="my-1.5 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-borderStrong" />
        <AppText variant="label" color="tertiary">
          or
        </AppText>
        <View className="h-px flex-1 bg-borderStrong" />
      </View>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {providers.map((provider) => (
        <Button
          key={provider}
          {...PROVIDER_BUTTONS[provider]}
          variant="neutral"
          isLoading={provider === pendingProvider}
          onPress={() => pendingProvider ?? signIn(provider)}
        />
      ))}
    </View>
  );
}
