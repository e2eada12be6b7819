import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { mockApi } from '@test/api-mock';
import {
  CATALOG,
  PANEL_PATH,
  replyWithAffectedBooking,
} from '@test/catalog-fixtures';
import { listWrites, pickHour, pressControl } from '@test/editor-steps';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { HoursScreen } from './HoursScreen';

const HOLIDAY = {
  id: 'closure-1',
  resourceName: null,
  startDate: '2027-03-09',
  endDate: '2027-03-11',
  reason: 'Bayram',
};

function renderHours(replies = {}) {
  const requests = mockApi({
    [`GET ${PANEL_PATH}/catalog`]: CATALOG,
    [`GET ${PANEL_PATH}/closures`]: { items: [HOLIDAY], nextCursor: null },
    [`PUT ${PANEL_PATH}/hours`]: {},
    [`POST ${PANEL_PATH}/closures`]: {},
    [`DELETE ${PANEL_PATH}/closures/closure-1`]: {},
    ...replies,
  });
  renderScreen(<HoursScreen />, { membership: OWNER_MEMBERSHIP });
  return requests;
}

async function openClosureSheet() {
  await pressControl('Holidays', 'tab');
  await pressControl('Add a holiday or closed time');
}

test("copies a day's hours to the chosen days", async () => {
  const requests = renderHours();

  await pressControl('Copy Monday to other days');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Copy');
  await pressControl('Save');

  await screen.findByText('Hours saved');
  expect(listWrites(requests)[0].body.weeklyHours).toEqual([
    { day: 0, open: '09:00', close: '19:00' },
    { day: 1, open: '09:00', close: '19:00' },
    { day: 2, open: '09:00', close: '19:00' },
  ]);
});

test('says when a day ends after midnight', async () => {
  renderHours();

  await pickHour('Monday closes: 19:00', '02');

  expect(screen.getByText('Ends at 02:00 the next day')).toBeOnTheScreen();
});

test("refuses hours that run into the next day's opening", async () => {
  const requests = renderHours();
  await pickHour('Monday opens: 09:00', '20');

  await pressControl('Save');

  expect(screen.getByText(/runs into the next day/)).toBeOnTheScreen();
  expect(listWrites(requests)).toEqual([]);
});

test('disables saving while offline', async () => {
  renderHours();
  await pressControl('Monday', 'switch');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  ['Keep them and save', 'keep'],
  ['Cancel the bookings', 'cancel'],
])(
  '"%s" repeats a change that hits bookings with onAffected=%s',
  async (label, onAffected) => {
    const requests = renderHours({
      [`PUT ${PANEL_PATH}/hours`]: replyWithAffectedBooking,
    });
    await pressControl('Tuesday', 'switch');
    await pressControl('Save');
    await screen.findByText('Tue, Jan 12, 14:30 · Emre');

    await pressControl(label);

    await screen.findByText('Hours saved');
    expect(listWrites(requests).map(({ query }) => query)).toEqual([
      {},
      { onAffected },
    ]);
  },
);

test('a holiday is sent as whole dates', async () => {
  const requests = renderHours();
  await openClosureSheet();

  await pressControl('Save');

  await screen.findByText('Closed to bookings');
  expect(listWrites(requests)[0].body).toEqual({
    startDate: '2027-01-12',
    endDate: '2027-01-12',
    resourceId: null,
    reason: '',
  });
});

test("one barber's closed time can run past midnight", async () => {
  const requests = renderHours();
  await openClosureSheet();

  await pressControl('Time range', 'tab');
  await pickHour('Until: 14:00', '01');
  await pressControl('Emre', 'radio');
  await pressControl('Save');

  await screen.findByText('Closed to bookings');
  expect(listWrites(requests)[0].body).toEqual({
    start: '2027-01-12T09:00:00.000Z',
    end: '2027-01-12T22:00:00.000Z',
    resourceId: 'emre',
    reason: '',
  });
});

test('a closed time after midnight is in the night of its date', async () => {
  const weeklyHours = [{ day: 2, open: '10:00', close: '02:00' }];
  const requests = renderHours({
    [`GET ${PANEL_PATH}/catalog`]: { ...CATALOG, weeklyHours },
  });
  await openClosureSheet();

  await pressControl('Time range', 'tab');
  await pickHour('From: 12:00', '01');
  await pickHour('Until: 14:00', '02');
  await screen.findByText('Wednesday, January 13, 01:00 · Tuesday night');
  await pressControl('Save');

  await screen.findByText('Closed to bookings');
  expect(listWrites(requests)[0].body).toMatchObject({
    start: '2027-01-12T22:00:00.000Z',
    end: '2027-01-12T23:00:00.000Z',
  });
});

test('refuses a closed time that has already ended', async () => {
  renderHours();
  await openClosureSheet();
  await pressControl('Time range', 'tab');
  Date.now.mockReturnValue(Date.parse('2027-01-12T11:00:00Z'));

  await pressControl('Save');

  expect(await screen.findByText(/already passed/)).toBeOnTheScreen();
});

test('deletes a holiday after confirmation', async () => {
  const requests = renderHours();
  await pressControl('Holidays', 'tab');

  await pressControl('Delete Mar 9 – Mar 11');
  await pressControl('Reopen');

  await screen.findByText('Open for bookings again');
  expect(listWrites(requests)[0].route).toBe(
    `DELETE ${PANEL_PATH}/closures/closure-1`,
  );
});
