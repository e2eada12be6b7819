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

test('cannot continue without a service', async () => {
  mockBookingApi();
  renderFlow();

  expect(
    await screen.findByRole('button', { name: 'Continue' }),
  ).toBeDisabled();
});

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
