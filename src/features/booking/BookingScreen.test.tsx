import { createErrorReply } from '@test/api-mock';
import { Stack } from '@test/router-mock';
import { screen, userEvent } from '@testing-library/react-native';
import {
  AVAILABILITY_ROUTE,
  BARBERSHOP,
  filterRequests,
  mockBookingApi,
} from '@test/booking-replies';
import { renderScreen } from '@test/render-screen';
import { BookingScreen } from './BookingScreen';

function renderFlow(params = {}) {
  renderScreen(<BookingScreen />, {
    params: { businessId: 'business-1', ...params },
  });
}

async function press(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

test('adds up the price and duration of the chosen services', async () => {
  mockBookingApi();
  renderFlow({ serviceIds: 'haircut' });

  await press('checkbox', /Shave/);

  expect(screen.getByText('₺400')).toBeOnTheScreen();
  expect(screen.getByText('2 services · 60 min')).toBeOnTheScreen();
});

test('continues with the first service until one is chosen', async () => {
  mockBookingApi();
  renderFlow();

  await press('button', 'Continue with Haircut');
  await press('radio', /Hakan/);

  expect(await screen.findByText('1 service · 30 min')).toBeOnTheScreen();
  expect(screen.getByText('₺250')).toBeOnTheScreen();
});

test('skips the staff step when one barber performs the first service', async () => {
  mockBookingApi({
    'GET /businesses/business-1': {
      ...BARBERSHOP,
      services: BARBERSHOP.services.slice(1),
    },
  });
  renderFlow();

  await press('button', 'Continue with Shave');

  expect(await screen.findByRole('radio', { name: '14:00' })).toBeOnTheScreen();
});

test.each([
  [11, 30],
  [2, 365],
])(
  'refuses %d services of %d minutes each',
  async (serviceCount, durationMin) => {
    const services = Array.from({ length: serviceCount }, (_, index) => ({
      ...BARBERSHOP.services[0],
      id: `service-${index}`,
      durationMin,
    }));
    mockBookingApi({
      'GET /businesses/business-1': { ...BARBERSHOP, services },
    });

    renderFlow({ serviceIds: services.map(({ id }) => id).join(',') });

    expect(await screen.findByText(/at most 10 services/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  },
);

test('refuses services that no single barber performs', async () => {
  mockBookingApi();
  renderFlow({ serviceIds: 'shave' });

  await press('checkbox', /Facial/);

  expect(screen.getByText(/No single barber/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test("choosing a barber opens that barber's slots at once", async () => {
  const requests = mockBookingApi();
  renderFlow({ serviceIds: 'haircut' });
  await press('button', 'Continue');

  await press('radio', /Hakan/);

  await screen.findByRole('radio', { name: '14:00' });
  expect(filterRequests(requests, AVAILABILITY_ROUTE).at(-1).query).toEqual({
    serviceIds: 'haircut',
    resourceId: 'hakan',
  });
});

test("shows each barber's first free slot", async () => {
  mockBookingApi();
  renderFlow({ serviceIds: 'haircut' });

  await press('button', 'Continue');

  expect(await screen.findAllByText('Next: Today 14:00')).toHaveLength(2);
});

test('skips the staff step when one barber qualifies', async () => {
  mockBookingApi();
  renderFlow({ serviceIds: 'shave' });

  await press('button', 'Continue');

  expect(await screen.findByRole('radio', { name: '14:00' })).toBeOnTheScreen();
});

test('opens at the slots when there is one service and one barber', async () => {
  mockBookingApi({
    'GET /businesses/business-1': {
      ...BARBERSHOP,
      services: BARBERSHOP.services.slice(0, 1),
      resources: BARBERSHOP.resources.slice(0, 1),
    },
  });
  renderFlow();

  expect(await screen.findByRole('radio', { name: '14:00' })).toBeOnTheScreen();
});

test('going back keeps the chosen services', async () => {
  mockBookingApi();
  renderFlow();
  await press('checkbox', /Haircut/);
  await press('button', 'Continue');

  await press('button', 'Back');

  expect(screen.getByRole('checkbox', { name: /Haircut/ })).toBeChecked();
});

test('a link to a service that has left the catalog opens the services', async () => {
  mockBookingApi();
  renderFlow({ serviceIds: 'archived', step: 'time' });

  expect(await screen.findByText('Choose services')).toBeOnTheScreen();
});

test('offers a call when the business has no services', async () => {
  mockBookingApi({
    'GET /businesses/business-1': { ...BARBERSHOP, services: [] },
  });
  renderFlow();

  expect(
    await screen.findByRole('button', { name: 'Call the business' }),
  ).toBeOnTheScreen();
});

test('turns off the back swipe after the first step', async () => {
  mockBookingApi();
  renderFlow({ serviceIds: 'haircut' });

  await press('button', 'Continue');

  expect(Stack.Screen.mock.lastCall[0].options.gestureEnabled).toBe(false);
});

test('offers no retry for a business that has closed', async () => {
  mockBookingApi({
    'GET /businesses/business-1': createErrorReply(404, 'not_found'),
  });

  renderFlow();

  expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
