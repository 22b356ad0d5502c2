import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@test/renderApp';
import { startRuntime } from '@test/runtime';

test('a newcomer sets up two languages, speaks, and says it again from History', async () => {
  const { device, clock, advance } = await renderApp({ onboarded: false });
  async function select(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advance(1000);
  }

  expect(screen.queryByText('Manage remotely')).toBeNull();
  await select('button', 'Continue');
  fireEvent.changeText(screen.getByLabelText('Search 43 languages'), 'sven');
  await select('radio', /Svenska/);
  await select('button', 'Continue');
  await select('button', 'Continue');
  await select('radio', 'sv-voice');
  await select('button', 'Continue');
  await select('button', 'Continue');
  await select('button', 'Start talking');

  await select('button', 'q');
  await select('button', 'Speak');
  await select('tab', 'History');
  await advance();
  await select('button', 'Q');
  expect(device.sound.said.map(({ text }) => text)).toEqual(['Q', 'Q']);

  // The epoch, so that these choices replace nothing in an account.
  const { library } = await startRuntime({ device, clock });
  expect(library.settings('profile')).toMatchObject({
    secondaryLang: 'sv',
    secondaryVoiceId: 'sv-voice',
    updatedAt: 0,
  });
});
