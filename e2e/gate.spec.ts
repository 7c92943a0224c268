import { createEntryCode } from '../server/src/tickets/entry-code';
import { type Backend, createEmailAddress } from './support/Backend';
import { expect, test } from './support/fixtures';
import { showNewTicket, TODAY_EVENT_NAME } from './support/showNewTicket';

async function buyTicket(backend: Backend, email = createEmailAddress()) {
  const [ticket] = await backend.buyTickets(email, TODAY_EVENT_NAME);
  return ticket;
}

/** Stays valid for at least the server's 5 seconds of tolerance beyond its window. */
function createCurrentCode(ticket) {
  return createEntryCode(ticket, new Date(Date.now() + 4000));
}

test.beforeEach(async ({ backOffice }) => {
  await backOffice.signIn('gate@example.com');
  await backOffice.openGate('Paddock Gate');
});

test('names the gate and the time of the first admission for a duplicate', async ({
  backOffice,
  backend,
}) => {
  const ticket = await buyTicket(backend);
  await backOffice.scanCode(createCurrentCode(ticket));
  await expect(backOffice.getButton('Undo')).toBeVisible();
  await backOffice.getButton('Change').click();
  await backOffice.openGate('Main Gate');

  await backOffice.scanCode(createCurrentCode(ticket));

  await expect(backOffice.scanResult).toContainText(
    /Refused.*Already admitted.*Paddock Gate at \d+:\d\d [ap]m/,
  );
});

test('admits a ticket again after undo', async ({ backOffice, backend }) => {
  const ticket = await buyTicket(backend);
  await backOffice.scanCode(createCurrentCode(ticket));
  await backOffice.getButton('Undo').click();
  await expect(backOffice.scanResult).toContainText('Undone');

  await backOffice.scanCode(createCurrentCode(ticket));

  await expect(backOffice.getText('Admitted')).toBeVisible();
});

test('does not activate the focused button with the Enter key of the scanner', async ({
  backOffice,
}) => {
  await backOffice.getButton('Change').focus();

  await backOffice.scanCode('not an entry code');

  await expect(backOffice.scanResult).toContainText('Not a ticket');
});

test('shows "Not checked" on a timeout, and admits on retry when only the response was lost', async ({
  backOffice,
  backend,
}) => {
  const ticket = await buyTicket(backend);
  await backOffice.page.route('**/staff/scans', (route) => route.fetch(), { times: 1 });

  await backOffice.scanCode(createCurrentCode(ticket));

  await expect(backOffice.scanResult).toContainText('Not checked');
  await expect(backOffice.getText('Refused')).toBeHidden();
  await backOffice.getButton('Try again').click();
  await expect(backOffice.getText('Admitted')).toBeVisible();
});

test('plays distinct sounds for admit, refuse and not checked', async ({ backOffice, backend }) => {
  const { page } = backOffice;
  const waveforms = await page.evaluateHandle(() => {
    const playedWaveforms = new Set();
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (time) {
      playedWaveforms.add(this.type);
      start.call(this, time);
    };
    return playedWaveforms;
  });

  await backOffice.scanCode(createCurrentCode(await buyTicket(backend)));
  await expect(backOffice.getText('Admitted')).toBeVisible();
  await backOffice.scanCode('unknown');
  await expect(backOffice.scanResult).toContainText('Refused');
  await page.context().setOffline(true);
  await backOffice.scanCode('unknown');

  await expect.poll(() => waveforms.evaluate(({ size }) => size)).toBe(3);
});

test('admits a visitor found by email', async ({ backOffice, backend }) => {
  const email = createEmailAddress();
  await buyTicket(backend, email);

  await backOffice.getButton('Look up by email').click();
  await backOffice.page.getByLabel('Visitor’s email').fill(email);
  await backOffice.getButton('Find').click();
  await backOffice.getButton('Admit').click();

  await expect(backOffice.page.getByRole('dialog')).toContainText(/Admitted \d+:\d\d/);
});

test('decodes the entry code on the screen of the app from a camera stream', async ({
  backOffice,
  phone,
  backend,
}) => {
  await showNewTicket(phone, backend);
  const canvas = await backOffice.page.evaluateHandle(() => {
    const element = Object.assign(document.createElement('canvas'), { width: 1280, height: 1280 });
    navigator.mediaDevices.getUserMedia = async () => element.captureStream();
    return element;
  });
  await backOffice.getButton('Scan with camera').click();

  await expect(async () => {
    const screenshot = (await phone.page.screenshot()).toString('base64');
    await canvas.evaluate(async (element, base64) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      element.getContext('2d').drawImage(image, 345, 0, 590, 1280);
    }, screenshot);
    await expect(backOffice.getText('Admitted')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('shows the disconnected banner until the server answers again', async ({ backOffice }) => {
  const banner = backOffice.getText('Disconnected.');

  await backOffice.page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await backOffice.page.context().setOffline(false);

  await expect(banner).toBeHidden();
});
