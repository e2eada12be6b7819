import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createErrorReply, mockApi } from '@test/api-mock';
import { BARBERSHOP } from '@test/booking-replies';
import { PANEL_PATH, replyWithAffectedBooking } from '@test/catalog-fixtures';
import { fillField, listWrites, pressControl } from '@test/editor-steps';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { SettingsScreen } from './SettingsScreen';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const BUSINESS = {
  ...BARBERSHOP,
  slotStepMin: 30,
  cancelCutoffMin: 120,
  isListed: true,
};

function renderSettings(replies = {}) {
  const requests = mockApi({
    'GET /businesses/business-1': BUSINESS,
    [`PATCH ${PANEL_PATH}`]: {},
    ...replies,
  });
  renderScreen(<SettingsScreen />, { membership: OWNER_MEMBERSHIP });
  return requests;
}

function pickPhoto(base64) {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ base64 }],
  });
  return pressControl('Add a photo');
}

test('saves the coordinates of a pasted map link', async () => {
  const requests = renderSettings();
  await pressControl(/Address and location/);

  await fillField('Map location', 'https://maps.apple.com/?ll=41.04,29.01');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(listWrites(requests)[0].body).toMatchObject({
    lat: 41.04,
    lng: 29.01,
  });
});

test.each([
  [/Slot interval/, 'Every 15 minutes', { slotStepMin: 15 }],
  [/Cancellation cutoff/, 'Until 24 hours before', { cancelCutoffMin: 1440 }],
])('%s saves "%s"', async (rowName, optionName, expectedBody) => {
  const requests = renderSettings();
  await pressControl(rowName);

  await pressControl(optionName, 'radio');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(listWrites(requests)[0].body).toEqual(expectedBody);
});

test('refuses a photo over 9 MB without uploading it', async () => {
  const requests = renderSettings();

  await pickPhoto('A'.repeat(12_000_004));

  expect(await screen.findByText(/up to 9 MB/)).toBeOnTheScreen();
  expect(listWrites(requests)).toEqual([]);
});

test("names the size limit when the server refuses a photo's size", async () => {
  renderSettings({
    [`PUT ${PANEL_PATH}/photo`]: createErrorReply(413, 'payload_too_large'),
  });

  await pickPhoto('AAAA');

  expect(await screen.findByText(/up to 9 MB/)).toBeOnTheScreen();
});

test('says when the business is not listed', async () => {
  renderSettings({
    'GET /businesses/business-1': { ...BUSINESS, isListed: false },
  });

  expect(await screen.findByText('You are not in Discover')).toBeOnTheScreen();
});

test('closing the business cannot keep its bookings', async () => {
  renderSettings({ [`DELETE ${PANEL_PATH}`]: replyWithAffectedBooking });

  await pressControl('Close the business for good');
  await pressControl('Close business');

  expect(
    await screen.findByRole('button', { name: 'Cancel the bookings' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Keep them and save' }),
  ).toBeNull();
});
