import { screen, userEvent } from '@testing-library/react-native';

/** Presses the last matching control, which is the one in the topmost sheet. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1));
}

export async function fillField(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await userEvent.paste(fields.at(-1), text);
}

export async function pickHour(fieldName, hour) {
  await pressControl(fieldName);
  const [hourOption] = await screen.findAllByRole('radio', { name: hour });
  await userEvent.press(hourOption);
  await pressControl('Select');
}

export function listWrites(requests) {
  return requests.filter(({ route }) => !route.startsWith('GET'));
}
