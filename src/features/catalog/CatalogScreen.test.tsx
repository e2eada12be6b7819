import { act, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import {
  CATALOG,
  PANEL_PATH,
  replyWithAffectedBooking,
} from '@test/catalog-fixtures';
import { fillField, listWrites, pressControl } from '@test/editor-steps';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { queryClient } from '@/services/api/query-client';
import { CatalogScreen } from './CatalogScreen';

function renderCatalog(replies = {}) {
  const requests = mockApi({
    [`GET ${PANEL_PATH}/catalog`]: CATALOG,
    ...replies,
  });
  renderScreen(<CatalogScreen />, { membership: OWNER_MEMBERSHIP });
  return requests;
}

test('an empty catalog offers to add a service', async () => {
  renderCatalog({
    [`GET ${PANEL_PATH}/catalog`]: { ...CATALOG, services: [] },
  });

  expect(await screen.findByText('No services yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a service' })).toBeEnabled();
});

test('search ignores Turkish case and diacritics', async () => {
  renderCatalog();
  await pressControl('Barbers', 'tab');

  await fillField('Search barbers', 'ismail');

  expect(screen.getByText('İsmail')).toBeOnTheScreen();
  expect(screen.queryByText('Emre')).toBeNull();
});

test('creates a service for the chosen barbers', async () => {
  const requests = renderCatalog({ [`POST ${PANEL_PATH}/services`]: {} });
  await pressControl('Add a service');

  await fillField('Service name', ' Coloring ');
  await fillField('Duration (min)', '45 min');
  await fillField('Price (₺)', '1,250.50');
  await pressControl('Emre', 'checkbox');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(listWrites(requests)[0].body).toEqual({
    name: 'Coloring',
    durationMin: 45,
    priceKurus: 125050,
    resourceIds: ['ismail'],
  });
});

test.each(['', '4', '481', '1.5'])(
  'refuses the duration "%s" inline',
  async (text) => {
    const requests = renderCatalog();
    await pressControl(/Haircut/);

    await fillField('Duration (min)', text);
    await pressControl('Save');

    expect(
      await screen.findByText('Enter minutes from 5 to 480.'),
    ).toBeOnTheScreen();
    expect(listWrites(requests)).toEqual([]);
  },
);

test('asks before an edited service is discarded', async () => {
  renderCatalog();
  await pressControl(/Haircut/);
  await fillField('Price (₺)', '300');

  await pressControl('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('deactivates a barber', async () => {
  const requests = renderCatalog({
    [`PATCH ${PANEL_PATH}/resources/emre`]: {},
  });
  await pressControl('Barbers', 'tab');
  await pressControl(/Emre/);

  await pressControl(/Open for bookings/, 'switch');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(listWrites(requests)[0].body.active).toBe(false);
});

test('deleting a service lists its future bookings first', async () => {
  renderCatalog({
    [`DELETE ${PANEL_PATH}/services/shave`]: replyWithAffectedBooking,
  });
  await pressControl(/Shave/);

  await pressControl('Delete');
  await screen.findByText('Delete this?');
  await pressControl('Delete');

  expect(await screen.findByText('Burak Işık')).toBeOnTheScreen();
});

test('saves a new order', async () => {
  const requests = renderCatalog({ [`PUT ${PANEL_PATH}/service-order`]: {} });
  await pressControl('Reorder');

  await pressControl('Move Shave up');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(listWrites(requests)[0].body.ids).toEqual(['shave', 'haircut']);
});

test('an overlapping price rule is refused in its sheet', async () => {
  renderCatalog({
    [`POST ${PANEL_PATH}/price-rules`]: createErrorReply(
      409,
      'price_rule_overlap',
    ),
  });
  await pressControl(/Haircut/);
  await pressControl('Add a special price');
  await screen.findByText('Regular price: ₺250');

  await fillField('Price (₺)', '300');
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/overlap/);
  expect(screen.getByText('Regular price: ₺250')).toBeOnTheScreen();
});

test('a service deleted by another member is not created again by its open editor', async () => {
  renderCatalog();
  await pressControl(/Shave/);
  const requests = mockApi({
    [`GET ${PANEL_PATH}/catalog`]: { ...CATALOG, services: [] },
  });
  await act(() => queryClient.invalidateQueries());
  await screen.findByText('No services yet', { includeHiddenElements: true });

  await pressControl('Save');

  await waitFor(() =>
    expect(listWrites(requests).map(({ route }) => route)).toEqual([
      `PATCH ${PANEL_PATH}/services/shave`,
    ]),
  );
});
