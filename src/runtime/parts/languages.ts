import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LanguageTag } from '@/types/enums';
import { languageTag } from '@/types/records/fields';

import type { Needs } from '../types';

export interface Languages {
  /** The language of the keyboard, the predictions and the voice. */
  active: LanguageTag;
  /** Where the toggle leads. */
  other: LanguageTag | null;
}

export function startLanguages(needs: Needs<'library' | 'local'>) {
  const { library, local } = needs;
  // It belongs to the device, so that toggling never overrides a supporter's edit of the profile.
  const slot = local.define('activeLang', z.enum(['primary', 'secondary']), 'primary');

  function currentPair(): Languages {
    const { primaryLang, secondaryLang } = library.settings('profile');
    if (secondaryLang === null || secondaryLang === primaryLang) return { active: primaryLang, other: null };
    return slot.getState() === 'primary'
      ? { active: primaryLang, other: secondaryLang }
      : { active: secondaryLang, other: primaryLang };
  }

  const store = createStore(currentPair);
  const refresh = () => store.setState((pair) => (shallow(pair, currentPair()) ? pair : currentPair()));
  slot.subscribe(refresh);
  library.store.subscribe(refresh);

  return {
    store,
    toggle: () => void slot.set(slot.getState() === 'primary' ? 'secondary' : 'primary'),
    /** Null follows the primary language. */
    interfaceLang: local.define('interfaceLang', languageTag.nullable(), null),
  };
}
