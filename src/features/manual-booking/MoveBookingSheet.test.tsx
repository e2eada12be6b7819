import { pressControl } from '@test/editor-steps';
import { screen } from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import {
  BOOKING,
  createQuote,
  FORM_REPLIES,
  listBodies,
  PANEL_PATH,
  START_AT_10,
  START_AT_11,
} from '@test/manual-booking-fixtures';
import { pressWhenEnabled } from '@test/press-when-enabled';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { MoveBookingSheet } from './MoveBookingSheet';

const UPDATE = `PATCH ${PANEL_PATH}/bookings/booking-1`;

function renderSheet(replies = {}) {
  const requests = mockApi({ ...FORM_REPLIES, [UPDATE]: BOOKING, ...replies });
  renderScreen(
    <MoveBookingSheet
      booking={BOOKING}
      onMoved={jest.fn()}
      onClose={jest.fn()}
    />,
    {
      membership: OWNER_MEMBERSHIP,
    },
  );
  return requests;
}

test('an unchanged booking cannot be moved', async () => {
  renderSheet();

  await screen.findByRole('radio', { name: '10:00', checked: true });

  expect(screen.getByRole('button', { name: 'Move' })).toBeDisabled();
});

test('choosing another barber keeps the time', async () => {
  const requests = renderSheet();

  await pressWhenEnabled('radio', 'Emre');
  await pressWhenEnabled('button', 'Move');
  await screen.findByText('Booking moved');

  expect(listBodies(requests, UPDATE)).toEqual([
    { start: START_AT_10, resourceId: 'emre', expectedTotalKurus: 25000 },
  ]);
});

test('a changed price is shown before moving', async () => {
  renderSheet({
    [`GET ${PANEL_PATH}/quote`]: createQuote({ totalKurus: 30000 }),
  });

  await pressWhenEnabled('radio', '11:00');

  expect(
    await screen.findByText('The total was ₺250 and becomes ₺300.'),
  ).toBeOnTheScreen();
});

test('a price that changes after the quote is saved once confirmed', async () => {
  const errorReply = createErrorReply(409, 'price_changed', {
    totalKurus: 30000,
  });
  const requests = renderSheet({
    [UPDATE]: ({ body }) =>
      body.expectedTotalKurus === 30000 ? BOOKING : errorReply,
  });

  await pressWhenEnabled('radio', '11:00');
  await pressWhenEnabled('button', 'Move');
  await pressWhenEnabled('button', 'Save at the new price');
  await screen.findByText('Booking moved');

  expect(listBodies(requests, UPDATE).at(-1)).toEqual({
    start: START_AT_11,
    resourceId: 'hakan',
    expectedTotalKurus: 30000,
  });
});

test('asks before a chosen time is discarded', async () => {
  renderSheet();
  await pressWhenEnabled('radio', '11:00');

  await pressControl('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
