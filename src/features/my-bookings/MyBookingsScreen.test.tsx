import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl, Share } from 'react-native';
import {
  ALERT,
  createAlertList,
  createBooking,
  filterRequests,
  mockBookingApi,
  MONDAY,
  toInstant,
} from '@test/booking-replies';
import { renderScreen } from '@test/render-screen';
import { MyBookingsScreen } from './MyBookingsScreen';

const SHEET_PARAMS = { bookingId: 'booking-1' };

function renderBookings(items, { replies, params, calendar } = {}) {
  const requests = mockBookingApi({
    'GET /bookings': { items, nextCursor: null },
    'GET /bookings/booking-1': createBooking(),
    'DELETE /bookings/booking-1': {},
    ...replies,
  });
  const push = { getPermission: async () => 'granted' };
  renderScreen(<MyBookingsScreen />, {
    params,
    deviceServices: { calendar, push },
  });
  return requests;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('without bookings leads to Discover', async () => {
  renderBookings([]);

  await pressButton('Discover businesses');

  expect(router.navigate).toHaveBeenCalledWith('/');
});

test('cancels a booking after a confirmation', async () => {
  renderBookings([createBooking()]);
  await pressButton('Cancel');

  await pressButton('Cancel booking');

  expect(
    await screen.findByText('Your booking was cancelled'),
  ).toBeOnTheScreen();
});

test('keeps a booking when the confirmation is declined', async () => {
  const requests = renderBookings([createBooking()]);
  await pressButton('Cancel');

  await pressButton('Keep booking');

  expect(filterRequests(requests, 'DELETE /bookings/booking-1')).toEqual([]);
});

test('offers Call in place of Cancel after the deadline', async () => {
  renderBookings([createBooking({ start: toInstant(MONDAY, '09:00') })]);

  expect(await screen.findByRole('button', { name: 'Call' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test.each([
  ['07:45', 'Started'],
  ['08:45', 'In 45 min'],
  ['09:00', 'In 1 h'],
  ['10:30', 'In 2 h 30 min'],
])('at 08:00 a booking at %s reads "%s"', async (time, expectedText) => {
  renderBookings([createBooking({ start: toInstant(MONDAY, time) })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('marks an occurrence of a series', async () => {
  renderBookings([createBooking({ seriesId: 'series-1' })]);

  expect(await screen.findByText('Weekly')).toBeOnTheScreen();
});

test('books a past booking again with its services and barber', async () => {
  renderBookings([createBooking({ status: 'cancelled' })], {
    params: { period: 'past' },
  });

  await pressButton('Book again');

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/book/[businessId]',
    params: {
      businessId: 'business-1',
      serviceIds: 'haircut',
      resourceId: 'emre',
      step: 'time',
    },
  });
});

test('loads the next page at the end of the list', async () => {
  const secondBooking = createBooking({ id: 'booking-2', totalKurus: 99000 });
  const listBookings = ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [secondBooking], nextCursor: null }
      : { items: [createBooking()], nextCursor: 'page-2' };

  renderBookings([], { replies: { 'GET /bookings': listBookings } });

  expect(await screen.findByText('₺990')).toBeOnTheScreen();
});

test('a link opens a booking that is not in the list', async () => {
  renderBookings([], {
    params: SHEET_PARAMS,
    replies: {
      'GET /bookings/booking-1': createBooking({ status: 'cancelled' }),
    },
  });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('shares the time, total and location', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  renderBookings([createBooking()], { params: SHEET_PARAMS });

  await pressButton('Share');

  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'Usta Makas · Emre',
    'Tuesday, January 12, 14:00 – 14:30',
    'Total: ₺250',
    'Moda Caddesi No: 48, Kadıköy',
    'https://www.google.com/maps/search/?api=1&query=40.9833%2C29.0256',
  ]);
});

test("adds the booking to the phone's calendar", async () => {
  const calendar = { addEvent: jest.fn().mockResolvedValue() };
  renderBookings([createBooking()], { params: SHEET_PARAMS, calendar });

  await pressButton('Add to calendar');

  expect(calendar.addEvent.mock.calls[0][0]).toMatchObject({
    title: 'Usta Makas',
    location: 'Moda Caddesi No: 48, Kadıköy',
    start: '2027-01-12T11:00:00.000Z',
    end: '2027-01-12T11:30:00.000Z',
  });
});

test('says so when the calendar cannot be opened', async () => {
  const calendar = { addEvent: jest.fn().mockRejectedValue(new Error()) };
  renderBookings([createBooking()], { params: SHEET_PARAMS, calendar });

  await pressButton('Add to calendar');

  expect(
    await screen.findByText(/Could not open your calendar/),
  ).toBeOnTheScreen();
});

test('deletes an alert after a confirmation', async () => {
  renderBookings([], {
    replies: {
      'GET /alerts': createAlertList([ALERT]),
      'DELETE /alerts/alert-1': {},
    },
  });
  await pressButton('Delete alert: Monday, January 11, 15:00');

  await pressButton('Delete');

  expect(await screen.findByText('Alert deleted')).toBeOnTheScreen();
});

test('pull to refresh also reloads the alerts', async () => {
  const requests = renderBookings([createBooking()]);
  await screen.findByRole('button', { name: 'Cancel' });

  await act(async () =>
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );

  expect(filterRequests(requests, 'GET /alerts')).toHaveLength(2);
});

test('"Book again" is disabled while offline', async () => {
  renderBookings([createBooking({ status: 'completed' })]);
  const button = await screen.findByRole('button', { name: 'Book again' });

  act(() => onlineManager.setOnline(false));

  expect(button).toBeDisabled();
});
