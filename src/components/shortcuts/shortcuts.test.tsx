import { fireEvent, screen, testRouter } from 'expo-router/testing-library';

import type { ShortcutType } from '@/types/records';
import { layOut, renderApp } from '@test/renderApp';

const button = (name: string) => screen.getByRole('button', { name });
const press = (...names: string[]) => names.forEach((name) => fireEvent.press(button(name)));

const renderWith = (...types: ShortcutType[]) =>
  renderApp({
    prepare: ({ library }) =>
      library.save(types.map((id, order) => ({ kind: 'shortcut', id, fields: { enabled: true, order } }))),
  });

test('acceptance check 9: with Share turned on, "Hello" reaches the share sheet', async () => {
  const { device, advance } = await renderWith('share');
  press(...'hello', 'Share');
  await advance();
  expect(device.sharing.offered).toEqual(['Hello']);
});

test('a note that is left without Done is kept, and can be put in the message', async () => {
  const { advance } = await renderWith('notes');
  press('Notes', 'New note', ...'tea');
  testRouter.back('/notes');
  await advance();
  layOut();
  fireEvent.press(await screen.findByRole('button', { name: 'Tea' }));
  press('Put in message');
  expect(screen.getByLabelText('Message')).toHaveTextContent('Tea');
});

test('a finger draws, and Undo takes back a Clear', async () => {
  const { advance } = await renderWith('draw');
  press('Draw');
  await advance();
  layOut();
  expect(button('Save to Notes')).toBeDisabled();

  const paper = screen.getByLabelText('Drawing');
  const touch = { identifier: '0', pageX: 30, pageY: 130, locationX: 14, locationY: 50 };
  fireEvent(paper, 'responderGrant', { nativeEvent: touch });
  fireEvent(paper, 'responderMove', { nativeEvent: { changedTouches: [{ ...touch, pageX: 130 }] } });
  fireEvent(paper, 'responderRelease');
  press('Clear');
  expect(button('Save to Notes')).toBeDisabled();
  press('Undo');
  expect(button('Save to Notes')).toBeEnabled();
  expect(paper.findByProps({ strokeLinecap: 'round' }).props.d).toMatch(/^M14 50.*L114 50$/);
  await advance();
});
