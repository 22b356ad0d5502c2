import { use, useEffect, useId, useMemo, useRef } from 'react';

import type { Announcement } from '@/services/access';
import type { LanguageTag } from '@/types/enums';

import { ParentContext, useSelector } from './context';
import { useEntry } from './useEntry';

/**
 * Has auditory preview say text that is not a control, such as a title or an error: when its screen
 * comes to the top, and whenever it appears there or changes in more than its numbers.
 */
export function useSpoken(text: string | null | undefined, lang?: LanguageTag) {
  const id = useId();
  const parentId = use(ParentContext);
  const announcement = useMemo(
    (): Announcement | null => (text ? { kind: 'announcement', id, parentId, text, lang } : null),
    [id, parentId, text, lang],
  );
  useEntry(useSelector(), announcement);
}

/** Has auditory preview say a value each time that it changes, but not when it first appears. */
export function useSpokenChange(text: string) {
  const { announce } = useSelector();
  const said = useRef(text);
  useEffect(() => {
    if (said.current !== text) announce({ text });
    said.current = text;
  }, [announce, text]);
}
