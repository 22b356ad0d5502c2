import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from 'expo-router/testing-library';

import { apiError } from '@/services/api';
import { renderApp } from '@test/renderApp';

const email = 'me@example.com';

/** The replies of a server that takes whatever it is sent. */
function answersOf(clock) {
  const serverTime = new Date(clock.now()).toISOString();
  const nothingNew = { records: [], unreadable: [], serverTime };
  return {
    register: jest.fn(async () => ({
      token: 'token',
      accountId: randomUUID(),
      email,
      recoveryCode: 'ABCD-EFGH',
    })),
    pull: jest.fn(async () => ({ ...nothingNew, more: false, cursor: serverTime })),
    push: jest.fn(async () => ({ ...nothingNew, refused: [] })),
  };
}

test('an account is created once the server can be reached, syncs, and a 401 only signs out', async () => {
  let server;
  const { advance, device } = await renderApp({
    url: '/settings/account',
    async prepare({ api, clock, library }) {
      server = Object.assign(api, answersOf(clock));
      await library.saveSettings('appearance', { theme: 'dark' });
    },
  });
  async function select(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advance(1000);
  }

  await select('Create an account');
  fireEvent.changeText(screen.getByLabelText('Email'), ' Me@Example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'short');
  await select('Create an account');
  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');

  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await select('Close');
  await select('Create an account');
  server.register.mockRejectedValueOnce(apiError('noConnection'));
  await select('Create an account');
  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be reached/);

  await select('Create an account');
  expect(server.register).toHaveBeenLastCalledWith({ email, password: 'long enough' });
  expect(screen.getByText('ABCD-EFGH')).toBeVisible();
  await select('I have saved it');
  await select('Add to the account');
  expect(screen.getByText('Up to date')).toBeVisible();
  expect(server.push.mock.calls[0][1]).toContainEqual(expect.objectContaining({ theme: 'dark' }));

  server.pull.mockRejectedValueOnce(apiError('signedOut'));
  await select('Sync now');
  expect(screen.getByText(/Everything is still on this device/)).toBeVisible();
  expect(await device.secrets.get('sayleaf.token')).toBeNull();
});
