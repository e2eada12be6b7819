import { screen, userEvent } from '@testing-library/react-native';
import { mockApi } from '@test/api-mock';
import { BOOKING, listBodies, PANEL_PATH } from '@test/manual-booking-fixtures';
import { pressWhenEnabled } from '@test/press-when-enabled';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { SeriesScreen } from './SeriesScreen';

const SKIP = `PATCH ${PANEL_PATH}/bookings/booking-1`;
const END = `DELETE ${PANEL_PATH}/series/series-1`;
const SERIES = {
  id: 'series-1',
  customerName: 'Burak Işık',
  customerPhone: null,
  resourceName: 'Hakan',
  serviceNames: ['Haircut'],
  weekday: 1,
  startTime: '10:00',
  agreedPriceKurus: null,
  endDate: null,
  nextStart: BOOKING.start,
};

function renderList(items = [SERIES]) {
  const requests = mockApi({
    [`GET ${PANEL_PATH}/series`]: { items },
    [`GET ${PANEL_PATH}/series/series-1`]: { ...SERIES, bookings: [BOOKING] },
    [SKIP]: BOOKING,
    [END]: {},
  });
  renderScreen(<SeriesScreen />, { membership: OWNER_MEMBERSHIP });
  return requests;
}

test('the empty list leads to the form', async () => {
  renderList([]);

  await pressWhenEnabled('button', 'New weekly booking');

  expect(router.push).toHaveBeenCalledWith('/new-series');
});

test('the search ignores Turkish letters and case', async () => {
  renderList([SERIES, { ...SERIES, id: 'series-2', customerName: 'Can Öz' }]);

  await userEvent.paste(
    await screen.findByLabelText('Search customers'),
    'ISIK',
  );

  expect(screen.getByText('Burak Işık')).toBeOnTheScreen();
  expect(screen.queryByText('Can Öz')).not.toBeOnTheScreen();
});

test('skipping a week cancels its booking', async () => {
  const requests = renderList();

  await pressWhenEnabled('button', 'Burak Işık, Every Monday 10:00, Hakan');
  await pressWhenEnabled('button', 'Skip Monday, January 11');
  await pressWhenEnabled('button', 'Skip week');
  await screen.findByText('Week skipped');

  expect(listBodies(requests, SKIP)).toMatchObject([{ status: 'cancelled' }]);
});

test('ending a series asks first', async () => {
  const requests = renderList();

  await pressWhenEnabled('button', 'Burak Işık, Every Monday 10:00, Hakan');
  await pressWhenEnabled('button', 'End weekly booking');

  expect(screen.getByText('End this weekly booking?')).toBeOnTheScreen();
  expect(listBodies(requests, END)).toEqual([]);
});
