import { fireEvent, screen, within } from 'expo-router/testing-library';

import { arrange, cuesOf } from '@/services/access/scanning/scanner';
import { keysFor } from '@/services/talk';
import { keyboardTree } from '@test/keyboardTree';
import { renderApp } from '@test/renderApp';

const press = (...names: string[]) => {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
};
const message = () => screen.getByLabelText('Message');

test('keys and a chip write a message, which is spoken and shown large', async () => {
  const { device, advance } = await renderApp();
  press('t', 'h', 'a', 'n', 'k', 'space', 'you', 'full stop', 'Speak');
  expect(screen.getByRole('button', { name: 'Stop' })).toBeTruthy();
  await advance(1000);
  expect(device.sound.said).toMatchObject([{ text: 'Thank you.' }]);

  press('Show large');
  expect(within(screen.getByLabelText('Show large')).getByText('Thank you.')).toBeTruthy();
});

test('a Bluetooth keyboard types through the field, and Enter speaks', async () => {
  const { device, advance } = await renderApp({
    prepare: ({ keyboardType }) => keyboardType.set('bluetooth'),
  });
  expect(screen.queryByRole('button', { name: 'space' })).toBeNull();
  for (const letter of 'hi') {
    const text = message().props.value + letter;
    fireEvent(message(), 'selectionChange', {
      nativeEvent: { selection: { start: text.length, end: text.length } },
    });
    fireEvent(message(), 'change', { nativeEvent: { text } });
  }
  fireEvent(message(), 'submitEditing');
  await advance(1000);
  expect(device.sound.said).toMatchObject([{ text: 'Hi' }]);
  expect(message().props.selection).toEqual({ start: 0, end: 2 });
});

test('the screen registers the scan tree that the benchmark walks', async () => {
  const { app, advance } = await renderApp({
    async prepare({ access, clock }) {
      access.adopt({ scanEnabled: true });
      await clock.advance(0);
    },
  });
  const { access, talk, i18n } = app.boot().store.getState().runtime;
  const names = (node) => node.children?.map(names) ?? cuesOf(node)[0].text;
  for (const letter of 'th') {
    press(letter);
    await advance();
    const walked = keyboardTree(talk.writer.store.getState(), keysFor('en', 'frequency'), 3, i18n.t);
    const [onScreen, inBenchmark] = [access.selector.registry.reach().tree, walked].map((tree) =>
      names(arrange(tree, 'rowColumn')),
    );
    // The tabs and the scan's tools follow.
    expect(onScreen.slice(0, -2)).toEqual(inBenchmark);
    expect([onScreen[0][3], onScreen[6]]).toEqual(['Speak', 'Undo']);
  }
});
