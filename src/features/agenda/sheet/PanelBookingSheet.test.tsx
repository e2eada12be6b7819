import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { createAgendaBooking, toInstant } from '@test/agenda-factories';
import { createErrorReply, mockApi } from '@test/api-mock';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { PanelBookingSheet } from './PanelBookingSheet';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const BOOKING_PATH = '/panel/businesses/business-1/bookings/booking-1';
const onClose = jest.fn();

async function renderSheet(
  overrides,
  { membership = OWNER_MEMBERSHIP, updateReply } = {},
) {
  const detail = createAgendaBooking({
    visitCount: 12,
    noShowCount: 1,
    allowedStatuses: ['completed', 'noshow', 'cancelled'],
    isEditable: true,
    ...overrides,
  });
  const requests = mockApi({
    [`GET ${BOOKING_PATH}`]: detail,
    [`PATCH ${BOOKING_PATH}`]: updateReply ?? detail,
  });
  renderScreen(<PanelBookingSheet bookingId="booking-1" onClose={onClose} />, {
    membership,
  });
  await screen.findByText('12 visits · 1 no-show');
  return requests;
}

function pressButton(name) {
  return userEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

function listUpdates(requests) {
  return requests.filter(({ body }) => body).map(({ body }) => body);
}

test.each([
  ['Mark completed', 'completed'],
  ['No-show', 'noshow'],
  ['Clear mark', 'confirmed'],
])('"%s" sets the status %s and closes the sheet', async (label, status) => {
  const requests = await renderSheet({ allowedStatuses: [status] });

  await pressButton(label);

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(listUpdates(requests)).toEqual([{ status }]);
});

test('offers no status that the server does not allow yet', async () => {
  await renderSheet({ allowedStatuses: ['cancelled'] });

  expect(
    screen.queryByRole('button', { name: /Mark completed|No-show/ }),
  ).toBeNull();
});

test('skipping a week of a series cancels that booking', async () => {
  const requests = await renderSheet({ seriesId: 'series-1' });

  await pressButton('Skip this week');
  await pressButton('Skip week');

  await screen.findByText('Week skipped');
  expect(listUpdates(requests)).toEqual([{ status: 'cancelled' }]);
});

test('declining the dialog keeps the booking', async () => {
  const requests = await renderSheet({ seriesId: 'series-1' });

  await pressButton('Skip this week');
  await pressButton('Keep booking');

  expect(listUpdates(requests)).toEqual([]);
});

test('a refused change is shown and the sheet stays open', async () => {
  await renderSheet({}, { updateReply: createErrorReply(409, 'slot_taken') });

  await pressButton('Mark completed');

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('Call dials the customer', async () => {
  await renderSheet();

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+905320001122');
});

test('a walk-in without a phone has no Call button', async () => {
  await renderSheet({ customerPhone: null });

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('the name opens the customer', async () => {
  await renderSheet();

  await userEvent.press(screen.getByRole('link', { name: /Burak Işık/ }));

  expect(router.push).toHaveBeenCalledWith('/customer/customer-1');
});

test('the name is no link without the customers permission', async () => {
  await renderSheet(
    {},
    { membership: { ...OWNER_MEMBERSHIP, permissions: ['bookings'] } },
  );

  expect(screen.queryByRole('link')).toBeNull();
});

test('offline, the booking from the agenda can still be read', () => {
  onlineManager.setOnline(false);

  renderScreen(
    <PanelBookingSheet
      bookingId="booking-1"
      listedBooking={createAgendaBooking()}
      onClose={onClose}
    />,
    { membership: OWNER_MEMBERSHIP },
  );

  expect(screen.getByText('10:00 – 10:30')).toBeOnTheScreen();
});

test.each([
  ['Move', 'Move booking'],
  ['Edit', 'Edit services and price'],
])('%s opens the sheet "%s"', async (label, expectedTitle) => {
  await renderSheet();

  await pressButton(label);

  expect(
    await screen.findByRole('heading', { name: expectedTitle }),
  ).toBeOnTheScreen();
});

test('a total that differs from the services is labelled', async () => {
  await renderSheet({ totalKurus: 20000 });

  expect(screen.getByText('Custom price')).toBeOnTheScreen();
});

test('a start after midnight shows its calendar date and its night', async () => {
  await renderSheet({
    start: toInstant('00:30', '2027-01-16'),
    end: toInstant('01:30', '2027-01-16'),
    businessDate: '2027-01-15',
  });

  expect(
    screen.getByText('Saturday, January 16 · Friday night · Emre'),
  ).toBeOnTheScreen();
});

test('closing the Move sheet returns to the booking', async () => {
  await renderSheet();
  await pressButton('Move');

  await pressButton('Close');

  expect(
    await screen.findByRole('button', { name: 'Mark completed' }),
  ).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
