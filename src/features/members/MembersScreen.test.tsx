import { screen, userEvent } from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import { pressWhenEnabled } from '@test/press-when-enabled';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { MembersScreen } from './MembersScreen';

const MEMBERS_PATH = '/panel/businesses/business-1/members';
const MEMBER = {
  id: 'member-2',
  phone: '+905321112233',
  name: 'Selin',
  isOwner: false,
  isPending: false,
  permissions: ['agenda'],
};
const OWNER = {
  ...MEMBER,
  id: 'member-1',
  phone: '+905320000000',
  name: 'Kemal',
  isOwner: true,
};

async function renderMembers(member = MEMBER, replies = {}) {
  const requests = mockApi({
    [`GET ${MEMBERS_PATH}`]: { items: [OWNER, member], nextCursor: null },
    ...replies,
  });
  renderScreen(<MembersScreen />, { membership: OWNER_MEMBERSHIP });
  await screen.findByText('Kemal');
  return requests;
}

async function invitePhone(phone) {
  await pressWhenEnabled('button', 'Invite a member');
  await userEvent.paste(await screen.findByLabelText('Phone number'), phone);
  await pressWhenEnabled('button', 'Invite');
}

test("the owner's row cannot be edited", async () => {
  await renderMembers();

  expect(screen.queryByRole('button', { name: /Kemal/ })).toBeNull();
});

test('an invalid phone is refused inline', async () => {
  await renderMembers();

  await invitePhone('0532');

  expect(
    await screen.findByText('Enter a valid phone number.'),
  ).toBeOnTheScreen();
});

test('a phone that is already on the team is refused inline', async () => {
  await renderMembers(MEMBER, {
    [`POST ${MEMBERS_PATH}`]: createErrorReply(409, 'member_exists'),
  });

  await invitePhone('0532 111 22 33');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already/);
});

test('ticked permissions are saved', async () => {
  const route = `PATCH ${MEMBERS_PATH}/member-2`;
  const requests = await renderMembers(MEMBER, { [route]: MEMBER });

  await pressWhenEnabled('button', /Selin/);
  await pressWhenEnabled('checkbox', /^Reports/);
  await pressWhenEnabled('button', 'Save');

  await screen.findByText('Saved');
  expect(requests.find((request) => request.route === route).body).toEqual({
    name: 'Selin',
    permissions: ['agenda', 'reports'],
  });
});

test('a member needs at least one permission', async () => {
  await renderMembers();

  await pressWhenEnabled('button', /Selin/);
  await pressWhenEnabled('checkbox', /^Agenda/);
  await pressWhenEnabled('button', 'Save');

  expect(
    await screen.findByText('Choose at least one permission.'),
  ).toBeOnTheScreen();
});

test('a pending invitation cannot receive the business', async () => {
  await renderMembers({ ...MEMBER, isPending: true });

  await pressWhenEnabled('button', /Selin/);

  await screen.findByRole('button', { name: 'Withdraw invitation' });
  expect(
    screen.queryByRole('button', { name: 'Transfer ownership' }),
  ).toBeNull();
});

test('a member is removed after a confirmation', async () => {
  await renderMembers(MEMBER, { [`DELETE ${MEMBERS_PATH}/member-2`]: {} });

  await pressWhenEnabled('button', /Selin/);
  await pressWhenEnabled('button', 'Remove from team');
  await pressWhenEnabled('button', 'Remove');

  expect(await screen.findByText('Member removed')).toBeOnTheScreen();
});

test('closing an edited member asks first', async () => {
  await renderMembers();
  await pressWhenEnabled('button', /Selin/);
  await pressWhenEnabled('checkbox', /^Reports/);

  await pressWhenEnabled('button', 'Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
