import { Box, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useLogin } from 'react-admin';
import posterUrl from '../../../../assets/images/poster-sunset.webp';
import { api, getData } from '../api/api';
import { Brand } from '../layout/Brand';
import { SignInStep } from './SignInStep';

export function SignInScreen(): ReactElement {
  const logIn = useLogin();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const codeRequest = useMutation({
    mutationFn: () => getData(api.POST('/auth/code', { body: { email } })),
  });
  const challenge = codeRequest.data;
  const verification = useMutation({
    mutationFn: () => logIn({ challengeId: challenge?.challengeId, code }, '/'),
  });

  function restartSignIn(): void {
    setCode('');
    codeRequest.reset();
    verification.reset();
  }

  return (
    <Box
      sx={{
        display: 'grid',
        minHeight: '100dvh',
        bgcolor: 'background.paper',
        gridTemplate: { xs: '32dvh 1fr / 1fr', md: '1fr / 1fr 440px' },
      }}
    >
      <Box sx={{ background: `92% center / cover url(${posterUrl})` }} />
      <Stack
        component="main"
        spacing={4}
        sx={{ justifyContent: { md: 'center' }, p: 5, width: '100%', maxWidth: 460, mx: 'auto' }}
      >
        <Brand caption="Back office" />
        {challenge ? (
          <SignInStep
            key="code"
            title="Check your email"
            description={`Enter the ${challenge.codeLength}-digit code sent to ${email}.`}
            label="Code"
            input={{
              inputMode: 'numeric',
              autoComplete: 'one-time-code',
              minLength: challenge.codeLength,
            }}
            value={code}
            onChange={(text) => setCode(text.replace(/\D/g, '').slice(0, challenge.codeLength))}
            submitLabel="Sign in"
            mutation={verification}
            onBack={restartSignIn}
          />
        ) : (
          <SignInStep
            key="email"
            title="Staff sign-in"
            description="We will email you a one-time code."
            label="Email"
            input={{ type: 'email', autoComplete: 'email' }}
            value={email}
            onChange={setEmail}
            submitLabel="Send code"
            mutation={codeRequest}
          />
        )}
        <Typography variant="caption" color="textSecondary">
          Staff access lasts 12 hours. Your changes are recorded with your name.
        </Typography>
      </Stack>
    </Box>
  );
}
