import { screen, waitFor } from 'expo-router/testing-library';
import { createSession, createUser } from '../factories/account';
import { createPurchase } from '../factories/events';
import { createFoodOrder, createMenu, createMenuItem, createStand } from '../factories/food';
import {
  adapters,
  api,
  paymentSheet,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  storeSession,
} from '../testPhone';

const MENU_PATH = '/food/stands/stand-paddock-grill';
const CHILI_DOG = createMenuItem();
const JULEP = createMenuItem({
  id: 'item-2',
  name: 'Mint julep',
  priceCents: 1600,
  ageRestricted: true,
});

beforeEach(async () => {
  api.respond('GET /stands/{id}/menu', createMenu({ items: [CHILI_DOG, JULEP] }));
  api.respond('POST /orders', { purchase: createPurchase({ kind: 'food', totalCents: 901 }) });
  api.respond('GET /orders/{id}', createFoodOrder());
  await storeSession();
});

async function addItems(name: string, count = 1) {
  for (let index = 0; index < count; index += 1) await pressButton(`Add one ${name}`);
}

async function openCart(...itemNames: string[]) {
  await renderApp(MENU_PATH);
  for (const name of itemNames) await addItems(name);
  const menuRequestCount = api.getRequests('GET /stands/{id}/menu').length;
  await pressButton(/^View cart/);
  await waitFor(() =>
    expect(api.getRequests('GET /stands/{id}/menu').length).toBeGreaterThan(menuRequestCount),
  );
}

function changeMenu(menu: Parameters<typeof createMenu>[0], code = 'menu_changed') {
  api.refuse('POST /orders', 409, code, 'Refused');
  api.respond('GET /stands/{id}/menu', createMenu(menu));
}

describe('Menu', () => {
  it('disables adding at 6 units of one item', async () => {
    await renderApp(MENU_PATH);

    await addItems('Chili dog', 6);

    expect(screen.getByRole('button', { name: 'Add one Chili dog' })).toBeDisabled();
  });

  it('disables adding at 10 units in the order', async () => {
    await renderApp(MENU_PATH);

    await addItems('Chili dog', 6);
    await addItems('Mint julep', 4);

    expect(screen.getByRole('button', { name: 'Add one Mint julep' })).toBeDisabled();
  });

  it('asks before it replaces the cart of another stand', async () => {
    await openCart('Chili dog');
    api.respond(
      'GET /stands/{id}/menu',
      createMenu({ stand: createStand({ id: 'stand-julep-bar' }), items: [JULEP] }),
    );
    await restartApp('/food/stands/stand-julep-bar');

    await addItems('Mint julep');
    await pressButton('Start new cart');

    expect(screen.getByRole('button', { name: 'View cart · 1 item, $16.00' })).toBeVisible();
  });
});

describe('Cart', () => {
  it('restores the cart after a restart', async () => {
    await openCart('Chili dog');

    await restartApp('/food/cart');

    expect(await screen.findByRole('button', { name: 'Check out, $9.01' })).toBeVisible();
  });

  it('hides the cart from another account', async () => {
    await openCart('Chili dog');
    await storeSession(createSession({ user: createUser({ id: 'user-2' }) }));

    await restartApp('/food/cart');

    expect(await screen.findByText('Your cart is empty')).toBeVisible();
  });

  it('sends the displayed total, and opens the order after payment', async () => {
    await openCart('Chili dog');

    await pressButton('Check out, $9.01');

    expect(await screen.findByText('K7QM')).toBeVisible();
    expect(api.getRequests('POST /orders')[0]?.bodyText).toContain('"expectedTotalCents":901');
    expect(adapters.storage.entries.get('cart')).not.toContain('Chili dog');
  });

  it('starts checkout for an age-restricted item only after the confirmation', async () => {
    await openCart('Mint julep');
    await pressButton(/^Check out/);
    expect(api.getRequests('POST /orders')).toEqual([]);

    await pressButton('I’m 21 or older');

    await screen.findByText('K7QM');
    expect(api.getRequests('POST /orders')[0]?.bodyText).toContain('"isAgeConfirmed":true');
  });

  it('shows a changed price and the new total before the pay sheet', async () => {
    await openCart('Chili dog');
    changeMenu({ items: [{ ...CHILI_DOG, priceCents: 1000 }] });

    await pressButton(/^Check out/);

    expect(await screen.findByText('Chili dog is now $10.00, not $8.50.')).toBeVisible();
    await pressButton('Accept new total, $10.60');
    expect(screen.getByRole('button', { name: 'Check out, $10.60' })).toBeEnabled();
    expect(paymentSheet.pay).not.toHaveBeenCalled();
  });

  it('removes an unavailable item and updates the total', async () => {
    await openCart('Chili dog', 'Mint julep');
    changeMenu({ items: [CHILI_DOG, { ...JULEP, available: false }] });

    await pressButton(/^Check out/);
    await pressButton('I’m 21 or older');

    expect(await screen.findByText('Mint julep sold out and was removed.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Accept new total, $9.01' })).toBeVisible();
  });

  it('opens no pay sheet when the last item becomes unavailable', async () => {
    await openCart('Chili dog');
    changeMenu({ items: [] });

    await pressButton(/^Check out/);

    expect(await screen.findByText(/Chili dog sold out.*Nothing was charged/)).toBeVisible();
    expect(paymentSheet.pay).not.toHaveBeenCalled();
  });

  it('disables checkout when the stand has closed', async () => {
    await openCart('Chili dog');
    changeMenu({ stand: createStand({ open: false }) }, 'stand_closed');

    await pressButton(/^Check out/);

    expect(await screen.findByText('Paddock Grill is closed')).toBeVisible();
  });

  it('disables checkout offline', async () => {
    await openCart('Chili dog');

    setOnline(false);

    expect(await screen.findByText('Ordering needs a connection')).toBeVisible();
  });

  it('keeps the cart after a refunded payment', async () => {
    const refundReason = 'The stand closed while you were paying.';
    api.respond(
      'POST /purchases/{id}/confirm',
      createPurchase({ state: 'refunded', refundReason }),
    );
    await openCart('Chili dog');

    await pressButton(/^Check out/);
    await screen.findByText(/The stand closed while you were paying/);
    await pressButton('Back to cart');

    expect(await screen.findByRole('button', { name: 'Check out, $9.01' })).toBeEnabled();
  });

  it('offers no second checkout after a restart over the pay sheet', async () => {
    paymentSheet.pay.mockReturnValue(new Promise(() => {}));
    await openCart('Chili dog');
    await pressButton(/^Check out/);
    await waitFor(() => expect(paymentSheet.pay).toHaveBeenCalled());

    await restartApp('/food/cart');
    await pressButton('Check your payment');

    expect(await screen.findByText('K7QM')).toBeVisible();
    expect(api.getRequests('POST /orders')).toHaveLength(1);
  });
});
