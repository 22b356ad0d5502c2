import { screen } from 'expo-router/testing-library';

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
