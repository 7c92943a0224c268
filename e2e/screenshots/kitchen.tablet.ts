import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { KITCHEN_EMAIL, placeOrder } from '../support/food';
import { captureScreen } from './capture';

test('kitchen board and menus', async ({ backend, backOffice }) => {
  const visitorApi = await backend.signIn(createEmailAddress());
  const kitchenApi = await backend.signIn(KITCHEN_EMAIL);
  for (const toState of ['collected', 'ready', 'preparing', 'placed']) {
    const { id } = await placeOrder(
      visitorApi,
      'Chili dog',
      toState === 'ready' ? 'Mint julep' : 'Sweet tea',
    );
    await kitchenApi.post(`/staff/orders/${id}/move`, { fromState: 'placed', toState });
  }
  await backOffice.signIn(KITCHEN_EMAIL);
  await backOffice.open('/orders');
  await backOffice.getText('Collected').first().waitFor();
  await captureScreen(backOffice, 'kitchen');

  await backOffice.getButton('Refund').last().click();
  await captureScreen(backOffice, 'kitchen-refund');

  await backOffice.getButton('Keep order').click();
  await backOffice.getButton(/^Sold out/).click();
  await captureScreen(backOffice, 'kitchen-sold-out');

  await backOffice.open('/menu-items');
  await backOffice.getText('$13.00').waitFor();
  await captureScreen(backOffice, 'menu-items');

  await backOffice.getText('Smash burger').click();
  await backOffice.getButton('Save').waitFor();
  await captureScreen(backOffice, 'menu-item');
});
