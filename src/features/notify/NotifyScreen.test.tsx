import { screen, userEvent } from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { NotifyScreen } from './NotifyScreen';

const BROADCASTS_PATH = '/panel/businesses/business-1/broadcasts';
const ALLOWED_STATUS = {
  recipientCount: 42,
  nextAllowedAt: null,
  lastBroadcast: null,
};
const BROADCAST = {
  id: 'broadcast-1',
  title: 'Open on Sunday',
  body: 'See you there.',
  recipientCount: 42,
  sentAt: '2027-01-11T04:30:00.000Z',
};
const LIMITED_STATUS = {
  recipientCount: 42,
  nextAllowedAt: '2027-01-11T21:00:00.000Z',
  lastBroadcast: BROADCAST,
};

function renderNotify(statusReply, sendReply) {
  mockApi({
    [`GET ${BROADCASTS_PATH}/status`]: statusReply,
    [`POST ${BROADCASTS_PATH}`]: sendReply,
  });
  renderScreen(<NotifyScreen />, { membership: OWNER_MEMBERSHIP });
}

async function fillForm(title, body) {
  await userEvent.paste(await screen.findByLabelText('Title'), title);
  await userEvent.paste(screen.getByLabelText('Message'), body);
}

async function sendDraft() {
  await fillForm('Late hours', 'Open until ten.');
  await userEvent.press(
    screen.getByRole('button', { name: 'Send announcement' }),
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Send' }));
}

test('the preview shows the text as the push will', async () => {
  renderNotify(ALLOWED_STATUS);

  await fillForm('Late hours', 'Open until ten.');

  expect(screen.getByLabelText('Preview')).toHaveTextContent(
    /Usta Makas: Late hours.*Open until ten\./,
  );
});

test('a body over 200 characters is counted and refused', async () => {
  renderNotify(ALLOWED_STATUS);

  await fillForm('Late hours', 'a'.repeat(201));

  expect(screen.getByText('201/200')).toBeOnTheScreen();
  expect(
    await screen.findByText('Use at most 200 characters.'),
  ).toBeOnTheScreen();
});

test('a confirmed broadcast reports its recipients', async () => {
  renderNotify(ALLOWED_STATUS, BROADCAST);

  await sendDraft();

  expect(await screen.findByText('Sent to 42 customers')).toBeOnTheScreen();
});

test('nothing can be sent without recipients', async () => {
  renderNotify({ ...ALLOWED_STATUS, recipientCount: 0 });

  await screen.findByText('No recipients yet');

  expect(
    screen.getByRole('button', { name: 'Send announcement' }),
  ).toBeDisabled();
});

test("after the day's broadcast, the next possible time replaces the form", async () => {
  renderNotify(LIMITED_STATUS);

  expect(
    await screen.findByText('Next one possible: Tomorrow 00:00'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('the draft stays when another member sent first', async () => {
  const statusReply = jest
    .fn(() => LIMITED_STATUS)
    .mockReturnValueOnce(ALLOWED_STATUS);
  renderNotify(statusReply, createErrorReply(409, 'broadcast_limit_reached'));

  await sendDraft();

  await screen.findByText('Next one possible: Tomorrow 00:00');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Open until ten.',
  );
});

test('the form returns once the next possible time has passed', async () => {
  Date.now.mockReturnValue(Date.parse(LIMITED_STATUS.nextAllowedAt));

  renderNotify(LIMITED_STATUS);

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  expect(screen.queryByText(/Next one possible/)).toBeNull();
});
