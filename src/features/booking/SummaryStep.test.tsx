import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorReply } from '@test/api-mock';
import {
  ALERT,
  AVAILABILITY_ROUTE,
  createAvailability,
  createBooking,
  createSlot,
  filterRequests,
  mockBookingApi,
  MONDAY,
  toInstant,
} from '@test/booking-replies';
import { renderScreen } from '@test/render-screen';
import { BookingScreen } from './BookingScreen';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function renderSummary(time = '14:00') {
  const start = toInstant(MONDAY, time);
  renderScreen(<BookingScreen />, {
    params: { businessId: 'business-1', serviceIds: 'haircut', start },
  });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Confirms the free 14:00 slot after the server's copy of it has become `slot`. */
async function confirmChangedSlot(code, slot) {
  mockBookingApi();
  renderSummary();
  const confirmButton = await findButton('Confirm');
  mockBookingApi({
    'POST /bookings': createErrorReply(409, code),
    [AVAILABILITY_ROUTE]: createAvailability({ [MONDAY]: [slot] }),
  });
  await userEvent.press(confirmButton);
}

test('books the slot at the total that it shows', async () => {
  const requests = mockBookingApi({ 'POST /bookings': createBooking() });
  renderSummary();

  await userEvent.press(await findButton('Confirm'));

  await screen.findByText('The chair is yours!');
  expect(filterRequests(requests, 'POST /bookings')[0].body).toEqual({
    businessId: 'business-1',
    serviceIds: ['haircut'],
    resourceId: null,
    start: '2027-01-11T11:00:00.000Z',
    expectedTotalKurus: 25000,
  });
});

test('the confirmation leads to My bookings with a toast', async () => {
  mockBookingApi({ 'POST /bookings': createBooking() });
  renderSummary();

  await userEvent.press(await findButton('Confirm'));

  await screen.findByText('Your booking is confirmed');
  expect(router.dismissTo).toHaveBeenCalledWith('/bookings?period=upcoming');
});

test('a retry sends the same Idempotency-Key', async () => {
  const requests = mockBookingApi({
    'POST /bookings': createErrorReply(500, 'internal_error'),
  });
  renderSummary();
  await userEvent.press(await findButton('Confirm'));

  await userEvent.press(await findButton('Try again'));

  const [firstKey, secondKey] = filterRequests(requests, 'POST /bookings').map(
    ({ headers }) => headers['idempotency-key'],
  );
  expect(firstKey).toHaveLength(36);
  expect(secondKey).toBe(firstKey);
});

test.each([
  ['14:00', 'Cancel by Monday, January 11, 12:00'],
  ['09:00', /The cancellation deadline has passed/],
])('states the cancellation deadline of %s', async (time, expectedText) => {
  mockBookingApi({
    [AVAILABILITY_ROUTE]: createAvailability({
      [MONDAY]: [createSlot(MONDAY, time)],
    }),
  });
  renderSummary(time);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says "Slot just taken" after slot_taken', async () => {
  await confirmChangedSlot('slot_taken', createSlot(MONDAY, '14:00', 'taken'));

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
});

test('shows the new total after price_changed', async () => {
  await confirmChangedSlot(
    'price_changed',
    createSlot(MONDAY, '14:00', 'free', 30000),
  );

  expect(
    await screen.findByText('New total: ₺300 (was ₺250)'),
  ).toBeOnTheScreen();
});

test.each([
  ['booking_limit_reached', 'View my bookings'],
  ['customer_blocked', 'Call the business'],
])('after %s offers "%s"', async (code, expectedLabel) => {
  mockBookingApi({ 'POST /bookings': createErrorReply(409, code) });
  renderSummary();

  await userEvent.press(await findButton('Confirm'));

  expect(await findButton(expectedLabel)).toBeOnTheScreen();
});

test('a link to a taken slot sets its alert in one tap', async () => {
  mockBookingApi({ 'POST /alerts': ALERT });
  renderSummary('15:00');

  await userEvent.press(await findButton('Alert me if it frees up'));

  expect(await screen.findByText('Alert set for 15:00')).toBeOnTheScreen();
});

test('a link to a slot that is no longer offered leads to the grid', async () => {
  mockBookingApi();
  renderSummary('07:00');

  await userEvent.press(await findButton('Choose another time'));

  expect(screen.getByRole('radio', { name: '14:00' })).toBeOnTheScreen();
});

test('cannot confirm while offline', async () => {
  mockBookingApi();
  renderSummary();
  await findButton('Confirm');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
