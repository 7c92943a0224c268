import { createEmailAddress } from '../support/Backend';
import { test } from '../support/fixtures';
import { findPoi, setPosition } from '../support/location';
import { captureScreen } from './capture';
import { captureEnd } from './mapCapture';

test('parking and my car', async ({ phone, backend }) => {
  await phone.open('/map/car');
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'car-signed-out');

  await phone.signIn(createEmailAddress());
  await phone.open('/map/car');
  await phone.getButton('Pin here').click();
  await captureScreen(phone, 'car-primer');

  await setPosition(phone, await findPoi(backend, 'lot-a'));
  await phone.open('/map/car');
  await phone.page.getByRole('textbox', { name: 'Note' }).fill('Row 14, by the light pole');
  await captureScreen(phone, 'car-empty');
  await phone.getButton('Pin here').click();
  await phone.getButton('Find my car').waitFor();
  await setPosition(phone, await findPoi(backend, 'section-114'));
  await phone.open('/map/car');
  await phone.getButton('Find my car').waitFor();
  await captureScreen(phone, 'car');
  await captureEnd(phone, 'car-end');
  await phone.getButton('Pin here').click();
  await captureScreen(phone, 'car-replace');
  await phone.getButton('Cancel').click();
  await phone.getButton('Find my car').click();
  await phone.getButton('End').waitFor();
  await captureScreen(phone, 'route-car');

  await phone.open('/map/parking');
  await phone.getText('Full').waitFor();
  await captureScreen(phone, 'parking');
  await phone.goOffline();
  await captureScreen(phone, 'parking-offline');
  await captureEnd(phone, 'parking-end');
});

test('car pinned on the map', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await phone.open('/map/car');
  await phone.getButton('Pick on the map').click();
  await phone.getText('Where did you park?').waitFor();
  await captureScreen(phone, 'car-pick');

  await phone.getButton('Choose from a list').click();
  await phone.page.getByRole('textbox', { name: 'Search' }).fill('lot a');
  await phone.getButton(/^Lot A/).click();
  await phone.getButton('Pin my car here').waitFor();
  await captureScreen(phone, 'car-picked');

  await phone.getButton('Pin my car here').click();
  await phone.getButton('Clear').click();
  await phone.getButton('Clear pin').waitFor();
  await captureScreen(phone, 'car-clear');
});
