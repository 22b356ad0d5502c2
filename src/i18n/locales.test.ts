import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { LANGUAGE_TAGS } from '@/types/enums';
import { startRuntime } from '@test/runtime';

import { createI18n, stringsIn } from '.';
import { en } from './en';
import { TRANSLATIONS } from './translations';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const entriesOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entriesOf(value, `${prefix}${name}.`),
  );
const placeholdersOf = (text) => (text.match(/{{.*?}}/g) ?? []).sort();

const english = new Map(entriesOf(en));

describe.each(LANGUAGE_TAGS.filter((tag) => tag !== 'en'))('%s', (tag) => {
  const load = async () => new Map(entriesOf((await TRANSLATIONS[tag]()).default));

  test('has every key and plural form, and no other', async () => {
    const forms = new Intl.PluralRules(tag).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect([...(await load()).keys()].sort()).toEqual([...new Set(wanted)].sort());
  });

  test('keeps every placeholder, and leaves no sentence in English', async () => {
    for (const [key, text] of await load()) {
      const source = english.get(key.replace(PLURAL, '_other'));
      // Arabic and Hebrew write none, one and two without a numeral.
      const spelledOut = ['ar', 'he'].includes(tag) && /_(zero|one|two)$/.test(key) && !text.includes('{{');
      if (!spelledOut) expect(placeholdersOf(text), key).toEqual(placeholdersOf(source));
      if (/[a-z]+ [a-z]+ [a-z]+/i.test(source)) expect(text, key).not.toBe(source);
    }
  });
});

test('no key is unused', () => {
  const files = ['app', 'src'].flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => join(folder, file)),
  );
  const code = files
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  // In a template such as `help.steps.${name}`, each placeholder stands for one part of a key.
  const templates = Array.from(
    code.matchAll(/`(\w+\.(?:[\w.]|\$\{[^}]+\})+)`/g),
    ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '[^.]+')}$`),
  );
  const isUsed = (key) => code.includes(`'${key}'`) || templates.some((template) => template.test(key));
  const keys = [...english.keys()].map((key) => key.replace(PLURAL, ''));
  // The phones' permission prompts are read by the app's configuration.
  expect(keys.filter((key) => !key.startsWith('permissions.') && !isUsed(key))).toEqual([]);
});

test('Arabic counts in all six of its forms', async () => {
  const t = await stringsIn(createI18n(), 'ar');
  const forms = [0, 1, 2, 3, 11, 100].map(
    (count) => t('phrases.count', { count, returnDetails: true }).exactUsedKey,
  );
  expect(forms.map((key) => key.split('_')[1])).toEqual(['zero', 'one', 'two', 'few', 'many', 'other']);
});

test('the interface starts in the language of the device, follows the primary one and can be set apart', async () => {
  const { clock, device } = await startRuntime();
  const { i18n, languages, library } = await startRuntime({
    clock,
    device: { ...device, locales: () => ['eo', 'sv-FI'] },
  });
  expect(i18n.resolvedLanguage).toBe('sv');
  await library.saveSettings('profile', { primaryLang: 'ar' });
  await expect.poll(() => i18n.resolvedLanguage, { timeout: 20_000 }).toBe('ar');
  await languages.interfaceLang.set('en');
  await expect.poll(() => i18n.resolvedLanguage, { timeout: 20_000 }).toBe('en');
  expect(Object.keys(i18n.store.data).sort()).toEqual(['ar', 'en', 'sv']);
});
