import { layOut, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { UNSORTED_ID } from '@/types/records';

const ID = '0b0f6f3e-5d0c-4c56-9a59-0d5f1f6f0001';

async function start(url: string, unsavedText?: string) {
  const fields = { categoryId: UNSORTED_ID, text: 'Tack', lang: 'sv', symbol: '2615', order: 1 } as const;
  const app = await renderApp({
    url,
    async prepare({ keptDrafts, library }) {
      await library.save([{ kind: 'phrase', id: ID, fields }]);
      const phrase = library.store.getState().phrase.get(ID)!;
      if (unsavedText) keptDrafts.open(phrase).keep({ ...phrase, text: unsavedText });
    },
  });
  async function press(name: string, role = 'button') {
    layOut();
    fireEvent.press(screen.getByRole(role, { name }));
    await app.advance();
  }
  return { ...app, press };
}

test('a tile speaks in its own language and shows that it is playing', async () => {
  const { device, press, advance } = await start('/phrases');
  await press('Unsorted');
  await press('Tack');
  expect(device.sound.said).toMatchObject([{ text: 'Tack', voice: { id: 'sv-voice' } }]);
  expect(screen.getByRole('button', { name: 'Tack' })).toBeSelected();
  await advance(1000);
  expect(screen.getByRole('button', { name: 'Tack' })).not.toBeSelected();
});

test('a recording counts down, stops at 60 seconds and is kept', async () => {
  const { device, press, advance } = await start(`/edit/phrase?id=${ID}`);
  await press('Record');
  await advance(15_000);
  expect(screen.getByText('0:45 left')).toBeTruthy();
  const restored = device.sound.audioModeRestored;
  await advance(50_000);
  expect(screen.getByText('1:00')).toBeTruthy();
  expect(device.sound.audioModeRestored).toBe(restored + 1);
});

test('Save in the middle of a take saves the take', async () => {
  const { device, press, advance } = await start(`/edit/phrase?id=${ID}`);
  await press('Record');
  await advance(2000);
  await press('Save');
  await press('Unsorted');
  await press('Tack');
  expect([device.sound.played.length, device.sound.said.length]).toEqual([1, 0]);
});

test('leaving in the middle of a take frees the microphone and puts the take in Recently deleted', async () => {
  const { device, press, advance } = await start(`/edit/phrase?id=${ID}`);
  await press('Record');
  await advance(2000);
  for (const name of ['Back', 'Discard', 'Edit', 'Restore']) await press(name);
  expect(device.media.world.listening).toBe(false);
  expect(screen.getByText(/^Recording, set aside/)).toBeTruthy();
});

test.each(['Record', 'Camera', 'Gallery'])(
  '%s without permission links to the system settings',
  async (name) => {
    const { device, press } = await start(`/edit/phrase?id=${ID}`);
    device.media.world.permitted = false;
    await press(name);
    await press('Open settings', 'link');
    expect(device.media.world.opened).toEqual(['settings']);
  },
);

test.each([
  // The words that a save replaces are kept in the draft's place.
  [['Save'], 'Tack'],
  [['Back', 'Discard'], 'Nothing to restore'],
])('the editor comes back with a kept draft, which %s clears', async (names, left) => {
  const { press } = await start('/edit/deleted', 'Tack så mycket');
  await press('Tack så mycket');
  expect(screen.getByDisplayValue('Tack så mycket')).toBeTruthy();
  for (const name of names) await press(name);
  expect(screen.getByText(left)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Tack så mycket' })).toBeNull();
});

test('a double tap on Record leaves nothing to rescue', async () => {
  const { device, press, advance } = await start(`/edit/phrase?id=${ID}`);
  await press('Record');
  await advance(150);
  expect(device.media.world.remnants.size).toBe(1);
  await press('Stop');
  expect(device.media.world.remnants.size).toBe(0);
});

test('with only Unsorted, Edit leads to its phrases, whose colour can go back to the category’s', async () => {
  const { press } = await start('/phrases');
  for (const name of ['Edit', 'Unsorted', 'Tack']) await press(name);
  await press('Pink', 'radio');
  for (const name of ['Save', 'Tack']) await press(name);
  expect(screen.getByRole('radio', { name: 'Pink' })).toBeChecked();
  await press('The category’s colour', 'radio');
  for (const name of ['Save', 'Tack']) await press(name);
  expect(screen.getByRole('radio', { name: 'The category’s colour' })).toBeChecked();
});

describe('presses that come before the last one is stored', () => {
  const TEXTS = ['One', 'Two', 'Three'];

  async function startWithThree(url: string) {
    const phrases = TEXTS.map((text, order) => ({
      kind: 'phrase' as const,
      id: ID.replace(/1$/, String(order)),
      fields: { categoryId: UNSORTED_ID, text, lang: 'en' as const, order },
    }));
    const { advance } = await renderApp({ url, prepare: ({ library }) => library.save(phrases) });
    return async (role: string, ...names: string[]) => {
      layOut();
      for (const name of names) fireEvent.press(screen.getByRole(role, { name }));
      await advance();
    };
  }
  const expectOrder = (role: string, names: string[]) =>
    names.forEach((name, index) => expect(screen.getAllByRole(role)[index]).toHaveAccessibleName(name));

  test('each move a tile on, as far as the end', async () => {
    const press = await startWithThree(`/edit/board?category=${UNSORTED_ID}`);
    await press('button', 'Arrange');
    await press('checkbox', 'One');
    await press('button', 'Later', 'Later', 'Later');
    expectOrder('checkbox', ['Two', 'Three', 'One']);
  });

  test('pin phrases in the order of the presses', async () => {
    const press = await startWithThree('/settings/pinned');
    await press('button', 'Pin a phrase');
    await press('checkbox', 'Three', 'One');
    await press('button', 'Close');
    expectOrder('radio', ['Three', 'One']);
  });
});
