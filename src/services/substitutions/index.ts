import { lowerCase } from '@/lib/text';
import { substitutionSchema, type Substitution } from '@/types/records';

export type SubstitutionDraft = Pick<Substitution, 'id' | 'use' | 'lang' | 'from' | 'to'>;

type Problem = 'required' | 'tooLong' | 'unstorable' | 'notOneWord' | 'taken';

/** An abbreviation is looked up by the word at the caret, so anything else could never be offered. */
const ONE_WORD = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}]*$/u;

/** What keeps each field of a draft from being saved beside the entries of its use and language. */
export function problemsOf(draft: SubstitutionDraft, saved: readonly Substitution[]) {
  const { id, use, lang, from } = draft;
  const invalid = (field: 'from' | 'to') =>
    substitutionSchema.shape[field].safeParse(draft[field]).error?.issues[0].message as Problem | undefined;

  function unusable(): Problem | undefined {
    if (use === 'abbreviation' && !ONE_WORD.test(from)) return 'notOneWord';
    const taken = saved.some((other) => other.id !== id && lowerCase(other.from, lang) === lowerCase(from, lang));
    return taken ? 'taken' : undefined;
  }

  return { from: invalid('from') ?? unusable(), to: invalid('to') };
}
