import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Library, SaveOptions } from '@/services/library';
import type { LocalValues } from '@/services/localValues';
import { lettersByUse } from '@/services/prediction';
import { layoutFor, type Arrangement, type Layout } from '@/services/typing';
import type { KeyboardType, LanguageTag, LetterOrder } from '@/types/enums';

/** The keyboard in use. Bluetooth belongs to the device: synced, it would take the keys off the others. */
export function createKeyboardType({ library, local }: { library: Library; local: LocalValues }) {
  const bluetooth = local.define('bluetoothKeyboard', z.boolean(), false);

  function inUse(): KeyboardType {
    if (bluetooth.getState()) return 'bluetooth';
    const { keyboardType } = library.settings('profile');
    return keyboardType === 'bluetooth' ? 'qwerty' : keyboardType;
  }

  const { setState, ...store } = createStore(inUse);
  for (const source of [bluetooth, library.store]) source.subscribe(() => setState(inUse, true));

  return {
    ...store,
    async set(keyboardType: KeyboardType, options?: SaveOptions) {
      if (keyboardType !== 'bluetooth') await library.saveSettings('profile', { keyboardType }, options);
      await bluetooth.set(keyboardType === 'bluetooth');
    },
  };
}

/** How Sayleaf's own keys are set out, or null if there are none. A scan needs them whatever the keyboard type. */
export function arrangementOf(
  type: KeyboardType,
  order: LetterOrder | null,
  scanning: boolean,
): Arrangement | null {
  if (type === 'numeric10') return 'tenKey';
  if (type !== 'qwerty' && !scanning) return null;
  return order ?? (scanning ? 'frequency' : 'standard');
}

export const keysFor = (lang: LanguageTag, arrangement: Arrangement) =>
  layoutFor(lang, arrangement, lettersByUse(lang));

/** Lays each language's keys out once, however often it is toggled to. */
export function layoutsIn(arrangement: Arrangement) {
  const made: Partial<Record<LanguageTag, Layout>> = {};
  return (lang: LanguageTag) => (made[lang] ??= keysFor(lang, arrangement));
}
