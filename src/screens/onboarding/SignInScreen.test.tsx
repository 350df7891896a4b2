import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNodeServices } from '../../../dev/fakes/createNodeServices';
import type { RequestInterceptor } from '../../../dev/fakes/fakeNetwork';
import { answerWithError, interceptRequests } from '../../../test/networkFaults';
import { renderApp } from '../../../test/renderApp';

const acceptRequest: RequestInterceptor = async (config) => ({
  status: 204,
  statusText: '',
  data: '',
  headers: {},
  config,
});

async function submitEmail(answerRequest: RequestInterceptor) {
  const device = { services: await createNodeServices() };
  interceptRequests(device, 'POST /auth/code', answerRequest);
  await renderApp(device);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'lena@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return device;
}

test('the code field offers the number pad and one-time-code autofill', async () => {
  await submitEmail(acceptRequest);

  const codeField = await screen.findByLabelText('Sign-in code');

  expect(codeField).toHaveProp('inputMode', 'numeric');
  expect(codeField).toHaveProp('autoComplete', 'one-time-code');
});

test('a new code can be requested once the countdown has ended', async () => {
  const { services } = await submitEmail(acceptRequest);
  expect(await screen.findByRole('button', { name: 'Resend in 0:45' })).toBeDisabled();

  services.clock.advanceTime(45_000);
  const resendButton = await screen.findByRole('button', { name: 'Resend code' });
  await act(async () => fireEvent.press(resendButton));

  expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
});

test('Change e-mail returns to the typed address', async () => {
  await submitEmail(acceptRequest);

  fireEvent.press(await screen.findByRole('button', { name: 'Change e-mail' }));

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('lena@example.com');
});

test('a block of a day is stated in hours', async () => {
  await submitEmail(answerWithError(429, { code: 'too_many_attempts' }, { 'retry-after': '86400' }));

  expect(await screen.findByText('Too many attempts. Try again in 24 hours.')).toBeOnTheScreen();
});
