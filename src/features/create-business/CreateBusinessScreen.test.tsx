import { Stack } from '@test/router-mock';
import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { createErrorReply, mockApi } from '@test/api-mock';
import { fillField, pressControl } from '@test/editor-steps';
import { renderScreen } from '@test/render-screen';
import { CreateBusinessScreen } from './CreateBusinessScreen';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

async function submitDetails(typeName, location = '40,98 29,02') {
  await pressControl(typeName);
  await fillField('Business name', 'Moda Arena');
  await fillField('Address', 'Moda Caddesi No: 48');
  await fillField('District', 'Kadıköy');
  await fillField('Map location', location);
  await pressControl('Continue');
}

async function acceptPresets() {
  await screen.findByText('When are you open?');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Publish business');
}

beforeEach(() => renderScreen(<CreateBusinessScreen />));

test('creates a pitch with its presets in one request', async () => {
  const requests = mockApi({
    'POST /businesses': ({ body }) => ({
      ...body,
      id: 'business-1',
      photoUrl: null,
    }),
  });

  await submitDetails('Pitch');
  await acceptPresets();

  await screen.findByText('You are live!');
  expect(requests.map(({ body }) => body)).toEqual([
    {
      type: 'pitch',
      name: 'Moda Arena',
      phone: '+905320000000',
      address: 'Moda Caddesi No: 48',
      district: 'Kadıköy',
      lat: 40.98,
      lng: 29.02,
      slotStepMin: 60,
      weeklyHours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({
        day,
        open: '10:00',
        close: '02:00',
      })),
      resources: [{ name: 'Pitch 1' }],
      services: [
        { name: '60 minutes', durationMin: 60, priceKurus: 240000 },
        { name: '90 minutes', durationMin: 90, priceKurus: 330000 },
      ],
    },
  ]);
});

test('explains a short map link', async () => {
  await submitDetails('Barber', 'https://maps.app.goo.gl/Xy12Ab');

  expect(
    await screen.findByText(/Short links carry no coordinates/),
  ).toBeOnTheScreen();
});

test("fills in the phone's location", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40.98, longitude: 29.02 },
  });
  await pressControl('Barber');

  await pressControl('Use my location');

  expect(
    await screen.findByDisplayValue('40.980000, 29.020000'),
  ).toBeOnTheScreen();
});

test('offers the settings when the location permission is denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
  });
  await pressControl('Barber');

  await pressControl('Use my location');

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('going back keeps the details', async () => {
  await submitDetails('Barber');
  await screen.findByText('When are you open?');

  await pressControl('Back');

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue(
    'Moda Arena',
  );
});

test('does not continue without a barber', async () => {
  await submitDetails('Barber');
  await screen.findByText('When are you open?');
  await pressControl('Continue');
  await pressControl(/Ali Demir/);
  await pressControl('Delete');

  await pressControl('Continue');

  expect(await screen.findByText(/Add at least one barber/)).toBeOnTheScreen();
});

test('stays on the last step when the account owns too many businesses', async () => {
  mockApi({ 'POST /businesses': createErrorReply(409, 'item_limit_reached') });

  await submitDetails('Barber');
  await acceptPresets();

  expect(
    await screen.findByText(/cannot own more businesses/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Services and prices')).toBeOnTheScreen();
});

test('the back swipe is off after the first step', async () => {
  await pressControl('Pitch');

  expect(Stack.Screen.mock.lastCall[0].options.gestureEnabled).toBe(false);
});
