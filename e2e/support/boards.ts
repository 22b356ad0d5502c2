import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TILE_COLORS } from '../../src/theme/tokens';
import { registerAccount } from './account';

const { yellow, green, blue, pink, purple, orange } = TILE_COLORS;

// prettier-ignore
const CORE = [
  [['I', '1F64B', yellow], ['want', '1F64F', green], ['more', '2795', blue]],
  [['you', '1FAF5', yellow], null, ['finished', '270B', blue]],
  [['not', '1F6AB', pink], ['like', '1F44D', green], ['what', '2753', purple]],
  [['Drinks', '1F9C3', orange]],
];

/** An account with Core words, which builds sentences in three fixed columns, has gaps and leads to Drinks. */
export async function accountWithCoreWords(page: Page) {
  const account = await registerAccount(page);
  const [core, drinks] = [randomUUID(), randomUUID()];
  const category = { kind: 'category', addsToMessage: true };
  const phrase = (fields: object) => ({ kind: 'phrase', id: randomUUID(), lang: 'en', order: 0, ...fields });
  await account.push(
    { ...category, id: core, name: 'Core words', icon: '1F4AC', color: yellow, order: 0, columns: 3 },
    { ...category, id: drinks, name: 'Drinks', icon: '1F9C3', color: orange, order: 1 },
    ...CORE.flatMap((tiles, row) =>
      tiles.flatMap((tile, column) => {
        if (!tile) return [];
        const [text, symbol, color] = tile;
        const link = text === 'Drinks' && { opensCategoryId: drinks, opensOnly: true };
        return phrase({ categoryId: core, text, symbol, color, position: { row, column }, ...link });
      }),
    ),
    ...['juice', 'tea', 'water'].map((text, order) => phrase({ categoryId: drinks, text, order })),
  );
  return account;
}
