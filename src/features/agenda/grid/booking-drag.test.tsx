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
import { mockApi } from '@test/api-mock';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { AgendaScreen } from '../AgendaScreen';
import * as blockModule from './BookingBlock';

const UPDATE_ROUTE = 'PATCH /panel/businesses/business-1/bookings/booking-1';
const HOUR_HEIGHT = 104;
const FIRST_COLUMN_AT_TEN = { x: 20, y: HOUR_HEIGHT + 10 };

async function renderDay(day) {
  const requests = mockApi({
    [AGENDA_ROUTE]: createAgendaReply({ '2027-01-11': day }),
    [UPDATE_ROUTE]: createAgendaBooking(),
  });
  renderScreen(<AgendaScreen />, { membership: OWNER_MEMBERSHIP });
  await screen.findByText(/^\d+ bookings?$/);
  return requests;
}

async function drag(start, translationX, translationY) {
  const events = [0, 0, 0.25, 0.5, 0.75, 1, 1].map((progress) => ({
    ...start,
    translationX: translationX * progress,
    translationY: translationY * progress,
  }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('booking-drag'), events),
  );
}

function createBusyDay() {
  const resources = Array.from({ length: 12 }, (_, index) =>
    createAgendaResource(`Barber ${index + 1}`),
  );
  const bookings = Array.from({ length: 200 }, (_, index) => {
    const startMs =
      Date.parse(toInstant('09:00')) + Math.floor(index / 12) * 1_800_000;
    return createAgendaBooking({
      id: `booking-${index + 1}`,
      resourceId: resources[index % 12].id,
      start: new Date(startMs).toISOString(),
      end: new Date(startMs + 1_800_000).toISOString(),
    });
  });
  return { resources, bookings };
}

beforeAll(setPhoneDimensions);

test('a confirmed drop saves the new time and resource', async () => {
  const requests = await renderDay({ bookings: [createAgendaBooking()] });

  await drag(FIRST_COLUMN_AT_TEN, 170, 1.25 * HOUR_HEIGHT);
  await userEvent.press(await screen.findByRole('button', { name: 'Move' }));

  await waitFor(() =>
    expect(
      requests.find(({ route }) => route === UPDATE_ROUTE)?.body,
    ).toMatchObject({
      start: toInstant('11:15'),
      resourceId: 'Hakan',
    }),
  );
});

test('a drop at the original position asks nothing', async () => {
  await renderDay({ bookings: [createAgendaBooking()] });

  await drag(FIRST_COLUMN_AT_TEN, 5, 5);

  expect(screen.queryByText('Move this booking?')).toBeNull();
});

test('a completed booking cannot be dragged', async () => {
  await renderDay({ bookings: [createAgendaBooking({ status: 'completed' })] });

  await drag(FIRST_COLUMN_AT_TEN, 0, HOUR_HEIGHT);

  expect(screen.queryByText('Move this booking?')).toBeNull();
});

test('a drag renders none of 200 blocks in 12 columns again', async () => {
  const blockSpy = jest.spyOn(blockModule, 'BookingBlock');
  await renderDay(createBusyDay());
  expect(blockSpy).toHaveBeenCalledTimes(200);

  await drag(FIRST_COLUMN_AT_TEN, 200, 2 * HOUR_HEIGHT);

  expect(screen.getByText(/To: 12:00 · Barber 3/)).toBeOnTheScreen();
  expect(blockSpy).toHaveBeenCalledTimes(200);
});
