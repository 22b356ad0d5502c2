import type { FieldsOf, RecordKind } from './index';

type FieldName<Kind extends RecordKind> = keyof FieldsOf<Kind> & string;

/** Begins the `editId` of whatever is saved on the web platform, and the name of whoever saves it. */
export const SUPPORTER_EDIT = 'manage-';

/** Fields that describe another. Where two versions differ in that one, they come from the version that wins it. */
const BELONGS_WITH: { [Kind in RecordKind]?: Partial<Record<FieldName<Kind>, FieldName<Kind>>> } = {
  profile: { primaryVoiceId: 'primaryLang', secondaryVoiceId: 'secondaryLang' },
  access: { pointerEnabled: 'scanEnabled' },
  phrase: {
    lang: 'text',
    stretches: 'text',
    waveform: 'audioKey',
    trim: 'audioKey',
    order: 'categoryId',
    position: 'categoryId',
    opensOnly: 'opensCategoryId',
  },
  note: { lang: 'text', stretches: 'text' },
};

/** Words and media. Recently deleted keeps them, and changing one brings back a record deleted before. */
const CONTENT: { [Kind in RecordKind]?: FieldName<Kind>[] } = {
  category: ['name'],
  phrase: ['text', 'label', 'link', 'imageKey', 'audioKey'],
  note: ['text', 'drawingKey'],
  substitution: ['from', 'to'],
};

/** Where a record is shown. */
export const PLACEMENT: readonly string[] = [
  'categoryId',
  'order',
  'position',
] satisfies FieldName<'phrase'>[];

/** Nobody is told, or asked, about a difference in these. */
export const MINOR_FIELDS = [...PLACEMENT, 'pinOrder', 'wentBackTo', 'wentBackFrom'];

export const contentFieldsOf = (kind: RecordKind): readonly string[] => CONTENT[kind] ?? [];

/** The field that this one describes, or else itself. */
export const mainFieldOf = (kind: RecordKind, field: string): string =>
  (BELONGS_WITH[kind] as Partial<Record<string, string>> | undefined)?.[field] ?? field;

/** The fields, and all that describe them. */
export const withDependents = (kind: RecordKind, fields: readonly string[]): string[] => [
  ...fields,
  ...Object.keys(BELONGS_WITH[kind] ?? {}).filter((field) => fields.includes(mainFieldOf(kind, field))),
];
