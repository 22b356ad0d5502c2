import type { System } from '@/device/system/types';
import type { LanguageTag } from '@/types/enums';

import { createLookup, type SymbolLookup } from './lookup';
import { drawingPackOf, svgOf, type CataloguePack, type DrawingPack, type KeywordPack } from './packs';
import { entriesOf } from './search';

const assets = () => import('@assets/symbols');

/** The bundled symbols. Nothing is read until a symbol is wanted. */
export function createSymbols(readAsset: System['readAsset']) {
  const reads = new Map<number, Promise<unknown>>();
  const drawings: (DrawingPack | undefined)[] = [];
  const lookups = new Map<LanguageTag, SymbolLookup>();

  function read<Pack>(asset: number) {
    if (!reads.has(asset)) {
      const pack = readAsset(asset).then((bytes) => JSON.parse(new TextDecoder().decode(bytes)));
      reads.set(asset, pack);
      pack.catch(() => reads.delete(asset));
    }
    return reads.get(asset) as Promise<Pack>;
  }

  async function readKeywords(languages: readonly LanguageTag[]) {
    const { CATALOGUE, KEYWORDS } = await assets();
    return Promise.all([
      read<CataloguePack>(CATALOGUE),
      Promise.all([...new Set(languages)].map((lang) => read<KeywordPack>(KEYWORDS[lang]))),
    ]);
  }

  /** The symbol as SVG, if its pack has been read. */
  function drawn(id: string): string | null {
    const drawing = drawings[drawingPackOf(id)]?.[id];
    return drawing ? svgOf(drawing) : null;
  }

  return {
    drawn,
    /** Null for a symbol that this release does not have. */
    async draw(id: string) {
      const pack = drawingPackOf(id);
      drawings[pack] ??= await read<DrawingPack>((await assets()).DRAWINGS[pack]);
      return drawn(id);
    },
    async list(languages: readonly LanguageTag[]) {
      const [catalogue, keywords] = await readKeywords(languages);
      return { catalogue, entries: entriesOf(catalogue, keywords) };
    },
    /** The language's lookup, if it has been loaded. */
    lookup: (lang: LanguageTag) => lookups.get(lang),
    async loadLookup(lang: LanguageTag) {
      const [catalogue, [pack]] = await readKeywords([lang]);
      const lookup = lookups.get(lang) ?? createLookup(catalogue, pack, lang);
      lookups.set(lang, lookup);
      return lookup;
    },
    /** Fetches a language's keywords, so that a browser has them when it is offline. */
    prefetch: async (lang: LanguageTag) => void (await read((await assets()).KEYWORDS[lang])),
  };
}
