import { fireEvent, screen } from 'expo-router/testing-library';

import { deviceVoice } from '@test/fakes/sound';
import { PERSONAL_VOICE } from '@test/fakes/speechModules';
import { renderApp } from '@test/renderApp';

test('the picker offers Personal Voice, says where to allow it, and chooses it once it is allowed', async () => {
  const { device, advance } = await renderApp({ url: '/settings/languages' });
  const allowed = [];
  device.sound.requestPersonalVoice = async () =>
    device.sound.setVoices([deviceVoice('Anna', 'en-GB'), ...allowed]);
  async function select(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advance(1000);
  }

  await select('Voice for English');
  await select('Use my Personal Voice');
  expect(screen.getByText(/open Accessibility/)).toBeTruthy();
  await select('OK');

  allowed.push(deviceVoice(PERSONAL_VOICE, 'en-US', { name: 'Mine' }));
  await select('Use my Personal Voice');
  expect(screen.getByRole('radio', { name: 'Mine, Personal Voice', checked: true })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Use my Personal Voice' })).toBeNull();
});
