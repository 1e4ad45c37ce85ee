import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the control with `role` and `name` is enabled, and presses it. */
export async function pressControl(name: string | RegExp, role: string): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl(name, 'button');
}
