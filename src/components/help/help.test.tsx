import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

// Jest has no native player, and importing the library asks for one.
jest.mock('expo-video', () => ({}));

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('a tutorial speaks in the user’s voice, and leaves their draft on the Keyboard', async () => {
  const { device, advance } = await renderApp({
    url: '/help',
    prepare: async ({ talk }) => talk.insert('My own words'),
  });
  await press('Your first message');
  await advance();
  for (const name of ['h', 'm', 'Speak', 'Clear', 'Undo', 'Hold', 'Skip', 'Done']) {
    await press(name);
    await advance(50);
  }
  await advance(1000);
  expect(device.sound.said).toMatchObject([{ text: 'Hm', voice: { id: 'en-voice' } }]);
  expect(screen.getByRole('button', { name: 'Your first message, Done' })).toBeOnTheScreen();

  await press('Back');
  fireEvent.press(screen.getByRole('tab', { name: 'Keyboard' }));
  expect(screen.getByLabelText('Message')).toHaveTextContent('My own words');
});

test('the calendar offers today and later, and marks the chosen day', async () => {
  await renderApp({ url: '/help/training' });
  expect(await screen.findByRole('radio', { name: /January 13/ })).toBeDisabled();
  await press('Next month');
  fireEvent.press(screen.getByRole('radio', { name: /February 3$/ }));
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Wednesday, February 3');
});
