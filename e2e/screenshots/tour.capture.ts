import { test } from '../support/fixtures';
import { findPoi, setPosition } from '../support/location';
import { captureScreen } from './capture';
import { captureEnd, MAIN_WALK } from './mapCapture';

test('tour on a first start offline', async ({ phone, backend }) => {
  await phone.goOffline();
  await phone.open('/map/tour');
  await phone.getButton('Start tour').waitFor();
  await captureScreen(phone, 'tour');
  await phone.getButton('Mark visited').first().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'tour-stop');

  await setPosition(phone, await findPoi(backend, 'landmark-founders-statue'));
  await phone.getButton('Start tour').click();
  await phone.getText('You’ve arrived').waitFor();
  await captureScreen(phone, 'tour-arrived');
  await captureEnd(phone, 'tour-story');
  await phone.getButton('Mark visited').click();
  await captureScreen(phone, 'tour-next-stop');
  await phone.getButton('End').click();
  await captureScreen(phone, 'tour-in-progress');
});

test('tour complete', async ({ phone }) => {
  await phone.open('/map');
  await setPosition(phone, MAIN_WALK);
  await phone.open('/map/route?to=tour');
  for (let stopNumber = 1; stopNumber <= 8; stopNumber++) {
    await phone.getText(`Stop ${stopNumber} of 8`).waitFor();
    await phone.getButton('Mark visited').click();
  }
  await phone.getText('Tour complete').waitFor();
  await captureScreen(phone, 'tour-complete');
});
