import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createFoodOrder } from '../factories/food';
import { createTimestamp } from '../factories/time';
import {
  adapters,
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  storeSession,
  waitUntilCached,
} from '../testPhone';

const ORDER_PATH = '/food/orders/purchase-1';

async function openOrder(values: Parameters<typeof createFoodOrder>[0] = {}) {
  api.respond('GET /orders/{id}', createFoodOrder(values));
  await storeSession();
  await renderApp(ORDER_PATH);
  await screen.findByText('Order 1001');
}

function confirmCancellation() {
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel order' }));
}

describe('Order status', () => {
  it('polls until the order is ready', async () => {
    await openOrder();

    api.respond(
      'GET /orders/{id}',
      createFoodOrder({ state: 'ready', readyAt: createTimestamp() }),
    );

    expect(await screen.findByText('Your order is ready')).toBeOnTheScreen();
  });

  it('shows the pickup code offline after a restart', async () => {
    await openOrder();
    await waitUntilCached('K7QM');

    setOnline(false);
    await restartApp(ORDER_PATH);

    expect(await screen.findByText('K7QM')).toBeOnTheScreen();
  });

  it('shows the ID reminder for an age-restricted order', async () => {
    await openOrder({ requiresId: true });

    expect(screen.getByText('Bring a photo ID to pick up')).toBeOnTheScreen();
  });

  it('hides Cancel once the order is preparing', async () => {
    await openOrder({ state: 'preparing' });

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  it('shows the refund after a cancellation', async () => {
    await openOrder();
    const refund = { reason: 'You cancelled this order.', isSent: true };
    const cancelledOrder = createFoodOrder({
      state: 'cancelled',
      cancelledAt: createTimestamp(),
      refund,
    });
    api.respond('POST /orders/{id}/cancel', cancelledOrder);
    api.respond('GET /orders/{id}', cancelledOrder);

    confirmCancellation();

    expect(await screen.findByText(/\$9\.01 was refunded/)).toBeOnTheScreen();
  });

  it('shows the reason when the kitchen wins the race with a cancellation', async () => {
    await openOrder();
    api.refuse('POST /orders/{id}/cancel', 409, 'order_started', 'The kitchen has started.');

    confirmCancellation();

    expect(await screen.findByText('The kitchen has started.')).toBeOnTheScreen();
  });
});

describe('notification primer', () => {
  beforeEach(async () => {
    adapters.notifications.permission = 'undetermined';
    await openOrder();
    await pressButton('Not now');
  });

  it('stays dismissed after a restart', async () => {
    await restartApp(ORDER_PATH);

    await screen.findByText('Get an alert when it’s ready.');
    expect(screen.queryByText('Turn on notifications?')).toBeNull();
  });

  it('leaves an inline control that requests the permission', async () => {
    await pressButton('Turn on');

    await waitFor(() => expect(adapters.notifications.permission).toBe('granted'));
  });
});

describe('My orders', () => {
  it('appends the next page', async () => {
    api.respond('GET /orders', {
      items: [createFoodOrder({ state: 'collected' })],
      nextCursor: '1001',
    });
    await storeSession();
    await renderApp('/food/orders');
    const olderButton = await screen.findByRole('button', { name: 'Show older orders' });
    api.respond('GET /orders', {
      items: [createFoodOrder({ id: 'purchase-0', state: 'cancelled' })],
      nextCursor: null,
    });

    fireEvent.press(olderButton);

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(api.getRequests('GET /orders').at(-1)?.url).toBe('/orders?cursor=1001');
  });
});
