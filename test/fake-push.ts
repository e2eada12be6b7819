/** A PushService whose `permission` becomes `promptAnswer` when the system prompt is shown. */
export function createFakePush({
  permission = 'undetermined',
  promptAnswer = 'granted',
} = {}) {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => (permission = promptAnswer)),
    getToken: async () => ({ token: 'first-token', platform: 'ios' }),
    subscribeToToken: jest.fn(() => () => {}),
    subscribeToTaps: jest.fn(() => () => {}),
  };
}
