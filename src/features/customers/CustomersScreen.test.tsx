import { screen, userEvent } from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import { createCustomer } from '@test/customers';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { CustomersScreen } from './CustomersScreen';

function renderCustomers(reply) {
  mockApi({ 'GET /panel/businesses/business-1/customers': reply });
  renderScreen(<CustomersScreen />, { membership: OWNER_MEMBERSHIP });
}

function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

test('a card opens its customer', async () => {
  renderCustomers(createPage([createCustomer()]));

  await userEvent.press(
    await screen.findByRole('button', { name: /Burak Işık/ }),
  );

  expect(router.push).toHaveBeenCalledWith('/customer/customer-1');
});

test('a customer without a name gets a label', async () => {
  renderCustomers(createPage([createCustomer({ name: '', phone: null })]));

  expect(await screen.findByText('Unnamed customer')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  renderCustomers(({ query }) =>
    query.cursor === 'page-2'
      ? createPage([createCustomer({ id: 'customer-2', name: 'Can Öz' })])
      : createPage([createCustomer()], 'page-2'),
  );

  expect(await screen.findByText('Can Öz')).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  renderCustomers(({ query }) =>
    createPage(query.search === '0555' ? [] : [createCustomer()]),
  );
  await screen.findByText('Burak Işık');

  await userEvent.paste(
    screen.getByLabelText('Search by name or phone'),
    ' 0555 ',
  );

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('a business without customers has nothing to export', async () => {
  renderCustomers(createPage([]));

  await screen.findByText('No customers yet');

  expect(screen.queryByRole('button', { name: /Export/ })).toBeNull();
});

test('a refused read shows the forbidden state', async () => {
  renderCustomers(createErrorReply(403, 'forbidden'));

  expect(
    await screen.findByText('You cannot open this screen'),
  ).toBeOnTheScreen();
});
