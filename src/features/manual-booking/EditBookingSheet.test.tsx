import { screen, userEvent } from '@testing-library/react-native';
import { mockApi } from '@test/api-mock';
import {
  BOOKING,
  createQuote,
  FORM_REPLIES,
  HAIRCUT,
  listBodies,
  PANEL_PATH,
  SHAVE,
} from '@test/manual-booking-fixtures';
import { pressWhenEnabled } from '@test/press-when-enabled';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { EditBookingSheet } from './EditBookingSheet';

const UPDATE = `PATCH ${PANEL_PATH}/bookings/booking-1`;

function renderSheet() {
  const requests = mockApi({
    ...FORM_REPLIES,
    [UPDATE]: BOOKING,
    [`GET ${PANEL_PATH}/quote`]: ({ query }) =>
      createQuote(
        query.serviceIds === 'haircut,shave'
          ? { services: [HAIRCUT, SHAVE], totalKurus: 40000 }
          : {},
      ),
  });
  renderScreen(<EditBookingSheet booking={BOOKING} onClose={jest.fn()} />, {
    membership: OWNER_MEMBERSHIP,
  });
  return requests;
}

async function typePrice(text) {
  await userEvent.paste(await screen.findByLabelText('Final price (₺)'), text);
}

test('the price follows an added service', async () => {
  renderSheet();

  await pressWhenEnabled('checkbox', /Shave/);

  expect(await screen.findByDisplayValue('400')).toBeOnTheScreen();
});

test('a typed price survives a change of services', async () => {
  const requests = renderSheet();

  await typePrice('350.50');
  await pressWhenEnabled('checkbox', /Shave/);
  await pressWhenEnabled('button', 'Save');
  await screen.findByText('Booking updated');

  expect(listBodies(requests, UPDATE)).toMatchObject([
    { serviceIds: ['haircut', 'shave'], totalKurus: 35050 },
  ]);
});

test('an unreadable price is refused inline', async () => {
  renderSheet();

  await typePrice('abc');
  await pressWhenEnabled('button', 'Save');

  expect(
    await screen.findByText('Enter an amount such as 250 or 250.50.'),
  ).toBeOnTheScreen();
});

test('a booking without a service cannot be saved', async () => {
  renderSheet();

  await pressWhenEnabled('checkbox', /Haircut/);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test("a price's error survives a change of services", async () => {
  renderSheet();
  await typePrice('abc');
  await pressWhenEnabled('button', 'Save');

  await pressWhenEnabled('checkbox', /Shave/);
  await screen.findByRole('button', { name: 'Save', disabled: false });

  expect(
    screen.getByText('Enter an amount such as 250 or 250.50.'),
  ).toBeOnTheScreen();
});
