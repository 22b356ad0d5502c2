import { createStore } from 'zustand/vanilla';

import type { Passage } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

/** Only `text` gets automatic capitals and spaces. */
export type FieldKind = 'text' | 'search' | 'exact' | 'email' | 'password' | 'url';

export interface FieldRequest {
  label: string;
  value: string;
  kind: FieldKind;
  lang?: LanguageTag;
  stretches?: Passage['stretches'];
  multiline?: boolean;
  /** Called on every edit, so nothing is lost however the keyboard closes. `written` has its languages. */
  onChange(value: string, written?: Passage): void;
}

/** How a text field asks for Sayleaf's own keyboard, which the layout hosts. */
export function createFieldEntry() {
  const store = createStore(() => ({
    /** The system keyboard is of no use to this user, so every field opens ours. */
    required: false,
    request: null as FieldRequest | null,
  }));
  return {
    store,
    setRequired: (required: boolean) => store.setState({ required }),
    open: (request: FieldRequest) => store.setState({ request }),
    close: () => store.setState({ request: null }),
  };
}
