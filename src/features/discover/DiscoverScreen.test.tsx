import { onlineManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import { renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { DiscoverScreen } from './DiscoverScreen';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const BARBER = {
  id: 'business-1',
  type: 'barber',
  name: 'Usta Makas',
  district: 'Kadıköy',
  photoUrl: null,
  isFavorite: false,
  distanceM: 420,
  lowestPriceKurus: 15000,
  nextFreeSlotStart: '2027-01-11T11:30:00.000Z',
};

const POSITION = { coords: { latitude: 40.986912, longitude: 29.026411 } };

function renderDiscover(items = [BARBER], otherReplies = {}) {
  const requests = mockApi({
    'GET /businesses': { items, nextCursor: null },
    ...otherReplies,
  });
  renderScreen(<DiscoverScreen />);
  return requests;
}

function findCard() {
  return screen.findByRole('button', { name: /^Usta Makas/ });
}

function mockLocationPermission(granted) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
}

function pressNearMe() {
  return userEvent.press(screen.getByRole('checkbox', { name: 'Near me' }));
}

test('a card names the type, district, distance, lowest price and next free slot', async () => {
  renderDiscover();

  expect(await findCard()).toHaveAccessibleName(
    'Usta Makas, Barber, Kadıköy · 0.4 km, From ₺150, Next free slot: Today 14:30',
  );
});

test('a fully booked business says so', async () => {
  renderDiscover([{ ...BARBER, nextFreeSlotStart: null }]);

  expect(await screen.findByText('No free slots')).toBeOnTheScreen();
});

test('a cached slot that has passed is not offered', async () => {
  renderDiscover([{ ...BARBER, nextFreeSlotStart: '2027-01-10T11:30:00Z' }]);

  expect(await findCard()).not.toHaveTextContent(/14:30/);
});

test('a card opens its business', async () => {
  renderDiscover();

  await userEvent.press(await findCard());

  expect(router.push).toHaveBeenCalledWith(
    '/business/business-1?distanceM=420',
  );
});

test('favorites have their own heading', async () => {
  renderDiscover([
    { ...BARBER, isFavorite: true },
    { ...BARBER, id: 'business-2', name: 'Ada Berber' },
  ]);

  expect(
    await screen.findByRole('heading', { name: 'Your favorites' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Other businesses' }),
  ).toBeOnTheScreen();
});

test('the empty state leads to creating a business', async () => {
  renderDiscover([]);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Add your business' }),
  );

  expect(router.push).toHaveBeenCalledWith('/create-business');
});

test('the type and the trimmed search text are sent to the server', async () => {
  const requests = renderDiscover();
  await findCard();

  await userEvent.press(screen.getByRole('radio', { name: 'Barber' }));
  fireEvent.changeText(screen.getByRole('searchbox'), ' moda ');

  await waitFor(() =>
    expect(requests.at(-1).query).toEqual({ type: 'barber', search: 'moda' }),
  );
});

test('near me sends the position rounded to three decimals', async () => {
  mockLocationPermission(true);
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  const requests = renderDiscover();

  await pressNearMe();

  await waitFor(() =>
    expect(requests.at(-1).query).toEqual({ lat: '40.987', lng: '29.026' }),
  );
});

test('a denied location permission offers the settings', async () => {
  mockLocationPermission(false);
  renderDiscover();

  await pressNearMe();

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('near me turns on when the user returns from granting the permission', async () => {
  mockLocationPermission(false);
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  renderDiscover();
  await pressNearMe();
  await screen.findByText('Location access is off');
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  mockLocationPermission(true);
  await act(async () => handleAppStateChange('active'));

  expect(screen.getByRole('checkbox', { name: 'Near me' })).toBeChecked();
});

test('near me stays off when the phone has no position', async () => {
  mockLocationPermission(true);
  Location.getCurrentPositionAsync.mockRejectedValue(
    new Error('Location services are disabled'),
  );
  renderDiscover();

  await pressNearMe();

  expect(
    await screen.findByText('Could not find your location'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Near me' })).not.toBeChecked();
});

test('offline, the list stays and cannot be changed', async () => {
  renderDiscover();
  await findCard();

  act(() => onlineManager.setOnline(false));

  expect(
    screen.getByRole('checkbox', { name: 'Favorite: Usta Makas' }),
  ).toBeDisabled();
});

test('offline, a filter with no cached list does not show the previous list', async () => {
  renderDiscover();
  await findCard();
  act(() => onlineManager.setOnline(false));

  await userEvent.press(screen.getByRole('radio', { name: 'Pitch' }));

  expect(screen.queryByText('Usta Makas')).not.toBeOnTheScreen();
});

test('a favorite that fails to save is cleared again', async () => {
  renderDiscover([BARBER], {
    'PUT /businesses/business-1/favorite': createErrorReply(
      500,
      'internal_error',
    ),
  });

  await userEvent.press(
    await screen.findByRole('checkbox', { name: 'Favorite: Usta Makas' }),
  );

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('checkbox', {
      name: 'Favorite: Usta Makas',
      checked: false,
    }),
  ).toBeOnTheScreen();
});
