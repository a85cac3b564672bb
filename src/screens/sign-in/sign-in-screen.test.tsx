import { fireEvent, screen } from '@testing-library/react-native';

import accounts from '@dev/accounts.json';
import { disconnectApi } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

function submitCredentials(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

beforeEach(() => renderScreen('SignIn'));

it('opens the dashboard for valid credentials with outer spaces', async () => {
  submitCredentials(' maya@lakeshore.example ', accounts.password);

  expect(await screen.findByText('Active vehicles')).toBeVisible();
});

it('shows the access message for an unknown account', async () => {
  submitCredentials('nobody@lakeshore.example', 'password');

  expect(await screen.findByText(/Ask your fleet admin for access/)).toBeVisible();
});

it('offers no sign-up option', () => {
  expect(screen.queryByText(/sign up|register|create an? account/i)).toBeNull();
});

it.each([
  ['', 'password', 'Enter your work e-mail.'],
  ['maya', 'password', 'Enter an address like name@company.com.'],
  ['maya@lakeshore.example', '', 'Enter your password.'],
])('rejects e-mail %j with password %j', async (email, password, expectedMessage) => {
  submitCredentials(email, password);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('keeps the input when the server is unreachable', async () => {
  disconnectApi();

  submitCredentials('maya@lakeshore.example', 'password');

  await screen.findByText(/Can't reach the server/);
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('maya@lakeshore.example');
});

it('reveals the password on request', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
