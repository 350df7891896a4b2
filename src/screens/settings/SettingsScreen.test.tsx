import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/fixtures';
import { renderAppOffline } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenSteps';
import { billing as productionBilling } from '../../adapters/billing';
import { listRateHistory } from '../../logbook/records/rateCommands';

async function openSettings() {
  const device = await createTestDevice();
  await renderAppOffline(device);
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  return device;
}

test('with the production billing adapter the paywall offers no purchase', async () => {
  const { services } = await openSettings();
  Object.assign(services.billing, productionBilling);

  pressButton('Go Premium');

  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('a rate change applies from 1 January by default', async () => {
  const { logbook } = await openSettings();
  pressButton(/^Rates/);
  pressButton('Change rates');

  fireEvent.changeText(screen.getByLabelText('Commute'), '38 ct');
  pressButton('Save rates');

  expect(listRateHistory(logbook)[0]).toMatchObject({ validFrom: '2027-01-01', rateCommuteCentPerKm: 38 });
});

test('deleting the account needs the whole word', async () => {
  await openSettings();
  pressButton('Data');
  pressButton(/^Delete account,/);

  fireEvent.changeText(screen.getByLabelText(/To confirm, type/), 'DELET');

  expect(screen.getByRole('button', { name: 'Delete account for good' })).toBeDisabled();
});
