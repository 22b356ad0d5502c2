import { use, useId, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { RegistryEntry, Placed, ScanMark, Selector } from '@/services/access';

import { ParentContext, RevealContext } from './context';
import { reveal } from './reveal';

/** Keeps an entry in the registry for as long as the component is mounted. */
export function useEntry({ registry }: Selector, entry: RegistryEntry | null) {
  const id = entry?.id;
  useLayoutEffect(() => void (entry && registry.put(entry)), [registry, entry]);
  useLayoutEffect(() => () => void (id && registry.remove(id)), [registry, id]);
}

/** What a control and a group both need to be a stop of the scan. Only `mark` ever redraws them. */
export function useStop() {
  const id = useId();
  const parentId = use(ParentContext);
  const ref = useRef<View>(null);
  const [mark, showScan] = useState<ScanMark | null>(null);
  const stop = useMemo(
    () => ({ id, parentId, showScan, view: () => ref.current as Placed | null }),
    [id, parentId],
  );

  const wanted = use(RevealContext) && (mark?.look === 'lit' || mark?.look === 'back');
  useLayoutEffect(() => {
    if (wanted && ref.current) reveal(ref.current);
  }, [wanted]);

  return { ref, mark, stop };
}
