import { screen, userEvent } from '@testing-library/react-native';
import {
  AGENDA_ROUTE,
  createAgendaBooking,
  createAgendaReply,
} from '@test/agenda-factories';
import { mockApi } from '@test/api-mock';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { CalendarScreen } from './CalendarScreen';

const TWO_BOOKINGS = {
  '2027-01-11': {
    bookings: [
      createAgendaBooking(),
      createAgendaBooking({ id: 'booking-2', resourceId: 'Hakan' }),
    ],
  },
};

async function renderCalendar(overridesByDate) {
  mockApi({ [AGENDA_ROUTE]: createAgendaReply(overridesByDate) });
  renderScreen(<CalendarScreen />, { membership: OWNER_MEMBERSHIP });
  await screen.findByRole('radio', { name: 'Everyone' });
}

test('counts the bookings of the week without the previous Sunday', async () => {
  await renderCalendar({
    ...TWO_BOOKINGS,
    '2027-01-10': { bookings: [createAgendaBooking()] },
  });

  expect(screen.getByText('2 bookings')).toBeOnTheScreen();
});

test('the filter keeps the bookings of one resource', async () => {
  await renderCalendar(TWO_BOOKINGS);

  await userEvent.press(screen.getByRole('radio', { name: 'Hakan' }));

  expect(
    screen.getByRole('button', {
      name: 'Monday, January 11, Today, 1 booking',
    }),
  ).toBeOnTheScreen();
});

test('a day opens its agenda', async () => {
  await renderCalendar();

  await userEvent.press(
    screen.getByRole('button', { name: 'Thursday, January 14' }),
  );

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/agenda',
    params: { date: '2027-01-14' },
  });
});

test('a week closed from Monday to Wednesday shows three closed days', async () => {
  const closedDay = { isClosed: true };

  await renderCalendar({
    '2027-01-11': closedDay,
    '2027-01-12': closedDay,
    '2027-01-13': closedDay,
  });

  expect(screen.getAllByRole('button', { name: /Closed/ })).toHaveLength(3);
});

test('the next week loads its own days', async () => {
  await renderCalendar();

  await userEvent.press(screen.getByRole('button', { name: 'Next week' }));

  expect(
    await screen.findByRole('button', { name: 'Sunday, January 24' }),
  ).toBeOnTheScreen();
});
