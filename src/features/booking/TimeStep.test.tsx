import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '@test/api-mock';
import {
  ALERT,
  AVAILABILITY_ROUTE,
  createAlertList,
  createAvailability,
  createBooking,
  createSlot,
  filterRequests,
  mockBookingApi,
  MONDAY,
  TUESDAY,
} from '@test/booking-replies';
import { renderScreen } from '@test/render-screen';
import * as touchableModule from '@/components/Touchable';
import { BookingScreen } from './BookingScreen';

const FULL_MONDAY = createAvailability({
  [MONDAY]: [createSlot(MONDAY, '15:00', 'taken')],
  [TUESDAY]: [createSlot(TUESDAY, '10:00')],
});

function renderGrid(params = { serviceIds: 'haircut', step: 'time' }) {
  renderScreen(<BookingScreen />, {
    params: { businessId: 'business-1', ...params },
  });
}

async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

function findBell(options = {}) {
  return screen.findByRole('checkbox', { name: /^15:00, taken/, ...options });
}

test('opens on the first day with a free slot', async () => {
  mockBookingApi({ [AVAILABILITY_ROUTE]: FULL_MONDAY });
  renderGrid();

  expect(
    await screen.findByRole('radio', { name: 'Tuesday, January 12, 1 free' }),
  ).toBeChecked();
});

test('says that a day is fully booked', async () => {
  mockBookingApi({ [AVAILABILITY_ROUTE]: FULL_MONDAY });
  renderGrid();

  await pressRadio('Monday, January 11, Full');

  expect(screen.getByText('Fully booked')).toBeOnTheScreen();
});

test('a closed day leads to the nearest free day', async () => {
  mockBookingApi({
    [AVAILABILITY_ROUTE]: createAvailability({
      [MONDAY]: [],
      [TUESDAY]: [createSlot(TUESDAY, '10:00')],
    }),
  });
  renderGrid();
  await pressRadio('Monday, January 11, Closed');

  await userEvent.press(
    screen.getByRole('button', { name: 'Nearest free day: Tomorrow' }),
  );

  expect(screen.getByRole('radio', { name: '10:00' })).toBeOnTheScreen();
});

test('changing the date sends no request', async () => {
  const requests = mockBookingApi();
  renderGrid();

  await pressRadio(/^Tuesday/);

  expect(screen.getByRole('radio', { name: '10:00' })).toBeOnTheScreen();
  expect(filterRequests(requests, AVAILABILITY_ROUTE)).toHaveLength(1);
});

test('selecting a slot renders only the previous and the new selection', async () => {
  const times = ['10:00', '11:00', '12:00', '13:00', '14:00'];
  const slots = [
    ...times.map((time) => createSlot(MONDAY, time)),
    createSlot(MONDAY, '15:00', 'taken'),
  ];
  mockBookingApi({
    [AVAILABILITY_ROUTE]: createAvailability({ [MONDAY]: slots }),
    'GET /alerts': createAlertList([ALERT]),
  });
  const renderSpy = jest.spyOn(touchableModule, 'Touchable');
  renderGrid();
  await findBell({ checked: true });
  await pressRadio('10:00');
  renderSpy.mockClear();

  await pressRadio('13:00');

  const renderedLabels = renderSpy.mock.calls.map(
    ([props]) => props['aria-label'],
  );
  expect(renderedLabels.filter((label) => /^\d\d:/.test(label))).toEqual([
    '10:00',
    '13:00',
  ]);
});

test("shows each slot's price when another date's differs", async () => {
  mockBookingApi({
    [AVAILABILITY_ROUTE]: createAvailability({
      [MONDAY]: [createSlot(MONDAY, '14:00')],
      [TUESDAY]: [createSlot(TUESDAY, '14:00', 'free', 30000)],
    }),
  });
  renderGrid();

  expect(
    await screen.findByRole('radio', { name: '14:00, ₺250' }),
  ).toBeOnTheScreen();
});

test('a booking cannot be moved to its own time', async () => {
  mockBookingApi({
    'GET /bookings/booking-1': createBooking({
      start: createSlot(MONDAY, '14:00').start,
    }),
  });
  renderGrid({ bookingId: 'booking-1' });

  await pressRadio('14:00');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

describe('the bell', () => {
  test('sets an alert on a taken slot', async () => {
    const requests = mockBookingApi({ 'POST /alerts': ALERT });
    renderGrid();

    await userEvent.press(await findBell());

    await screen.findByText('Alert set for 15:00');
    expect(filterRequests(requests, 'POST /alerts')[0].body).toEqual({
      businessId: 'business-1',
      serviceIds: ['haircut'],
      resourceId: null,
      start: '2027-01-11T12:00:00.000Z',
    });
  });

  test('clears an active alert', async () => {
    mockBookingApi({
      'GET /alerts': createAlertList([ALERT]),
      'DELETE /alerts/alert-1': {},
    });
    renderGrid();

    await userEvent.press(await findBell({ checked: true }));

    expect(await screen.findByText('Alert deleted')).toBeOnTheScreen();
  });

  test.each([
    ['alert_limit_reached', 'You can have at most 5 alerts. Delete one first.'],
    ['slot_already_held', 'You already have a booking at this time.'],
  ])('explains %s', async (code, expectedMessage) => {
    mockBookingApi({ 'POST /alerts': createErrorReply(409, code) });
    renderGrid();

    await userEvent.press(await findBell());

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('selects a slot that was freed meanwhile', async () => {
    mockBookingApi();
    renderGrid();
    const bell = await findBell();
    mockBookingApi({
      'POST /alerts': createErrorReply(409, 'slot_free'),
      [AVAILABILITY_ROUTE]: createAvailability({
        [MONDAY]: [createSlot(MONDAY, '15:00')],
      }),
    });

    await userEvent.press(bell);

    await waitFor(() =>
      expect(screen.getByRole('radio', { name: '15:00' })).toBeChecked(),
    );
    expect(screen.getByText(/This slot is free right now/)).toBeOnTheScreen();
  });
});
