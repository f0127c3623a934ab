import { screen } from '@testing-library/react-native';
import { advanceTimers } from './advanceTimers';

/** Waits for the control, presses it and flushes the resulting updates. */
export async function pressControl(user, role, name) {
  await user.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function pressButtons(user, ...names) {
  for (const name of names) await pressControl(user, 'button', name);
}
