// What happens under each caption. Every video starts on the Keyboard of a fresh install.
import type { Locator } from '@playwright/test';

import type { CaptionOf, VideoName } from '@/services/help/videos';

import { chip, key, rowWord } from '../../e2e/support/keyboard';
import { field } from '../../e2e/support/phrases';
import { lit, pass, switchUser } from '../../e2e/support/switch';
import { button } from '../../e2e/support/test';
import type { Camera } from './camera';
import { switchMark, voiceMark } from './marks';

export const SPEECH_MS = 900;
const MOST_SCAN_STEPS = 40;
/** Under scanning, where a mark hides neither the message nor the chips. */
const ON_SHEET = { x: 270, y: 60 };

type Storyboard<Name extends VideoName> = Record<CaptionOf<Name>, (camera: Camera) => Promise<unknown>>;

const tab = ({ page }: Camera, name: string) => page.getByRole('tab', { name });

async function touchEach({ page, touch }: Camera, ...names: string[]) {
  for (const name of names) await touch(button(page, name));
}

/** Types each word only until it is suggested, so the video holds whatever the suggestions are. */
async function write(
  { page }: Camera,
  words: string[],
  choose: (control: Locator) => Promise<void>,
  typed = 0,
) {
  for (const word of words) {
    const letters = [...word.toLowerCase().slice(word === words[0] ? typed : 0)];
    while (letters.length > 0 && !(await chip(page, word).isVisible()))
      await choose(key(page, letters.shift()!));
    await choose((await chip(page, word).isVisible()) ? chip(page, word) : key(page, 'space'));
  }
}

async function hear({ page, shoot }: Camera, x: number, y: number) {
  await shoot(3, { marks: voiceMark(x, y) });
  await pass(page, SPEECH_MS);
}

/** Scans to a control with one switch, which is drawn at this height. */
async function scanTo({ page, shoot }: Camera, control: Locator, y = ON_SHEET.y) {
  const user = switchUser(page);
  const showSwitch = (pressed: boolean) =>
    shoot(1, { marks: switchMark(ON_SHEET.x, y, pressed), sign: control });
  for (let step = 0; step < MOST_SCAN_STEPS; step++) {
    await showSwitch(false);
    if ((await control.and(lit(page)).count()) === 0) {
      await user.move();
      continue;
    }
    const alone = (await lit(page).count()) === 1;
    await showSwitch(true);
    await user.select();
    if (alone) return;
  }
  throw new Error(`Scanning never reached ${String(control)}`);
}

const talking: Storyboard<'talking'> = {
  async keys({ page, shoot, touch }) {
    await shoot(2, { sign: chip(page, 'I') });
    for (const name of [...'could', 'space']) await touch(key(page, name), 0.4);
  },
  chips: (camera) => write(camera, ['you', 'please'], camera.touch),
  async row({ page, shoot, touch }) {
    // A rebuilt English pack may offer other words.
    for (const words of ['get me a', 'glass of water']) await touch(rowWord(page, words), 2);
    await shoot(1);
  },
  async speak(camera) {
    await touchEach(camera, 'question mark', 'Speak');
    await hear(camera, 290, 140);
  },
  async large(camera) {
    await touchEach(camera, 'Show large');
    await camera.touch(button(camera.page, 'Close'), 4);
  },
  async history(camera) {
    await camera.touch(tab(camera, 'History'));
    await camera.shoot(5, { sign: camera.page.getByRole('button', { name: /^Could you please/ }) });
  },
};

const OWN_PHRASE = 'Strong coffee, no sugar';

const phrases: Storyboard<'phrases'> = {
  async starters(camera) {
    await camera.touch(tab(camera, 'Phrases'));
    await touchEach(camera, 'Choose starter phrases');
    for (const name of ['Emergencies', 'Greetings', 'Care and comfort', 'Food'])
      await camera.touch(camera.page.getByRole('checkbox', { name }), 0.3);
    await touchEach(camera, 'Add');
  },
  async tiles(camera) {
    await camera.touch(button(camera.page, 'Food'), 2);
    await camera.touch(button(camera.page, 'A cup of tea, please'), 2);
    await hear(camera, 195, 136);
  },
  add: (camera) => touchEach(camera, 'Edit', 'Add'),
  async write({ page, shoot, touch }) {
    await touch(field(page, 'What it says'));
    for (const letters of OWN_PHRASE.match(/.{1,2}/g) ?? []) {
      await page.keyboard.type(letters);
      await shoot(0.3);
    }
    await touch(page.getByRole('button', { name: 'Use the symbol for' }));
    await shoot(2);
  },
  async saved(camera) {
    const { page, shoot } = camera;
    await touchEach(camera, 'Save', 'Done');
    await shoot(1, { sign: button(page, 'Edit') });
    if (!(await button(page, OWN_PHRASE).isVisible())) await touchEach(camera, 'Next page');
    await touchEach(camera, OWN_PHRASE);
    await hear(camera, 290, 340);
  },
};

const scanning: Storyboard<'scanning'> = {
  async openScanning(camera) {
    await camera.touch(tab(camera, 'Settings'));
    await touchEach(camera, 'Access', 'Scanning');
  },
  async preset(camera) {
    await touchEach(camera, 'One switch');
    for (const pressed of [false, true]) await camera.shoot(1, { marks: switchMark(280, 260, pressed) });
    await switchUser(camera.page).select();
    await touchEach(camera, 'Use these settings');
  },
  keep: (camera) => scanTo(camera, button(camera.page, 'Keep'), 570),
  async rows(camera) {
    const user = switchUser(camera.page);
    for (const way of ['Back', 'Back', tab(camera, 'Keyboard')]) await user.pick(way);
    for (const letter of 'th') await scanTo(camera, key(camera.page, letter));
  },
  async everything(camera) {
    await write(camera, ['Thank', 'you'], (control) => scanTo(camera, control), 'th'.length);
    await scanTo(camera, button(camera.page, 'Speak'));
    await hear(camera, ON_SHEET.x, ON_SHEET.y);
  },
};

const appearance: Storyboard<'appearance'> = {
  async openAppearance(camera) {
    await camera.page.keyboard.type('Good morning, ');
    await camera.touch(tab(camera, 'Settings'));
    await touchEach(camera, 'Appearance');
  },
  async theme({ page, shoot, touch }) {
    for (const name of ['Low vision', 'High contrast', 'Dark'])
      await touch(page.getByRole('radio', { name, exact: true }), 2);
    await shoot(1);
  },
  async size(camera) {
    await touchEach(camera, 'Text size: More', 'Text size: More', 'Text size: More');
    await camera.shoot(1);
  },
  async everywhere(camera) {
    await touchEach(camera, 'Back');
    await camera.touch(tab(camera, 'Keyboard'), 2);
    await camera.shoot(5, { sign: button(camera.page, 'Speak') });
  },
};

export const STORYBOARDS: Record<VideoName, Partial<Storyboard<VideoName>>> = {
  talking,
  phrases,
  scanning,
  appearance,
};
