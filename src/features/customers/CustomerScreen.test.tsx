import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { mockApi } from '@test/api-mock';
import { createCustomer } from '@test/customers';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { CustomerScreen } from './CustomerScreen';

const CUSTOMER_PATH = '/panel/businesses/business-1/customers/customer-1';

/** Returns the list that collects the body of each update. */
async function renderCustomer(overrides = {}, membership = OWNER_MEMBERSHIP) {
  const customer = createCustomer(overrides);
  const updates = [];
  mockApi({
    [`GET ${CUSTOMER_PATH}`]: customer,
    [`GET ${CUSTOMER_PATH}/bookings`]: { items: [], nextCursor: null },
    [`PATCH ${CUSTOMER_PATH}`]: ({ body }) => {
      updates.push(body);
      return { ...customer, ...body };
    },
  });
  renderScreen(<CustomerScreen />, {
    membership,
    params: { customerId: 'customer-1' },
  });
  await screen.findByText('No bookings yet');
  return updates;
}

test.each(['Visits: 12', 'No-shows: 1', 'Total spent: ₺4,250.50'])(
  'the summary shows "%s"',
  async (label) => {
    await renderCustomer();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('a new booking starts with this customer', async () => {
  await renderCustomer();

  await userEvent.press(screen.getByRole('button', { name: 'New booking' }));

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/manual-booking',
    params: {
      customerId: 'customer-1',
      customerName: 'Burak Işık',
      customerPhone: '+905321112233',
      isCustomerBlocked: 'false',
    },
  });
});

test('a new booking needs the bookings permission', async () => {
  await renderCustomer({}, { ...OWNER_MEMBERSHIP, permissions: ['customers'] });

  expect(screen.queryByRole('button', { name: 'New booking' })).toBeNull();
});

test('a walk-in can be neither called nor blocked', async () => {
  await renderCustomer({ phone: null });

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a note on an unnamed customer is saved without a name', async () => {
  const updates = await renderCustomer({ name: '' });

  await userEvent.press(screen.getByRole('button', { name: /Add a note/ }));
  await userEvent.paste(
    await screen.findByLabelText('Private note'),
    'Prefers scissors',
  );
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  expect(updates).toEqual([{ note: 'Prefers scissors' }]);
});

test('declining the dialog blocks nobody', async () => {
  const updates = await renderCustomer();

  await userEvent.press(screen.getByRole('switch'));
  await userEvent.press(await screen.findByText('Cancel'));

  expect(updates).toEqual([]);
});

test('unblocking needs no confirmation', async () => {
  const updates = await renderCustomer({ isBlocked: true });

  await userEvent.press(screen.getByRole('switch'));

  await screen.findByText('Customer unblocked');
  expect(updates).toEqual([{ isBlocked: false }]);
});

test('blocking is disabled while offline', async () => {
  await renderCustomer();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('switch')).toBeDisabled();
});
