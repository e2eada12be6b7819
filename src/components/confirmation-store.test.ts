import { confirmDiscard } from './confirmation-store';

test('a confirmation that another replaces is declined', async () => {
  const firstConfirmation = confirmDiscard();

  void confirmDiscard();

  expect(await firstConfirmation).toBe(false);
});
