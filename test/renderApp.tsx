import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import type { Services } from '../src/services/services';

/** Renders the whole app on `device`, such as the result of `createTestDevice()`, and waits for its first screen. */
export async function renderApp(device: { services: Services }): Promise<void> {
  render(<App services={device.services} />);
  await screen.findAllByRole('heading');
}
