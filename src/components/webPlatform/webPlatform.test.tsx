import { screen } from 'expo-router/testing-library';

import { renderApp } from '@test/renderApp';

test('on a phone, a link to the web platform leads to the Keyboard', async () => {
  await renderApp({ url: '/manage/access' });
  expect(screen).toHavePathname('/');
  expect(await screen.findByRole('tab', { name: 'Keyboard' })).toBeSelected();
});
