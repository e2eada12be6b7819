import { screen, userEvent } from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import {
  FORM_REPLIES,
  listBodies,
  PANEL_PATH,
} from '@test/manual-booking-fixtures';
import { pressWhenEnabled } from '@test/press-when-enabled';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { NewSeriesScreen } from './NewSeriesScreen';

const CREATE = `POST ${PANEL_PATH}/series`;
const FREE_WEEK = { date: '2027-01-11', conflict: null };
const TAKEN_WEEK = { date: '2027-01-18', conflict: 'slot_taken' };

/** Opens the form and picks 09:00, which requests the preview. */
async function renderWithPreview(previewReply) {
  const requests = mockApi({
    ...FORM_REPLIES,
    [CREATE]: {},
    [`${CREATE}/preview`]: previewReply,
  });
  renderScreen(<NewSeriesScreen />, { membership: OWNER_MEMBERSHIP });
  await pressWhenEnabled('button', 'Time: Select');
  await pressWhenEnabled('button', 'Select · 09:00');
  return requests;
}

test('an open-ended series is saved with its agreed price', async () => {
  const requests = await renderWithPreview({
    occurrences: [FREE_WEEK],
    conflictCount: 0,
  });

  await userEvent.paste(screen.getByLabelText('Customer name'), 'Can Öz');
  await userEvent.paste(
    screen.getByLabelText('Agreed weekly price (₺)'),
    '200',
  );
  await pressWhenEnabled('button', 'Save');
  await screen.findByText('Weekly booking created');

  expect(listBodies(requests, CREATE)).toEqual([
    {
      customerName: 'Can Öz',
      serviceIds: ['haircut'],
      resourceId: 'emre',
      weekday: 1,
      startTime: '09:00',
      startDate: '2027-01-11',
      endDate: null,
      agreedPriceKurus: 20000,
      skipConflicts: false,
    },
  ]);
});

test('a series needs a customer name', async () => {
  await renderWithPreview({ occurrences: [FREE_WEEK], conflictCount: 0 });

  await pressWhenEnabled('button', 'Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('conflicts are listed before anything is saved', async () => {
  const requests = await renderWithPreview({
    occurrences: [FREE_WEEK, TAKEN_WEEK],
    conflictCount: 1,
  });

  await userEvent.paste(screen.getByLabelText('Customer name'), 'Can Öz');
  await pressWhenEnabled('button', 'Save');

  expect(
    await screen.findByText('Monday, January 18 · Taken'),
  ).toBeOnTheScreen();
  expect(listBodies(requests, CREATE)).toEqual([]);
});

test.each([
  [
    'No week is free. Choose another day or time.',
    { occurrences: [TAKEN_WEEK], conflictCount: 1 },
  ],
  [
    'No week falls between these dates. Change the dates.',
    createErrorReply(400, 'validation_failed'),
  ],
])('saving is disabled with "%s"', async (expectedMessage, previewReply) => {
  await renderWithPreview(previewReply);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
