import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { PAGES } from '../../src/components/webPlatform/pages';
import { EMERGENCIES, EVERYDAY_SETS } from '../../src/services/phrases/starters/everyday';
import { TILE_COLORS } from '../../src/theme/tokens';
import type { LanguageTag } from '../../src/types/enums';
import { registerAccount, submitCredentials } from './account';
import { typeAnyScript } from './keyboard';
import { onboard } from './onboarding';
import { visit } from './routes';
import { stringsOf } from './strings';
import { button } from './test';

const SETS = [...EVERYDAY_SETS, EMERGENCIES];
const COLORS = Object.values(TILE_COLORS);
const SHORTCUTS = ['notes', 'share', 'translate', 'aiChat', 'draw', 'yes', 'wait', 'sayAgain'];

function recordsIn(lang: LanguageTag) {
  const said = stringsOf(lang).phrases.starter;
  const wording = (key: string | number) =>
    said[String(key).replace('phrases.starter.', '') as keyof typeof said];
  const categories = SETS.map(({ name, icon }, order) => ({
    kind: 'category',
    id: randomUUID(),
    name: wording(name),
    icon,
    color: COLORS[order],
    order,
  }));
  const phrases = SETS.flatMap((set, place) =>
    set.tiles
      .filter((tile) => tile !== null)
      .map(({ text, symbol }, order) => ({
        kind: 'phrase',
        id: randomUUID(),
        categoryId: categories[place].id,
        text: wording(text),
        lang,
        symbol: order === 3 ? null : symbol,
        color: COLORS[order % COLORS.length],
        order,
      })),
  );
  const notes = [[said.pain, said.position, said.medicine], [said.understand]].map((lines) => ({
    kind: 'note',
    id: randomUUID(),
    text: lines.join('\n'),
    lang,
  }));
  const others = [
    { kind: 'profile', id: 'profile', primaryLang: lang, secondaryLang: lang === 'en' ? 'sv' : 'en' },
    { kind: 'substitution', id: randomUUID(), use: 'abbreviation', lang, from: 'gmt', to: said.giveMeTime },
    ...SHORTCUTS.map((id, order) => ({ kind: 'shortcut', id, enabled: true, order })),
  ];
  return { categories, phrases, notes, others };
}

/** An account with phrases, notes and a full shortcut bar, and the ids of a few things to open in it. */
export async function accountInUse(page: Page, lang: LanguageTag = 'en') {
  const records = recordsIn(lang);
  const account = await registerAccount(page);
  await account.push(...Object.values(records).flat());
  const category = records.categories[1].id;
  const phrases = records.phrases.filter(({ categoryId }) => categoryId === category);
  return { account, category, phrases, note: records.notes[0].id };
}

type Home = Awaited<ReturnType<typeof accountInUse>>;

/** Signs a fresh install in to such an account, with one message in its history and another begun. */
export async function moveIn(page: Page, lang: LanguageTag = 'en'): Promise<Home> {
  await onboard(page);
  const home = await accountInUse(page, lang);
  await visit(page, '/settings/account');
  await button(page, 'Sign in').click();
  await submitCredentials(page, home.account);
  const merge = button(page, 'Add to the account');
  const synced = page.getByText(stringsOf(lang).account.status.idle, { exact: true });
  await merge.or(synced).waitFor();
  if (await merge.isVisible()) await merge.click();
  await synced.waitFor();

  await visit(page, '/');
  const { common } = stringsOf(lang);
  await typeAnyScript(page, home.phrases[3].text);
  for (const name of [common.speak, common.clear]) await button(page, name).click();
  await typeAnyScript(page, home.phrases[1].text);
  return home;
}

/** The addresses that show a route with something in it. */
export function addressesOf(pattern: string, { category, phrases, note }: Home): string[] {
  const known: Record<string, string[]> = {
    '/phrases/[id]': [`/phrases/${category}`],
    '/notes/[id]': [`/notes/${note}`],
    '/present': [pattern, `${pattern}?note=${note}`],
    '/edit/board': [pattern, `${pattern}?category=${category}`],
    '/edit/category': [`${pattern}?id=${category}`],
    '/edit/phrase': [`${pattern}?id=${phrases[2].id}`],
    '/help/tutorial/[name]': ['/help/tutorial/message', '/help/tutorial/recording'],
    '/help/video/[name]': ['/help/video/talking'],
    '/manage/[page]': [
      ...PAGES.slice(1).map(({ name }) => name),
      'account',
      'supporters',
      'people',
      'starters',
    ].map((name) => `/manage/${name}`),
    // It closes for good once it has been gone through.
    '/onboarding': [],
    '/+not-found': ['/nowhere'],
  };
  if (!known[pattern] && pattern.includes('[')) throw new Error(`Give ${pattern} an address in addressesOf.`);
  return known[pattern] ?? [pattern];
}
