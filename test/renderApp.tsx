import { render, screen } from '@testing-library/react-native';
import { type FakeServices } from '../dev/fakes/createFakeServices';
import { App } from '../src/App';
import type { Services } from '../src/services/services';

/** Renders the whole app on `device`, such as the result of `createTestDevice()`, and waits for its first screen. */
export async function renderApp(device: { services: Services }): Promise<void> {
  render(<App services={device.services} />);
  await screen.findAllByRole('heading');
}

/** Without a network, no debounced or retried sync updates the screens at a time that depends on the machine. */
export function renderAppOffline(device: { services: FakeServices }): Promise<void> {
  device.services.network.setOnline(false);
  return renderApp(device);
}
