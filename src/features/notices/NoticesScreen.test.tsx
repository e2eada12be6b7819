import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { mockApi } from '@test/api-mock';
import { createFakePush } from '@test/fake-push';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { NoticesScreen } from './NoticesScreen';

const AGENDA_TARGET = {
  type: 'agenda',
  businessId: 'business-1',
  date: '2027-01-13',
  bookingId: null,
};

function createNotice(overrides) {
  return {
    id: 'notice-1',
    kind: 'confirm',
    title: 'Booking confirmed',
    body: 'Usta Makas',
    target: { type: 'booking', bookingId: 'booking-1' },
    read: false,
    sentAt: '2027-01-11T04:30:00.000Z',
    ...overrides,
  };
}

function renderInbox(items, options) {
  const requests = mockApi({
    'GET /notices': { items, nextCursor: null },
    'GET /notices/unread-count': {
      count: items.filter(({ read }) => !read).length,
    },
    'POST /notices/notice-1/read': {},
    'POST /notices/read': {},
  });
  renderScreen(<NoticesScreen />, {
    deviceServices: { push: createFakePush() },
    ...options,
  });
  return () =>
    requests
      .map(({ route }) => route)
      .filter((route) => route.startsWith('POST'));
}

function findNotice() {
  return screen.findByRole('button', { name: /Booking confirmed/ });
}

test('shows an empty state without notices', async () => {
  renderInbox([]);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('groups notices by their day in Istanbul', async () => {
  renderInbox([
    createNotice({ id: 'a', sentAt: '2027-01-11T04:30:00.000Z' }),
    createNotice({ id: 'b', sentAt: '2027-01-10T21:00:00.000Z' }),
    createNotice({ id: 'c', sentAt: '2027-01-10T20:59:00.000Z' }),
  ]);

  await screen.findByText('23:59');

  const texts = screen
    .getAllByText(/^(Today|Yesterday|\d\d:\d\d)$/)
    .map(({ children }) => children[0]);
  expect(texts).toEqual(['Today', '07:30', '00:00', 'Yesterday', '23:59']);
});

test('labels only unread notices as unread', async () => {
  renderInbox([
    createNotice(),
    createNotice({ id: 'notice-2', title: 'Older', read: true }),
  ]);

  const unreadNotice = await screen.findByRole('button', { name: /^Unread/ });

  expect(unreadNotice).toHaveTextContent(/Booking confirmed/);
});

test('names the business that sent a broadcast', async () => {
  renderInbox([
    createNotice({ kind: 'broadcast', businessName: 'Moda Arena' }),
  ]);

  expect(await screen.findByText('Moda Arena')).toBeOnTheScreen();
});

test('marks an opened notice as read', async () => {
  const listWrites = renderInbox([createNotice()]);

  await userEvent.press(await findNotice());

  await waitFor(() =>
    expect(listWrites()).toEqual(['POST /notices/notice-1/read']),
  );
});

test('marks all notices as read', async () => {
  const listWrites = renderInbox([createNotice()]);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Mark all as read' }),
  );

  await waitFor(() => expect(listWrites()).toEqual(['POST /notices/read']));
});

test('opens a notice offline without a write', async () => {
  const listWrites = renderInbox([createNotice()]);
  const notice = await findNotice();
  act(() => onlineManager.setOnline(false));

  await userEvent.press(notice);

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/bookings',
    params: { bookingId: 'booking-1' },
  });
  expect(listWrites()).toEqual([]);
});

test("a freed slot opens that slot's summary", async () => {
  const start = '2027-01-11T12:00:00.000Z';
  const target = {
    type: 'slot',
    businessId: 'business-1',
    serviceIds: ['a', 'b'],
    resourceId: null,
    start,
  };
  renderInbox([createNotice({ kind: 'freed', target })]);

  await userEvent.press(await findNotice());

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/book/business-1',
    params: { serviceIds: 'a,b', start },
  });
});

test("a staff notice opens that day's agenda", async () => {
  renderInbox([createNotice({ target: AGENDA_TARGET })], {
    membership: OWNER_MEMBERSHIP,
  });

  await userEvent.press(await findNotice());

  expect(router.replace.mock.lastCall[0]).toEqual({
    pathname: '/agenda',
    params: { date: '2027-01-13' },
  });
});

test('a staff notice of a former member opens nothing', async () => {
  renderInbox([createNotice({ target: AGENDA_TARGET })]);

  await userEvent.press(await findNotice());

  expect(screen.getByText(/permission/)).toBeOnTheScreen();
  expect(router.replace).not.toHaveBeenCalled();
});
