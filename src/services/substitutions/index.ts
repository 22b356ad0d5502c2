import { lowerCase } from '@/lib/text';
import { substitutionSchema, type Substitution } from '@/types/records';

export type SubstitutionDraft = Pick<Substitution, 'id' | 'use' | 'lang' | 'from' | 'to'>;

type Problem = 'required' | 'tooLong' | 'unstorable' | 'taken';

/** What keeps each field of a draft from being saved beside the entries of its use and language. */
export function problemsOf(
  draft: SubstitutionDraft,
  saved: readonly Substitution[],
): { from?: Problem; to?: Problem } {
  const { id, use, lang, from } = draft;
  // Capitals can change how a word is said: us and US, polish and Polish.
  const spelling = (text: string) => (use === 'pronunciation' ? text : lowerCase(text, lang));
  const invalid = (field: 'from' | 'to') =>
    substitutionSchema.shape[field].safeParse(draft[field]).error?.issues[0].message as Problem | undefined;
  const taken = saved.some((other) => other.id !== id && spelling(other.from) === spelling(from));
  return { from: taken ? 'taken' : invalid('from'), to: invalid('to') };
}
