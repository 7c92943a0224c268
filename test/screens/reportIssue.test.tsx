import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { HOUR_MS } from '@/constants/time';
import { createEventSummary } from '../factories/events';
import { createTicket } from '../factories/tickets';
import { createTimestamp } from '../factories/time';
import { createVenueSettings } from '../factories/venueSettings';
import { adapters, api, pressButton, renderApp, storeSession } from '../testPhone';

const PADDOCK_GRILL = { lat: 38.163489, lng: -84.618204 };
const DESCRIPTION = 'A drink is spilled on the steps.';

async function openFilledForm(description = DESCRIPTION) {
  await storeSession();
  await renderApp('/requests/new');
  fireEvent.press(await screen.findByRole('radio', { name: 'Spill' }));
  fireEvent.changeText(screen.getByLabelText('Description'), description);
}

async function submitForm() {
  await pressButton('Submit');
  await waitFor(() => expect(api.getRequests('POST /requests')).toHaveLength(1));
  return api.getRequests('POST /requests')[0].bodyText;
}

describe('Report an issue', () => {
  it('fills the location from the position, and sends its coordinates', async () => {
    adapters.location.setPosition(PADDOCK_GRILL);
    await openFilledForm();
    await screen.findByDisplayValue('Near Paddock Grill, Level 1');

    expect(await submitForm()).toContain('38.163489');
  });

  it('fills the location from the seat, without coordinates, when accuracy is poor', async () => {
    const event = createEventSummary({ gatesOpenAt: createTimestamp(-HOUR_MS) });
    api.respond('GET /tickets', { items: [createTicket({ event })] });
    adapters.location.setPosition(PADDOCK_GRILL, 200);
    await openFilledForm();
    await screen.findByDisplayValue('Section 114, Row F, Seat 7');

    expect(await submitForm()).not.toContain('name="lat"');
  });

  it('keeps a typed location when a fix arrives', async () => {
    adapters.location.permission = 'granted';
    await openFilledForm();
    fireEvent.changeText(screen.getByLabelText('Location'), 'By the bins');

    act(() => adapters.location.setPosition(PADDOCK_GRILL));

    await screen.findByRole('button', { name: 'Use my location' });
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('By the bins');
  });

  it('offers a guest the emergency number for the safety category', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    api.respond('GET /venue/settings', createVenueSettings({ emergencyPhone: '+1 859 555 0111' }));
    await renderApp('/requests/new');

    fireEvent.press(await screen.findByRole('radio', { name: 'Safety' }));
    await pressButton('Call +1 859 555 0111');

    expect(openUrl).toHaveBeenCalledWith('tel:+18595550111');
  });

  it('queues nothing for a description under 10 characters', async () => {
    await openFilledForm('Wet');

    await pressButton('Submit');

    await screen.findAllByText(/at least 10 characters/);
    expect(adapters.storage.dumpEntries()).not.toContain('Wet');
  });

  it('repeats a field error above Submit until the field is corrected', async () => {
    await openFilledForm('Wet');
    await pressButton('Submit');
    expect(await screen.findAllByText(/at least 10 characters/)).toHaveLength(2);

    fireEvent.changeText(screen.getByLabelText('Description'), DESCRIPTION);

    await waitFor(() => expect(screen.queryAllByText(/at least 10 characters/)).toHaveLength(0));
  });

  it('queues one request for a double tap', async () => {
    api.delay('POST /requests');
    await openFilledForm();

    const submitButton = screen.getByRole('button', { name: 'Submit' });
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);

    expect(await screen.findAllByText('Waiting to send')).toHaveLength(1);
  });

  it('opens the Settings sheet when the camera permission is denied', async () => {
    adapters.photoPicker.requestCameraPermission.mockResolvedValue(false);
    await openFilledForm();

    await pressButton('Take photo');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
    expect(adapters.photoPicker.pickPhoto).not.toHaveBeenCalled();
  });

  it('keeps the input when the photo cannot be saved', async () => {
    jest.spyOn(adapters.photoFiles, 'savePhoto').mockRejectedValue(new Error('ENOSPC'));
    await openFilledForm();
    await pressButton('Choose photo');
    await screen.findByRole('button', { name: 'Remove photo' });

    await pressButton('Submit');

    await screen.findByText(/couldn’t save the photo/);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
  });

  it('leaves with typed text only after confirmation', async () => {
    await openFilledForm();

    await pressButton('Back');
    await screen.findByText('Discard what you wrote?');
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });
});
