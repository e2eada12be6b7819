import { screen } from '@testing-library/react-native';
import { mockApi } from '@test/api-mock';
import { CATALOG, PANEL_PATH } from '@test/catalog-fixtures';
import { listWrites, pickHour, pressControl } from '@test/editor-steps';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { ResourceHoursScreen } from './ResourceHoursScreen';

function renderResourceHours(resourceId = 'emre') {
  const requests = mockApi({
    [`GET ${PANEL_PATH}/catalog`]: CATALOG,
    [`PUT ${PANEL_PATH}/resources/emre/hours`]: {},
  });
  renderScreen(<ResourceHoursScreen />, {
    membership: OWNER_MEMBERSHIP,
    params: { resourceId },
  });
  return requests;
}

test("own hours start from the business's", async () => {
  const requests = renderResourceHours();

  await pressControl(/Same hours as the business/, 'switch');
  await pressControl('Monday', 'switch');
  await pressControl('Save');

  await screen.findByText('Hours saved');
  expect(listWrites(requests)[0].body.weeklyHours).toEqual([
    { day: 2, open: '10:00', close: '18:00' },
  ]);
});

test('a preset fills in a break', async () => {
  const requests = renderResourceHours();

  await pressControl('Add a break');
  await pressControl('Friday prayer');
  await pressControl('Done');
  await screen.findByText('Fri · 13:00 – 14:00');
  await pressControl('Save');

  await screen.findByText('Hours saved');
  expect(listWrites(requests)[0].body.breaks).toEqual([
    {
      label: 'Friday prayer',
      weekdays: [5],
      startTime: '13:00',
      endTime: '14:00',
    },
  ]);
});

test('refuses a break that ends when it starts', async () => {
  renderResourceHours();
  await pressControl('Add a break');
  await pickHour('Until: 13:00', '12');

  await pressControl('Done');

  expect(
    await screen.findByText('The start and end must differ.'),
  ).toBeOnTheScreen();
});

test('says when the resource no longer exists', async () => {
  renderResourceHours('deleted');

  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});
