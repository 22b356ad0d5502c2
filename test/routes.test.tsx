import { screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';

import { DeadEnd } from '@/components/shell/DeadEnd';
import { TUTORIAL_NAMES, VIDEO_NAMES } from '@/services/help';
import { UNSORTED_ID } from '@/types/records';

import { layOut, renderApp } from './renderApp';

const ID = '0b0f6f3e-5d0c-4c56-9a59-0d5f1f6f0001';
const PARAMETERS = {
  '/phrases/[id]': [UNSORTED_ID],
  '/notes/[id]': [ID],
  '/help/tutorial/[name]': TUTORIAL_NAMES,
  '/help/video/[name]': VIDEO_NAMES.slice(0, 1),
};

const addresses = readdirSync('app/(communicator)', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .flatMap((route) =>
    route.includes('[') ? PARAMETERS[route].map((value) => route.replace(/\[\w+\]/, value)) : [route],
  );

/** A browser draws text that stands outside a Text. A phone does not. */
const strayText = (node) =>
  (node.children ?? []).flatMap((child) =>
    typeof child !== 'string' ? strayText(child) : node.type === 'Text' ? [] : [child],
  );

test.each(addresses)('%s opens', async (url) => {
  const { advance } = await renderApp({
    url,
    onboarded: url !== '/onboarding',
    async prepare({ history, library }) {
      await history.add('Good morning', 'en', { taught: false });
      await library.save([
        { kind: 'phrase', id: ID, fields: { categoryId: UNSORTED_ID, text: 'Tea', lang: 'en', order: 1 } },
        { kind: 'note', id: ID, fields: { text: 'Ask about the ramp' } },
      ]);
    },
  });
  layOut();
  await advance();

  expect(screen).toHavePathname(url);
  expect(screen.UNSAFE_queryByType(DeadEnd)).toBeNull();
  expect(screen.getAllByRole('button')).not.toHaveLength(0);
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
});
