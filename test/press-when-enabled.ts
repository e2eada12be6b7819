import { screen, userEvent } from '@testing-library/react-native';

/** Presses a control once it is on the screen and enabled. */
export async function pressWhenEnabled(role, name) {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}
