import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform, Share, Text } from 'react-native';
import { mockApi } from '@test/api-mock';
import { renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { BusinessScreen } from './BusinessScreen';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  createURL: (path) => `sirasende://${path}`,
}));

const BUSINESS = {
  id: 'business-1',
  type: 'barber',
  name: 'Usta Makas',
  phone: '+902163450000',
  address: 'Moda Caddesi No: 48',
  district: 'Kadıköy',
  lat: 40.98,
  lng: 29.02,
  photoUrl: null,
  isFavorite: false,
  isListed: true,
  cancelCutoffMin: 120,
  businessDate: '2027-01-11',
  openState: { isOpen: true, closesAt: '2027-01-11T16:00:00Z', opensAt: null },
  weeklyHours: [{ day: 1, open: '07:00', close: '19:00' }],
  resources: [{ id: 'resource-1', name: 'Emre', kind: 'staff' }],
  services: [
    {
      id: 'service-1',
      name: 'Haircut',
      durationMin: 30,
      minPriceKurus: 25000,
      maxPriceKurus: 30000,
    },
  ],
};

const MapView = jest.fn(() => <Text>Map</Text>);

function renderBusinessScreen(replies) {
  const requests = mockApi(replies);
  renderScreen(<BusinessScreen />, {
    params: { businessId: 'business-1' },
    deviceServices: { MapView },
  });
  return requests;
}

async function openBusiness(overrides = {}) {
  const requests = renderBusinessScreen({
    'GET /businesses/business-1': { ...BUSINESS, ...overrides },
    'DELETE /businesses/business-1/favorite': {},
  });
  await screen.findByRole('heading', { name: 'Usta Makas' });
  return requests;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('a service shows its duration and price range', async () => {
  await openBusiness();

  expect(screen.getByText('30 min · ₺250 – ₺300')).toBeOnTheScreen();
});

test.each([
  ['Book now', '/book/business-1'],
  ['Select: Haircut', '/book/business-1?serviceIds=service-1'],
])('"%s" opens %s', async (label, expectedPath) => {
  await openBusiness();

  await pressButton(label);

  expect(router.push).toHaveBeenCalledWith(expectedPath);
});

test('the open state expands to the weekly hours', async () => {
  await openBusiness();

  await pressButton('Open · Closes: 19:00');

  expect(screen.getByText('07:00 – 19:00')).toBeOnTheScreen();
  expect(screen.getAllByText('Closed')).toHaveLength(6);
});

test.each([
  ['Call', 'tel:+902163450000'],
  [
    'Directions',
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=40.98,29.02',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=40.98%2C29.02',
    }),
  ],
])('"%s" opens %s', async (label, expectedUrl) => {
  await openBusiness();

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('sharing sends a link to the business', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openBusiness();

  await pressButton('Share');

  expect(Share.share).toHaveBeenCalledWith({
    message:
      'Book Usta Makas (Kadıköy) on Sıra Sende: sirasende://business/business-1',
  });
});

test('the heart removes a favorite', async () => {
  await openBusiness({ isFavorite: true });

  await userEvent.press(screen.getByRole('checkbox', { checked: true }));

  expect(
    await screen.findByText('Removed from your favorites'),
  ).toBeOnTheScreen();
});

test('only the address shows until the map has loaded', async () => {
  await openBusiness();

  expect(screen.getByText('Moda Caddesi No: 48')).toBeVisible();
  expect(screen.queryByText('Map')).not.toBeOnTheScreen();
});

test('the map shows once it has loaded', async () => {
  await openBusiness();

  act(() => MapView.mock.lastCall[0].onLoad());

  expect(screen.getByText('Map')).toBeVisible();
});

test('a photo is loaded from the API', async () => {
  await openBusiness({ photoUrl: '/photos/photo-1' });

  expect(
    screen.getByTestId('business-photo', { includeHiddenElements: true }),
  ).toHaveProp('source', [{ uri: 'http://api.test/photos/photo-1' }]);
});

test('a cached open state is not shown after its closing time', async () => {
  await openBusiness({
    openState: { isOpen: true, closesAt: '2027-01-10T16:00:00Z' },
  });

  expect(
    screen.getByRole('button', { name: 'Opening hours' }),
  ).toBeOnTheScreen();
});

test('an unlisted business cannot be booked', async () => {
  await openBusiness({ isListed: false });

  expect(
    screen.queryByRole('button', { name: 'Book now' }),
  ).not.toBeOnTheScreen();
});

test('booking is disabled offline', async () => {
  await openBusiness();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Book now' })).toBeDisabled();
});

test('an unknown business leads back to Discover', async () => {
  renderBusinessScreen({});

  await userEvent.press(
    await screen.findByRole('button', { name: 'See other businesses' }),
  );

  expect(router.dismissTo).toHaveBeenCalledWith('/');
});
