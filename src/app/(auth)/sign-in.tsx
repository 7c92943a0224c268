import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { CodeForm } from '@/components/account/CodeForm';
import { EmailForm } from '@/components/account/EmailForm';
import { ProviderButtons } from '@/components/account/ProviderButtons';
import { SignInHeading } from '@/components/account/SignInHeading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { formatEmail } from '@/domain/email';
import type { SentCode } from '@/hooks/account/useEmailSignIn';
import { useSocialSignIn } from '@/hooks/account/useSocialSignIn';
import { useGoBack } from '@/hooks/useGoBack';

/** Opens on top of the screen that asked for it, and goes back there. */
export default function SignInScreen(): ReactElement {
  const params = useLocalSearchParams<{ reason?: 'expired'; email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [sentCode, setSentCode] = useState<SentCode>();
  const goBack = useGoBack();
  const socialSignIn = useSocialSignIn({ onSignedIn: goBack, onCodeSent: showCodeForm });

  function showCodeForm(nextSentCode: SentCode): void {
    setEmail(nextSentCode.email);
    setSentCode(nextSentCode);
  }

  function finishEmailSignIn(): void {
    socialSignIn.linkConfirmedIdentity();
    goBack();
  }

  if (sentCode) {
    return (
      <Screen title="Sign in" onBack={() => setSentCode(undefined)}>
        <SignInHeading
          illustration="envelope"
          title="Check your email"
          message={`We sent a ${sentCode.codeLength}-digit code to ${formatEmail(email)}.`}
        />
        <CodeForm
          key={sentCode.challengeId}
          sentCode={sentCode}
          onCodeSent={showCodeForm}
          onSignedIn={finishEmailSignIn}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Sign in">
      {params.reason === 'expired' && (
        <Notice tone="warning" message="You were signed out. Sign in again to continue." />
      )}
      <SignInHeading
        illustration="horseRacing"
        title="Your day at the track"
        message="Keep your tickets, order from your seat and get help from staff. New here? Your email is all you need."
      />
      <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
      <ProviderButtons socialSignIn={socialSignIn} />
    </Screen>
  );
}
