import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { getGrillMenu, GRILL_ID, KITCHEN_EMAIL, placeOrder } from '../support/food';
import { captureQueryStates, captureScreen } from './capture';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

test('stands, menu and cart', async ({ backend, phone }) => {
  await phone.signIn('dana@example.com');
  await phone.open('/food');
  await phone
    .getText(/min walk/)
    .first()
    .waitFor();
  await captureScreen(phone, 'food-stands');

  await phone.getText('Paddock Grill').last().click();
  for (const name of ['Chili dog', 'Mint julep', 'Chili dog'])
    await phone.getButton(`Add one ${name}`).click();
  await phone.getText('Wait').evaluate((label) => label.scrollIntoView({ block: 'end' }));
  await captureScreen(phone, 'food-menu');

  await phone.open('/food/stands/stand-sweet-shop');
  await phone.getButton('Add one Soft serve').click();
  await captureScreen(phone, 'food-replace-cart');

  await phone.getButton('Keep my cart').click();
  await phone.getButton(/^View cart/).click();
  await phone.getText('Subtotal').waitFor();
  await captureScreen(phone, 'food-cart');

  await phone.getButton(/^Check out/).click();
  await captureScreen(phone, 'food-age-confirmation');

  await phone.getButton('Back to cart').click();
  await phone.goOffline();
  await phone.getText('Ordering needs a connection').waitFor();
  await captureScreen(phone, 'food-cart-offline');

  const menu = await getGrillMenu(backend.guestApi);
  const menuPath = `/stands/${GRILL_ID}/menu`;
  const items = menu.items.map((item) => ({
    ...item,
    priceCents: item.priceCents + 50,
    available: !item.ageRestricted,
  }));
  await phone.goOnline();
  await phone.overrideResponse(menuPath, { ...menu, items });
  await phone.open('/food/cart');
  await phone.getButton(/^Accept new total/).waitFor();
  await captureScreen(phone, 'food-cart-changed');

  await phone.getButton('Clear').click();
  await captureScreen(phone, 'food-cart-empty');

  await phone.overrideResponse(menuPath, { ...menu, stand: { ...menu.stand, open: false } });
  await phone.open(`/food/stands/${GRILL_ID}`);
  await phone.getText('Closed').waitFor();
  await captureScreen(phone, 'food-menu-closed');

  await phone.goOffline();
  await captureScreen(phone, 'food-menu-offline');
  await phone.open('/food');
  await phone.getText('Julep Bar').waitFor();
  await captureScreen(phone, 'food-stands-offline');

  await phone.goOnline();
  await phone.overrideResponse(menuPath, { ...menu, items: [] });
  await phone.open(`/food/stands/${GRILL_ID}`);
  await phone.getText('No menu yet').waitFor();
  await captureScreen(phone, 'food-menu-empty');
});

test('long food content', async ({ backend, phone }) => {
  const { stand, items, ...menu } = await getGrillMenu(backend.guestApi);
  const name = 'Commemorative champagne and oyster platter for twelve';
  await phone.overrideResponse(`/stands/${GRILL_ID}/menu`, {
    ...menu,
    stand: { ...stand, name: 'Thoroughbred Clubhouse Champagne Terrace', waitMinutes: 120 },
    items: [
      { ...items[0], name, priceCents: 500_000, ageRestricted: true },
      { ...items[1], available: false },
      ...items.slice(2),
    ],
  });
  await phone.open(`/food/stands/${GRILL_ID}`);
  for (let count = 0; count < 6; count++) await phone.getButton(`Add one ${name}`).click();
  await captureScreen(phone, 'food-menu-long');

  await phone.getButton(/^View cart/).click();
  await phone.getText('Subtotal').waitFor();
  await captureScreen(phone, 'food-cart-long');
  await phone.getText('Total').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'food-cart-long-total');
});

test('food orders', async ({ backend, phone }) => {
  await phone.open('/food/orders');
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'food-orders-signed-out');
  await phone.open(`/food/orders/${UNKNOWN_ID}`);
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'food-order-signed-out');

  const email = createEmailAddress();
  await phone.signIn(email);
  await phone.open('/food/orders');
  await phone.getText('No orders yet').waitFor();
  await captureScreen(phone, 'food-orders-empty');

  const visitorApi = await backend.signIn(email);
  const cancelledOrder = await placeOrder(visitorApi, 'Smash burger');
  await phone.open(`/food/orders/${cancelledOrder.id}`);
  await phone.getButton('Not now').waitFor();
  await captureScreen(phone, 'food-order-primer');
  await phone.getButton('Not now').click();
  await captureScreen(phone, 'food-order-placed');

  await phone.getButton('Cancel').click();
  await captureScreen(phone, 'food-order-cancel');
  await phone.getButton('Cancel order').click();
  await phone.getText(/was refunded/).waitFor();
  await captureScreen(phone, 'food-order-cancelled');

  const order = await placeOrder(visitorApi, 'Chili dog', 'Pretzel and beer cheese', 'Mint julep');
  const kitchenApi = await backend.signIn(KITCHEN_EMAIL);
  const movePath = `/staff/orders/${order.id}/move`;
  await kitchenApi.post(movePath, { fromState: 'placed', toState: 'preparing' });
  await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));
  await phone.open('/food');
  await phone.getText('Your order is being prepared').waitFor();
  await phone.getText('Julep Bar').waitFor();
  await captureScreen(phone, 'food-stands-live-order');

  await phone.getButton('My orders').click();
  await phone.getText('Preparing').waitFor();
  await captureScreen(phone, 'food-orders');

  await kitchenApi.post(movePath, { fromState: 'preparing', toState: 'ready' });
  await phone.getText('Ready').click();
  await captureScreen(phone, 'food-order-ready');

  await phone.goOffline();
  await phone.getText(/You’re offline/).waitFor();
  await captureScreen(phone, 'food-order-offline');

  await kitchenApi.post(movePath, { fromState: 'ready', toState: 'collected' });
  await phone.goOnline();
  await phone.getButton('Order again').waitFor();
  await captureScreen(phone, 'food-order-collected');

  await phone.open(`/food/orders/${UNKNOWN_ID}`);
  await phone.getButton('Go to Home').waitFor();
  await captureScreen(phone, 'food-order-missing');
});

test('food payment declined and pending', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await phone.open(`/food/stands/${GRILL_ID}`);
  await phone.getButton('Add one Chili dog').click();
  await phone.getButton(/^View cart/).click();
  await phone.getButton(/^Check out/).click();
  await phone.getButton('Simulate a declined card').click();
  await phone.getText(/didn’t go through/).waitFor();
  await captureScreen(phone, 'food-payment-declined');

  await phone.overrideResponse(`/purchases/${UNKNOWN_ID}/confirm`, { state: 'pending' });
  await phone.open(`/food/payments/${UNKNOWN_ID}`);
  await phone.getButton('I didn’t pay').waitFor();
  await captureScreen(phone, 'food-payment-pending');
});

test('food payment refunded', async ({ backend, phone }) => {
  const kitchenApi = await backend.signIn(KITCHEN_EMAIL);
  await phone.signIn(createEmailAddress());
  await phone.open(`/food/stands/${GRILL_ID}`);
  await phone.getButton('Add one Chili dog').click();
  await phone.getButton(/^View cart/).click();
  await phone.getButton(/^Check out/).click();
  await phone.getButton(/^Pay /).waitFor();

  await kitchenApi.put(`/staff/stands/${GRILL_ID}`, { open: false });
  await phone.getButton(/^Pay /).click();
  await phone.getButton('Back to cart').waitFor();
  await kitchenApi.put(`/staff/stands/${GRILL_ID}`, { open: true });
  await captureScreen(phone, 'food-payment-refunded');
});

test('stands without data', async ({ phone }) => {
  await phone.overrideResponse('/stands', { items: [] });
  await phone.open('/food');
  await phone.getText('No menus yet').waitFor();
  await captureScreen(phone, 'food-stands-empty');

  await captureQueryStates(phone, { name: 'food-stands', route: '/food', apiPath: '/stands' });
});

test('menu states', async ({ phone }) => {
  await captureQueryStates(phone, {
    name: 'food-menu',
    route: `/food/stands/${GRILL_ID}`,
    apiPath: `/stands/${GRILL_ID}/menu`,
  });
});

test('cart states', async ({ phone }) => {
  await phone.open(`/food/stands/${GRILL_ID}`);
  await phone.getButton('Add one Chili dog').click();
  await captureQueryStates(phone, {
    name: 'food-cart',
    route: '/food/cart',
    apiPath: `/stands/${GRILL_ID}/menu`,
  });
});

test('orders states', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await captureQueryStates(phone, {
    name: 'food-orders',
    route: '/food/orders',
    apiPath: '/orders',
  });
});

test('order states', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await captureQueryStates(phone, {
    name: 'food-order',
    route: `/food/orders/${UNKNOWN_ID}`,
    apiPath: `/orders/${UNKNOWN_ID}`,
  });
});
