import { DEFAULT_SETTINGS, recordSchema, type SettingsKind, type SyncedRecord } from '@/types/records';
import type { FieldStamp } from '@/types/records/fields';
import { mainFieldOf, MINOR_FIELDS } from '@/types/records/merging';

import { differ, differingFields, fieldsIn } from './fields';
import { editsOf, isLater, stampOf } from './stamps';
import { hasSay, isBlank } from './tombstone';
import { stampWholeRecordEdit } from './wholeRecordEdit';

interface Options {
  /** The two have never met, so a setting that is at its default and has no stamp was never chosen. */
  unrelated?: boolean;
}

/** Whether one author changed both the words and their language, and the other version has seen neither. */
function choseLanguageForWords(record: SyncedRecord, other: SyncedRecord): boolean {
  const { text, lang } = editsOf(record).fields;
  const isUnseen = (edit: FieldStamp, theirs: FieldStamp) =>
    edit.at > (theirs.by === edit.by ? theirs.at : theirs.over);
  if (!text || !lang || text.by !== lang.by) return false;
  return isUnseen(text, stampOf(other, 'text')) && isUnseen(lang, stampOf(other, 'lang'));
}

/** The fields whose value, or only whose stamp, is later in `sent`. */
function wonBy(sent: SyncedRecord, held: SyncedRecord, { unrelated }: Options): string[] {
  const { kind } = sent;
  const defaults = unrelated && kind in DEFAULT_SETTINGS && DEFAULT_SETTINGS[kind as SettingsKind];

  function timeOf(record: SyncedRecord, other: SyncedRecord, field: string) {
    if (!hasSay(record, field)) return -Infinity;
    const { at, value } = stampOf(record, field);
    if (editsOf(record).fields[field]) return at;
    const isUntouched =
      value === editsOf(other).fields[field]?.first || (defaults && !differ(record, defaults, field));
    return isUntouched ? Math.min(at, 0) : at;
  }

  function isNewer(field: string) {
    const [ofSent, ofHeld] = [timeOf(sent, held, field), timeOf(held, sent, field)];
    // Defaults and onboarding choices fill a gap, and replace none of their own rank.
    if (ofSent !== ofHeld || ofSent <= 0 || !differ(sent, held, field)) return ofSent > ofHeld;
    return (stampOf(sent, field).by || sent.editId) > (stampOf(held, field).by || held.editId);
  }

  return fieldsIn(sent, held).filter((field) => {
    if (!differ(sent, held, field) && !editsOf(sent).fields[field]) return false;
    // A language that was changed by itself corrects the voice, whatever the wording.
    const standsAlone =
      field === 'lang' && !choseLanguageForWords(sent, held) && !choseLanguageForWords(held, sent);
    const main = standsAlone ? field : mainFieldOf(kind, field);
    return isNewer(differ(sent, held, main) ? main : field);
  });
}

/** `held` with these fields of `sent`, as a version that follows both. */
function taking(fields: readonly string[], sent: SyncedRecord, held: SyncedRecord): SyncedRecord {
  const updatedAt = isLater(sent, held) ? sent.updatedAt : held.updatedAt + 1;
  const stampFor = (field: string) =>
    editsOf(sent).fields[field] ?? {
      ...stampOf(sent, field),
      first: stampOf(hasSay(held, field) ? held : sent, field).first,
    };
  const stamps = Object.fromEntries(fields.map((field) => [field, stampFor(field)]));
  const { since, fields: heldStamps } = editsOf(held);
  // A language that won through its words must go on winning, against copies of the one that lost.
  if ('lang' in stamps && heldStamps.lang)
    stamps.lang = { ...stamps.lang, at: Math.max(stamps.lang.at, heldStamps.lang.at + 1) };
  return {
    ...held,
    ...Object.fromEntries(fields.map((field) => [field, sent[field]])),
    updatedAt,
    editId: sent.editId,
    edits: {
      since,
      upTo: updatedAt,
      fields: { ...heldStamps, ...stamps },
      ...(isBlank(held) && isBlank(sent) && { blank: true }),
    },
  };
}

const isValid = (record: SyncedRecord) => recordSchema.safeParse(record).success;

/**
 * Edits that are each fine can clash, as when one removes the text and the other the recording. The
 * later version then stands, with as much of the other as agrees with it. Gives the fields to take.
 */
function withoutClashes(won: readonly string[], sent: SyncedRecord, held: SyncedRecord): string[] {
  const differing = differingFields(held, sent);
  const sentStands = isLater(sent, held);
  const mainOf = (field: string) => mainFieldOf(sent.kind, field);
  const wonByEarlier = differing.filter((field) => won.includes(field) !== sentStands);
  let taken = sentStands ? differing : [];
  for (const main of new Set(wonByEarlier.map(mainOf))) {
    const group = wonByEarlier.filter((field) => mainOf(field) === main);
    const next = sentStands ? taken.filter((field) => !group.includes(field)) : [...taken, ...group];
    if (isValid(taking(next, sent, held))) taken = next;
  }
  return [...taken, ...won.filter((field) => !differing.includes(field))];
}

function mergeFields(asHeld: SyncedRecord, asSent: SyncedRecord, options: Options): SyncedRecord {
  const [held, sent] =
    options.unrelated && asHeld.kind in DEFAULT_SETTINGS
      ? [asHeld, asSent]
      : [stampWholeRecordEdit(asHeld, asSent), stampWholeRecordEdit(asSent, asHeld)];
  const won = wonBy(sent, held, options);
  if (won.length === 0) return asHeld;
  const merged = taking(won, sent, held);
  if (differingFields(merged, asSent).length === 0 || isValid(merged)) return merged;
  const taken = withoutClashes(won, sent, held);
  return taken.length === 0 ? asHeld : taking(taken, sent, held);
}

/** Each field as it was last edited, with the larger use count. It is `held` itself when nothing changes. */
export function mergeRecords(
  held: SyncedRecord | undefined,
  sent: SyncedRecord,
  options: Options = {},
): SyncedRecord {
  if (!held) return sent;
  const merged = mergeFields(held, sent, options);
  return merged.kind === 'phrase' && sent.kind === 'phrase' && sent.useCount > merged.useCount
    ? { ...merged, useCount: sent.useCount }
    : merged;
}

/** The fields of a version whose edit gave way, in the merge, to one that was made without seeing it. */
export function overruledIn(
  version: SyncedRecord,
  merged: SyncedRecord,
  matters: (edit: FieldStamp) => boolean = () => true,
): string[] {
  const [loser, winner] = [stampWholeRecordEdit(version, merged), stampWholeRecordEdit(merged, version)];
  const fields = Object.keys(editsOf(loser).fields).filter((field) => {
    if (MINOR_FIELDS.includes(field) || !hasSay(winner, field) || !differ(loser, winner, field)) return false;
    const [lost, won] = [stampOf(loser, field), stampOf(winner, field)];
    return lost.at > Math.max(won.over, 0) && ![won.by, ''].includes(lost.by) && matters(lost);
  });
  return [...new Set(fields.map((field) => mainFieldOf(version.kind, field)))];
}
