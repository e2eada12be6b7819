import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  AGENDA_ROUTE,
  createAgendaBooking,
  createAgendaReply,
  createAgendaResource,
  setPhoneDimensions,
  toInstant,
} from '@test/agenda-factories';
import { createErrorReply, mockApi } from '@test/api-mock';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { queryClient } from '@/services/api/query-client';
import { AgendaScreen } from './AgendaScreen';

async function renderAgenda(overridesByDate, options) {
  mockApi({ [AGENDA_ROUTE]: createAgendaReply(overridesByDate) });
  renderScreen(<AgendaScreen />, { membership: OWNER_MEMBERSHIP, ...options });
  await screen.findByText(/^(No|\d+) bookings?$/);
}

function setClock(time, date) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(toInstant(time, date)));
}

function tapGrid(point) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('empty-cell-tap'), [point]),
  );
}

beforeAll(setPhoneDimensions);

test.each([
  [{}, 'Confirmed, Booked in the app'],
  [{ source: 'manual' }, 'Confirmed, Added by staff'],
  [{ source: 'manual', seriesId: 'series-1' }, 'Confirmed, Weekly'],
  [{ status: 'noshow' }, 'No-show, Booked in the app'],
])('labels a block with %j as "%s"', async (overrides, expectedEnding) => {
  await renderAgenda({
    '2027-01-11': { bookings: [createAgendaBooking(overrides)] },
  });

  expect(
    screen.getByRole('button', {
      name: `Burak Işık, 10:00 – 10:30, Emre, Haircut, ${expectedEnding}`,
    }),
  ).toBeOnTheScreen();
});

test.each([
  ['Lunch', 'Lunch'],
  ['', 'Break'],
])('shows a break labelled "%s" as "%s"', async (label, expectedText) => {
  const closedRanges = [
    {
      start: toInstant('13:00'),
      end: toInstant('14:00'),
      kind: 'break',
      label,
    },
  ];

  await renderAgenda({
    '2027-01-11': {
      resources: [createAgendaResource('Emre', { closedRanges })],
    },
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('draws the now line during opening hours', async () => {
  setClock('11:51');

  await renderAgenda();

  expect(screen.getByRole('timer', { name: 'Now: 11:51' })).toBeOnTheScreen();
});

test.each([
  ['01:00', 'Sunday, January 10'],
  ['02:00', 'Monday, January 11'],
])(
  'with Sunday open until 02:00, Monday %s opens on %s',
  async (time, expectedTitle) => {
    setClock(time);
    const opening = {
      start: toInstant('10:00', '2027-01-10'),
      end: toInstant('02:00'),
    };

    await renderAgenda({ '2027-01-10': { opening } });

    expect(
      screen.getByRole('heading', { name: expectedTitle }),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['2027-01-21', 'Thursday, January 21'],
  ['2027-02-31', 'Monday, January 11'],
  ['abc', 'Monday, January 11'],
])('the date parameter %s opens %s', async (date, expectedTitle) => {
  await renderAgenda({}, { params: { date } });

  expect(
    screen.getByRole('heading', { name: expectedTitle }),
  ).toBeOnTheScreen();
});

test('the week strip selects a day', async () => {
  await renderAgenda();

  await userEvent.press(
    screen.getByRole('radio', { name: 'Wednesday, January 13' }),
  );

  expect(router.setParams).toHaveBeenCalledWith({ date: '2027-01-13' });
});

test('an empty cell starts a manual booking at its resource and time', async () => {
  await renderAgenda();

  await tapGrid({ x: 200, y: 180 });

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/manual-booking',
    params: {
      date: '2027-01-11',
      resourceId: 'Hakan',
      start: toInstant('10:30'),
    },
  });
});

test("empty cells are counted from the opening's start", async () => {
  const opening = { start: toInstant('09:15'), end: toInstant('19:00') };
  await renderAgenda({ '2027-01-11': { opening } });

  await tapGrid({ x: 200, y: 160 });

  expect(router.push.mock.lastCall[0].params.start).toBe(toInstant('10:15'));
});

test('a tap just below a 15-minute block opens that booking', async () => {
  const bookings = [createAgendaBooking({ end: toInstant('10:15') })];
  await renderAgenda({ '2027-01-11': { bookings } });

  await tapGrid({ x: 20, y: 164 });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.getByRole('link', { name: /Burak Işık/ })).toBeOnTheScreen();
  expect(router.push).not.toHaveBeenCalled();
});

test("an hour's label gives way to the now label", async () => {
  setClock('12:11');

  await renderAgenda();

  const hourLabels = screen.getAllByText(/^1[1-3]:00$/, {
    includeHiddenElements: true,
  });
  expect(hourLabels.map(({ props }) => props.children)).toEqual([
    '11:00',
    '13:00',
  ]);
});

test('the current date is dropped from the route, so that the agenda follows the day', async () => {
  await renderAgenda({}, { params: { date: '2027-01-11' } });

  expect(router.setParams).toHaveBeenCalledWith({ date: undefined });
});

test('a closed day without bookings says so', async () => {
  await renderAgenda({ '2027-01-11': { isClosed: true, opening: null } });

  expect(screen.getByText('Closed on this day')).toBeOnTheScreen();
});

test('a closed day still shows its bookings', async () => {
  const bookings = [createAgendaBooking()];

  await renderAgenda({
    '2027-01-11': { isClosed: true, opening: null, bookings },
  });

  expect(screen.getByRole('button', { name: /^Burak Işık/ })).toBeOnTheScreen();
});

test('the agenda permission alone offers no way to add a booking', async () => {
  const membership = {
    ...OWNER_MEMBERSHIP,
    isOwner: false,
    permissions: ['agenda'],
  };

  await renderAgenda({}, { membership });

  expect(screen.queryByRole('button', { name: 'Add booking' })).toBeNull();
});

test('adding a booking is disabled while offline', async () => {
  await renderAgenda();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Add booking' })).toBeDisabled();
});

test('a failed load can be retried', async () => {
  mockApi({ [AGENDA_ROUTE]: createErrorReply(500, 'internal_error') });
  renderScreen(<AgendaScreen />, { membership: OWNER_MEMBERSHIP });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi({ [AGENDA_ROUTE]: createAgendaReply() });

  await userEvent.press(retryButton);

  expect(
    await screen.findByRole('heading', { name: 'Hakan' }),
  ).toBeOnTheScreen();
});

test('the bookingId parameter opens a booking that is no longer on the agenda', async () => {
  mockApi({
    [AGENDA_ROUTE]: createAgendaReply(),
    'GET /panel/businesses/business-1/bookings/booking-1': createAgendaBooking({
      status: 'cancelled',
      allowedStatuses: [],
      visitCount: 0,
      noShowCount: 0,
    }),
  });

  renderScreen(<AgendaScreen />, {
    membership: OWNER_MEMBERSHIP,
    params: { bookingId: 'booking-1' },
  });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
