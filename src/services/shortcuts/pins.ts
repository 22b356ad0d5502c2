import type { RecordChange, RecordTables } from '@/services/library';
import { byOrder, ordersAfter, placeAt } from '@/services/phrases/order';
import type { LanguageTag } from '@/types/enums';
import { QUICK_REPLIES, type Phrase, type QuickReply, type ShortcutType } from '@/types/records';

type Phrases = RecordTables['phrase'];

export const isQuickReply = (type: ShortcutType): type is QuickReply =>
  QUICK_REPLIES.some((it) => it === type);

const placeOf = ({ id, pinOrder }: Phrase) => ({ id, order: pinOrder ?? 0 });

export const isPinned = ({ pinOrder }: Phrase) => typeof pinOrder === 'number';

/** In their order on the Keyboard. */
export const pinnedIn = (phrases: Phrases) =>
  [...phrases.values()]
    .filter((phrase) => isPinned(phrase) && !phrase.deleted && !phrase.opensOnly)
    .sort((a, b) => byOrder(placeOf(a), placeOf(b)));

/** A new pin goes last, so that the others keep their places. */
export const nextPinOrder = (phrases: Phrases) => ordersAfter(pinnedIn(phrases).map(placeOf))(0);

export const pinning = (phrases: Phrases, id: string, pinned: boolean): RecordChange[] => [
  { kind: 'phrase', id, fields: { pinOrder: pinned ? nextPinOrder(phrases) : null } },
];

export const movingPin = (phrases: Phrases, moved: string, index: number): RecordChange[] =>
  placeAt(pinnedIn(phrases).map(placeOf), moved, index).map(({ id, order }) => ({
    kind: 'phrase',
    id,
    fields: { pinOrder: order },
  }));

/** The phrases that say quick replies in the user's own words. Where two devices each made one, the later is first. */
export const rewordingsIn = (phrases: Phrases, lang: LanguageTag) =>
  [...phrases.values()]
    .filter((phrase) => phrase.reply && phrase.lang === lang && !phrase.deleted)
    .sort((a, b) => b.updatedAt - a.updatedAt);
