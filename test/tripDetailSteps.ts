import { fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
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
