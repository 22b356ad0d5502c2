import type { LanguageTag } from '@/types/enums';

/** The model-written care and everyday sentences in `sentences/`. */
export const OWN = 'own';
const AAC = 'aac-train';

/** In bytes of words and n-grams, by how much text and how many word forms a language has. All 43 come to under 32 MB. */
const BUDGETS: [number, LanguageTag[]][] = [
  [3_990_000, ['en']],
  [1_210_000, ['hu']],
  [860_000, ['de', 'es', 'fi', 'fr', 'he', 'it', 'ja', 'nl', 'pl', 'pt', 'ru', 'tr', 'uk', 'zh']],
  [740_000, ['ko']],
  [465_000, ['ca', 'cy', 'el', 'hr', 'id', 'ms', 'nb', 'pa', 'ro', 'sk', 'te', 'ur', 'vi']],
];
const USUAL_BUDGET = 620_000;

export const budgetOf = (lang: LanguageTag): number =>
  BUDGETS.find(([, langs]) => langs.includes(lang))?.[0] ?? USUAL_BUDGET;

/** Text that is like what our users say. Every other sentence is graded by its likeness to these. */
export const SPOKEN_SOURCES = [OWN, AAC];

/** Typed in haste or translated by machine, so a word seen once there may be a misspelling. */
export const UNEDITED_SOURCES = ['massive', 'multi3woz', 'xpersona', 'xpersona-mt'];

/** Messages that people wrote as if they could not speak. Where there are any, they count most. */
const AAC_SHARE = 0.75;
/** Our own sentences count for more, the less conversation a language has besides. */
const ownShare = (conversation: number) => Math.max(0.15, Math.min(0.2, 40 / conversation));

/** How much like conversation a source is. One that is not listed counts 1. */
const RELEVANCE: Record<string, number> = {
  'chatbot-data': 2,
  'real-persona-chat': 1.5,
  storybooks: 0.4,
  xpersona: 0.3,
  'common-voice': 0.15,
  massive: 0.15,
  'tatoeba-names': 0.1,
  ud: 0.1,
  flores: 0.05,
  kdconv: 0.05,
  ntrex: 0.05,
  tico19: 0.05,
  multi3woz: 0.02,
  wikipedia: 0.02,
  'xpersona-mt': 0.02,
};

export const STORY_SOURCES = ['storybooks', 'lida'];
const NEWS_SOURCES = ['flores', 'ntrex', 'tico19', 'wikipedia'];
const REQUEST_SOURCES = ['massive', 'multi3woz', 'multiwoz', 'clinc150', 'home-nlu'];

/** Sources of one genre share their subjects, so they cannot vouch for each other's words. */
export interface Genre {
  name: string;
  /** How many times as often as the other genres it may use a word. Further uses are not believed. */
  leeway: number;
  isConversation?: boolean;
  /** News and stories lack the plain words of asking, so requests are compared with conversation alone. */
  isRequests?: boolean;
}

export function genreOf(source: string): Genre {
  if (NEWS_SOURCES.includes(source)) return { name: 'news', leeway: 5 };
  if (STORY_SOURCES.includes(source)) return { name: 'stories', leeway: 12 };
  if (REQUEST_SOURCES.includes(source)) return { name: 'requests', leeway: 20, isRequests: true };
  return {
    name: source.replace(/-(?:names|mt)$/, ''),
    leeway: 30,
    isConversation: (RELEVANCE[source] ?? 1) >= 1,
  };
}

/** Each source's part in the text that the model is tuned to predict. */
export function tuningShares(sources: readonly { name: string; sentences: number }[]): number[] {
  const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
  const claims = sources.map(({ name, sentences }) =>
    SPOKEN_SOURCES.includes(name) ? 0 : (RELEVANCE[name] ?? 1) * Math.sqrt(sentences),
  );
  const fixed = sources.map(({ name }) => ({ [OWN]: ownShare(sum(claims)), [AAC]: AAC_SHARE })[name] ?? 0);
  return claims.map((claim, index) => fixed[index] || ((1 - sum(fixed)) * claim) / sum(claims));
}
