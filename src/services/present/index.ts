import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Passage } from '@/lib/text';
import type { LocalValues } from '@/services/localValues';

import type { Place } from './sentences';

const PLACES_KEPT = 100;

const placeSchema = z.object({ id: z.string(), at: z.int(), before: z.string(), after: z.string() });

/** What Present remembers. The presenter itself loads with its screen. */
export function createPresenting({ local }: { local: LocalValues }) {
  const places = local.define('presentPlaces', z.array(placeSchema), []);
  return {
    byParagraph: local.define('presentByParagraph', z.boolean(), false),
    /** A message on its way to the screen. In its address, a reload would send it to the server. */
    offered: createStore<Passage | null>(() => null),
    placeOf: (id: string): Place | undefined => places.getState().find((place) => place.id === id),
    keepPlace(id: string, place: Place) {
      const others = places.getState().filter((other) => other.id !== id);
      void places.set([{ id, ...place }, ...others].slice(0, PLACES_KEPT));
    },
  };
}

export type Presenting = ReturnType<typeof createPresenting>;
