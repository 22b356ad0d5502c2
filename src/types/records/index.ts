import * as z from 'zod';

import { accessSchema } from './access';
import { appearanceSchema } from './appearance';
import { categorySchema, phraseSchema } from './phrases';
import { profileSchema } from './profile';
import { noteSchema, shortcutSchema } from './shortcuts';
import { substitutionSchema } from './substitution';
import { typingSchema } from './typing';

/** Names a record among those of every kind, even kinds that only a newer release knows. */
export const recordKey = ({ kind, id }: { kind: string; id: string }) => `${kind}/${id}`;

export * from './access';
export * from './appearance';
export * from './phrases';
export * from './profile';
export * from './shortcuts';
export * from './substitution';
export * from './typing';

/** Every record that syncs. Forms, repos, sync, the server, import and backup all check with it. */
export const recordSchema = z.discriminatedUnion('kind', [
  profileSchema,
  appearanceSchema,
  accessSchema,
  typingSchema,
  shortcutSchema,
  substitutionSchema,
  categorySchema,
  phraseSchema,
  noteSchema,
]);

export type SyncedRecord = z.infer<typeof recordSchema>;
export type RecordKind = SyncedRecord['kind'];
export type RecordOf<Kind extends RecordKind> = Extract<SyncedRecord, { kind: Kind }>;
export interface RecordRef {
  kind: RecordKind;
  id: string;
}

type Known<T> = { [Key in keyof T as string extends Key ? never : Key]: T[Key] };

/** The fields of a record that an edit may set. */
export type FieldsOf<Kind extends RecordKind> = Omit<
  Known<RecordOf<Kind>>,
  'kind' | 'id' | 'updatedAt' | 'editId' | 'edits'
>;

export const SETTINGS_KINDS = ['profile', 'appearance', 'access', 'typing'] as const;
export type SettingsKind = (typeof SETTINGS_KINDS)[number];

const untouched = <Kind extends SettingsKind>(kind: Kind) =>
  recordSchema.parse({ kind, id: kind, updatedAt: 0, editId: '' }) as RecordOf<Kind>;

/** Defaults carry the epoch, so they never beat a real choice made on another device. */
export const DEFAULT_SETTINGS: { [Kind in SettingsKind]: RecordOf<Kind> } = {
  profile: untouched('profile'),
  appearance: untouched('appearance'),
  access: untouched('access'),
  typing: untouched('typing'),
};

/** The pictures and recordings that a record needs. */
export function mediaKeysOf(record: SyncedRecord): string[] {
  const keys =
    record.kind === 'phrase'
      ? [record.imageKey, record.audioKey]
      : record.kind === 'note'
        ? [record.drawingKey]
        : [];
  return keys.filter((key) => key !== null);
}
