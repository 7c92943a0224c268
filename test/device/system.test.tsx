import { api, launchApp, openLink, pressHardwareBack, storeSession } from './testDevice';
import * as Brightness from 'expo-brightness';
import { getLastNotificationResponse, type NotificationResponse } from 'expo-notifications';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import { AccessibilityInfo, Platform } from 'react-native';
import { colors } from '@/constants/tokens';
import { setAppState } from '../appState';
import { createSession } from '../factories/account';
import { createPurchase, createTicketCheckout } from '../factories/events';
import { createFoodOrder } from '../factories/food';
import { createArticle } from '../factories/news';
import { createTicket } from '../factories/tickets';
import { createTransfer } from '../factories/transfers';
import { pressButton } from '../pressButton';

const TRANSFER_LINK = createTransfer().url;

/** Opens a browser session. The returned function ends it as Android does: by a link to the app. */
async function openBrowserSession(buttonName: string) {
  let endSession = (_result: WebBrowserAuthSessionResult) => {};
  jest.mocked(openAuthSessionAsync).mockReturnValue(new Promise((end) => (endSession = end)));
  await pressButton(buttonName);
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  return (url: string) => {
    endSession({ type: 'success', url });
    return openLink(url);
  };
}

describe('links', () => {
  beforeEach(() => api.respond('GET /transfers/{id}', createTransfer()));

  it('goes back to Home from a universal link that started the app', async () => {
    await launchApp(TRANSFER_LINK);
    await screen.findByText(/Morgan Ellis/);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Profile' })).toBeVisible();
  });

  it('hides an open dialog when a link covers its screen', async () => {
    await storeSession();
    await launchApp('homestretch:///profile');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await openLink(TRANSFER_LINK);

    await screen.findByText(/Morgan Ellis/);
    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the screen of the push that started the app', async () => {
    const request = { identifier: 'push-1', content: { data: { path: '/food/orders/order-1' } } };
    const response = { notification: { request } } as unknown as NotificationResponse;
    jest.mocked(getLastNotificationResponse).mockReturnValueOnce(response);
    api.respond('GET /orders/{id}', createFoodOrder());
    await storeSession();

    await launchApp();

    expect(await screen.findByText('K7QM')).toBeVisible();
  });

  it('confirms a purchase when the wallet page returns through a link', async () => {
    const { purchase } = createTicketCheckout();
    const checkoutUrl = 'https://pay.example/checkout';
    api.respond('GET /purchases/{id}', createPurchase({ ...purchase, checkoutUrl }));
    await storeSession();
    await launchApp('homestretch:///events/event-1');
    const returnToApp = await openBrowserSession('Check out');

    await returnToApp('homestretch://payment-return');

    expect(await screen.findByText('You’re going to the races')).toBeVisible();
  });

  it('returns to the requesting screen when a provider returns through a link', async () => {
    api.respond('GET /auth/social/providers', { items: ['google'] });
    api.respond('POST /auth/social/authorize', { authorizationUrl: 'https://provider.example' });
    api.respond('POST /auth/social/exchange', { outcome: 'signed_in', session: createSession() });
    await launchApp('homestretch:///profile');
    await pressButton('Sign in');
    const returnToApp = await openBrowserSession('Continue with Google');

    await returnToApp('homestretch://sign-in-return?code=code-1');

    expect(await screen.findByRole('button', { name: 'Edit name' })).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  describe('hardware back button', () => {
    it('returns from the code form to the email form', async () => {
      await launchApp('homestretch:///sign-in?email=sam@example.com');
      await pressButton('Email me a code');
      await screen.findByText('Check your email');

      pressHardwareBack();

      expect(await screen.findByLabelText('Email')).toHaveDisplayValue('sam@example.com');
    });

    it('clears the map selection before leaving the tab', async () => {
      await launchApp('homestretch:///map');
      await pressButton(/Nearest restroom/);
      await screen.findByRole('button', { name: 'Route' });

      pressHardwareBack();

      expect(await screen.findByRole('button', { name: /Nearest restroom/ })).toBeVisible();
    });
  });
}

describe('device features', () => {
  it('restores the brightness when the entry code goes to the background', async () => {
    api.respond('GET /tickets', { items: [createTicket()] });
    await storeSession();
    await launchApp('homestretch:///tickets/ticket-1');
    await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(1));

    setAppState('background');

    await waitFor(() =>
      Platform.OS === 'android'
        ? expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled()
        : expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.4),
    );
  });

  it('mounts the native video view on play', async () => {
    api.respond('GET /news/{id}', createArticle({ type: 'video', videoUrl: '/media/video-1' }));
    await launchApp('homestretch:///news/article-1');

    await pressButton('Play video');

    expect(screen.UNSAFE_getByProps({ surfaceType: 'textureView' }).type).toBe('VideoView');
  });

  it('announces the value of a stepper', async () => {
    await launchApp('homestretch:///events/event-1');

    await pressButton('Add one ticket');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2');
  });

  it('applies the active classes of a pressed button', async () => {
    await launchApp('homestretch:///sign-in');
    const button = await screen.findByRole('button', { name: 'Email me a code' });

    fireEvent(button, 'pressIn');

    expect(button).toHaveStyle({ backgroundColor: colors.brandPressed.toLowerCase() });
    expect(button.props.style.transform).toContainEqual({ scaleX: expect.closeTo(0.97) });
  });
});
