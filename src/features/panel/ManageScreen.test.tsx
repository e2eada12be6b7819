import { pressControl } from '@test/editor-steps';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { mockApi } from '@test/api-mock';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { queryClient } from '@/services/api/query-client';
import { ManageScreen } from './ManageScreen';

const MENU_TITLE =
  /^(Catalog|Hours|Weekly bookings|Members|Notify customers|Settings)$/;

async function renderMenu(overrides = {}, deviceServices = {}) {
  mockApi({
    'GET /businesses/business-1': { photoUrl: null },
    'DELETE /panel/businesses/business-1/membership': {},
    'GET /panel/businesses/business-1/exports/bookings': new ArrayBuffer(1),
  });
  renderScreen(<ManageScreen />, {
    membership: { ...OWNER_MEMBERSHIP, ...overrides },
    deviceServices,
  });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

function listMenuTitles() {
  return screen.queryAllByText(MENU_TITLE).map((text) => text.props.children);
}

test('the owner sees every entry', async () => {
  await renderMenu();

  expect(listMenuTitles()).toEqual([
    'Catalog',
    'Hours',
    'Weekly bookings',
    'Members',
    'Notify customers',
    'Settings',
  ]);
});

test.each([
  ['agenda', []],
  ['catalog', ['Catalog']],
  ['hours', ['Hours']],
  ['bookings', ['Weekly bookings']],
  ['notify', ['Notify customers']],
])('a member with only %s sees %j', async (permission, expectedTitles) => {
  await renderMenu({ isOwner: false, permissions: [permission] });

  expect(listMenuTitles()).toEqual(expectedTitles);
});

test('an entry opens its screen', async () => {
  await renderMenu();

  await userEvent.press(screen.getByRole('button', { name: /^Catalog/ }));

  expect(router.push).toHaveBeenCalledWith('/catalog');
});

test('a member with only the bookings permission exports bookings', async () => {
  const shareFile = jest.fn();
  await renderMenu(
    { isOwner: false, permissions: ['bookings'] },
    { fileSharing: { shareFile } },
  );

  await pressControl(/^Export bookings/);
  await pressControl('Select');

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'bookings-2027-01-01-2027-01-11.csv' }),
    ),
  );
});

test('the owner cannot leave', async () => {
  await renderMenu();

  expect(screen.queryByRole('button', { name: 'Leave business' })).toBeNull();
});

test('a member who leaves returns to the customer side', async () => {
  await renderMenu({ isOwner: false });

  await userEvent.press(screen.getByRole('button', { name: 'Leave business' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Leave' }));

  await waitFor(() =>
    expect(router.replace).toHaveBeenCalledWith('/', expect.anything()),
  );
});
