import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { LANDMARK_IMAGES } from '@/constants/landmarkImages.generated';
import { VENUE_SNAPSHOT } from '@/constants/venueSnapshot';
import { createTicket } from '../factories/tickets';
import { createVenueStatus, getSamplePoi } from '../factories/venue';
import { adapters, api, pressButton, renderApp, restartApp, storeSession } from '../testPhone';

const [westElevator = getSamplePoi('gate-main')] = VENUE_SNAPSHOT.paths
  .filter(({ id }) => id === 'west-elevator')
  .flatMap(({ points }) => points);

async function openStepFreeRouteToLevel3() {
  adapters.location.setPosition(westElevator);
  await renderApp('/map/route?poiId=section-301');
  fireEvent.press(await screen.findByRole('switch', { name: 'Accessible only' }));
  act(() => adapters.location.setPosition(westElevator));
}

describe('Route', () => {
  it('ends directions to a seat with its row and seat', async () => {
    api.respond('GET /tickets', { items: [createTicket({ row: 'F', seat: '7' })] });
    adapters.location.setPosition(getSamplePoi('gate-main'));
    await storeSession();

    await renderApp('/map/route?poiId=section-114&ticketId=ticket-1');

    expect(await screen.findByText('Row F, Seat 7')).toBeVisible();
  });

  it('advances past a level change only after confirmation', async () => {
    await openStepFreeRouteToLevel3();
    expect(await screen.findByTestId('turn-banner')).toHaveTextContent(/elevator to Level\s3/);

    await pressButton('I’m on Level 3');

    expect(await screen.findByLabelText('You’re on Level 3')).toBeVisible();
    expect(screen.getByTestId('turn-banner')).toHaveTextContent(/Exit on Level\s3/);
  });

  it('avoids a closed elevator', async () => {
    api.respond('GET /venue/status', createVenueStatus({ closedPathIds: ['west-elevator'] }));

    await openStepFreeRouteToLevel3();

    expect(await screen.findByText('East Elevator')).toBeVisible();
  });

  it('reports no step-free route instead of falling back to stairs', async () => {
    const closedPathIds = ['west-elevator', 'east-elevator'];
    api.respond('GET /venue/status', createVenueStatus({ closedPathIds }));

    await openStepFreeRouteToLevel3();

    expect(await screen.findByText('No step-free route')).toBeVisible();
    expect(screen.queryByText(/Take the stairs/)).toBeNull();
  });

  it('offers a start point and driving directions far from the venue', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const lot = getSamplePoi('lot-c');
    adapters.location.setPosition({ lat: 38.04, lng: -84.5 });
    await renderApp('/map/route?poiId=lot-c');

    await pressButton('Driving directions to Lot C');

    expect(screen.getByText('You’re 17 km from Larkspur Downs')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pick a start point' })).toBeVisible();
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`${lot.lat},${lot.lng}`));
  });

  it('starts the next route where a route without a position ended', async () => {
    api.respond('GET /tickets', { items: [createTicket()] });
    adapters.location.permission = 'denied';
    await storeSession();
    await renderApp('/map/route?poiId=stand-paddock-grill');
    await pressButton('Pick a start point');
    await pressButton('Start from my seat');
    while (!screen.queryByText('You’ve arrived')) await pressButton('Next step');
    await pressButton('End');

    act(() => router.push('/map/route?poiId=section-114'));

    expect(await screen.findByText('Near Paddock Grill, Level 1')).toBeOnTheScreen();
  });

  it('reports an unknown poiId', async () => {
    await renderApp('/map/route?poiId=unknown');

    expect(await screen.findByText('We can’t find that place')).toBeVisible();
  });
});

describe('Tour', () => {
  it('routes a guest to the next stop after Mark visited', async () => {
    adapters.location.setPosition(getSamplePoi('gate-main'));
    await renderApp('/map/route?to=tour');
    await screen.findByText(/to Founder’s Statue$/);

    await pressButton('Mark visited');

    expect(await screen.findByText(/m to Larkspur Garden$/)).toBeVisible();
  });

  it('bundles the picture of each landmark in the snapshot', () => {
    const imageUrls = VENUE_SNAPSHOT.landmarks.map(({ imageUrl }) => imageUrl);

    expect(Object.keys(LANDMARK_IMAGES)).toEqual(imageUrls);
  });

  it('sends the visits of a guest to the account at sign-in', async () => {
    const route = 'PUT /tour/visits/landmark-founders-statue';
    api.respond(route, { items: [] });
    await renderApp('/map/tour');
    fireEvent.press((await screen.findAllByRole('button', { name: 'Mark visited' }))[0]);
    await storeSession();

    await restartApp('/map/tour');

    expect(await screen.findByText('1 of 8 landmarks visited')).toBeVisible();
    await waitFor(() =>
      expect(api.getRequests(route)).toMatchObject([
        { bodyText: expect.stringContaining('"visited":true') },
      ]),
    );
  });

  it('shows the progress stored in the account', async () => {
    const visit = {
      landmarkPoiId: 'landmark-founders-statue',
      visited: true,
      changedAt: '2027-01-01T10:00:00Z',
    };
    api.respond('GET /tour/visits', { items: [visit] });
    await storeSession();

    await renderApp('/map/tour');

    expect(await screen.findByText('1 of 8 landmarks visited')).toBeVisible();
  });
});
