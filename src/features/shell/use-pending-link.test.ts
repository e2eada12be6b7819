import { renderHook } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { router } from '@test/router-mock';
import { usePendingLink } from './use-pending-link';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const BUSINESS_URL = 'sirasende://business/business-1';

function launchApp(url, hasAccess) {
  jest.clearAllMocks();
  Linking.getLinkingURL.mockReturnValue(url);
  return renderHook(usePendingLink, { initialProps: hasAccess }).rerender;
}

test('opens the launch link after the first sign-in only', () => {
  const setHasAccess = launchApp(BUSINESS_URL, false);

  for (const hasAccess of [true, false, true]) setHasAccess(hasAccess);

  expect(router.push.mock.calls).toEqual([['/business/business-1']]);
});

test('opens a link that arrives on the sign-in screen', () => {
  const setHasAccess = launchApp(null, false);

  Linking.addEventListener.mock.lastCall[1]({ url: BUSINESS_URL });
  setHasAccess(true);

  expect(router.push.mock.calls).toEqual([['/business/business-1']]);
});

test("leaves a signed-in user's link to the router", () => {
  launchApp(BUSINESS_URL, true);

  expect(router.push).not.toHaveBeenCalled();
});
