import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@test/renderApp';

test('a deep link opens its tab', async () => {
  await renderApp({ url: '/settings' });
  expect(screen.getByRole('tab', { name: 'Settings', selected: true })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Appearance' })).toBeTruthy();
});

test('an unknown address leads back to the Keyboard', async () => {
  await renderApp({ url: '/nowhere' });
  expect(screen.getByRole('button', { name: 'Back to Keyboard' })).toBeTruthy();
});

test('a database from a newer release is explained and left alone, and talking is still offered', async () => {
  const { device, advance } = await renderApp({
    prepare: ({ db }) => db.write((sql) => sql.execAsync('PRAGMA user_version = 999')),
  });
  expect(screen.getByText(/saved by a newer Sayleaf/)).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Talk without saving' }));
  await advance();
  expect(screen.getByRole('button', { name: 'Start talking now' })).toBeTruthy();
  const file = await device.sqlite.open('sayleaf.db');
  expect(await file.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 999 }]);
});

test('a crash in one screen leaves a way back to the Keyboard, with the draft', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Broken = () => {
    throw new Error('broken');
  };
  const { advance } = await renderApp({
    url: '/history',
    screens: { '(communicator)/(tabs)/history': Broken },
    prepare: async ({ talk }) => talk.insert('My words'),
  });
  expect(screen.getByText('This screen stopped working')).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Back to Keyboard' }));
  await advance();
  expect(screen.getByLabelText('Message')).toHaveTextContent(/My words/);
});

test('VoiceOver’s escape gesture closes a dialog', async () => {
  const { advance } = await renderApp({ url: '/settings/languages' });
  fireEvent.press(screen.getByRole('button', { name: 'Primary language' }));
  await advance();
  fireEvent(screen.getByRole('radio', { name: 'English' }), 'accessibilityEscape');
  await advance();
  expect(screen.queryByRole('radio')).toBeNull();
});
