import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import type { Browser } from '@/adapters/browser';
import { createCodeChallenge } from '@/domain/pkce';
import { createSession, createUser } from '../factories/account';
import { digestSha256 } from '../fakeAdapters/createFakeAdapters';
import type { Route } from '../fakeApi/FakeApi';
import { adapters, api, pressButton, renderApp } from '../testPhone';

function getRequestBodies(route: Route) {
  return api.getRequests(route).map(({ bodyText }) => JSON.parse(bodyText));
}

/** `returnQuery` is the query of the server's redirect, or null for a closed browser. */
async function continueWithGoogle(returnQuery: string | null) {
  jest
    .mocked<Browser['openSession']>(adapters.browser.openSession)
    .mockResolvedValue(returnQuery && `homestretch://sign-in-return?${returnQuery}`);
  await renderApp('/profile');
  await pressButton('Sign in');
  await pressButton('Continue with Google');
  await waitFor(() => expect(adapters.browser.openSession).toHaveBeenCalled());
}

function waitUntilProfileIsShown() {
  return screen.findByRole('button', { name: 'Edit name' });
}

beforeEach(() => {
  api.respond('GET /auth/social/providers', { items: ['google'] });
  api.respond('POST /auth/social/authorize', { authorizationUrl: 'https://provider.example' });
  api.respond('POST /auth/social/exchange', { outcome: 'signed_in', session: createSession() });
});

describe('social sign-in', () => {
  it('shows buttons only for configured providers', async () => {
    await renderApp('/sign-in');

    await screen.findByRole('button', { name: 'Continue with Google' });

    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  it('exchanges the code with the verifier of its PKCE challenge, and returns', async () => {
    await continueWithGoogle('code=code-1');
    await waitUntilProfileIsShown();

    const [{ codeChallenge }] = getRequestBodies('POST /auth/social/authorize');
    const [{ code, codeVerifier }] = getRequestBodies('POST /auth/social/exchange');
    expect(code).toBe('code-1');
    expect(await createCodeChallenge(digestSha256, codeVerifier)).toBe(codeChallenge);
  });

  it('completes through the return route when the browser reports a dismissal', async () => {
    await continueWithGoogle(null);

    act(() => router.push('/sign-in-return?code=code-1'));

    expect(await waitUntilProfileIsShown()).toBeOnTheScreen();
  });

  it('exchanges once when both the browser and the return route deliver the code', async () => {
    const releaseExchange = api.delay('POST /auth/social/exchange');
    await continueWithGoogle('code=code-1');
    await waitFor(() => expect(api.getRequests('POST /auth/social/exchange')).toHaveLength(1));

    act(() => router.push('/sign-in-return?code=code-1'));
    releaseExchange();

    await waitUntilProfileIsShown();
    expect(api.getRequests('POST /auth/social/exchange')).toHaveLength(1);
  });

  it('shows a message for error=failed', async () => {
    await continueWithGoogle('error=failed');

    expect(await screen.findByText(/That sign-in didn’t finish/)).toBeOnTheScreen();
  });

  it('links an unvouched identity after an email code', async () => {
    const { email } = createUser();
    api.respond('POST /auth/social/exchange', { outcome: 'email_code_required', email });
    api.respond('POST /auth/social/link', createUser());
    await continueWithGoogle('code=code-1');

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

    await waitFor(() =>
      expect(getRequestBodies('POST /auth/social/link')).toMatchObject([{ code: 'code-1' }]),
    );
  });
});
