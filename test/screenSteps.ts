import { act, fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Waits for the control, presses it, and lets the promises that the press starts settle. */
export async function findAndPress(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function typeText(label: string, text: string): void {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Types `text` and leaves the field. */
export function enterText(label: string, text: string): void {
  typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

/** Opens a trip from the list by its start time, whose default is that of `buildTrip`. */
export async function openTrip(startTime = '09:00'): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${startTime} –`) }));
  await screen.findByLabelText('Purpose');
}
