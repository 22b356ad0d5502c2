import { createStore } from 'zustand/vanilla';

export interface Choice<Id extends string = string> {
  id: Id;
  label: string;
  tone?: 'primary' | 'danger';
}

export interface Question<Id extends string = string> {
  title: string;
  body?: string;
  /** The way out, which is always there and is scanned first. "Cancel", or "OK" with no choices. */
  dismissLabel?: string;
  choices?: readonly Choice<Id>[];
}

interface OpenQuestion extends Question {
  key: number;
  answer(id: string | null): void;
}

/** Questions wait in line, and never time out. */
export function createDialogs() {
  const store = createStore<{ open: readonly OpenQuestion[] }>(() => ({ open: [] }));
  let asked = 0;

  /** Resolves to the choice made, or to null if the user dismissed the question. */
  const ask = <const Id extends string>(question: Question<Id>) =>
    new Promise<Id | null>((resolve) => {
      const key = asked++;
      const answer = (id: string | null) => {
        store.setState(({ open }) => ({ open: open.filter((other) => other.key !== key) }));
        resolve(id as Id | null);
      };
      store.setState(({ open }) => ({ open: [...open, { ...question, key, answer }] }));
    });

  const confirm = async ({
    label,
    tone = 'primary',
    ...question
  }: Omit<Question, 'choices'> & Omit<Choice, 'id'>) =>
    (await ask({ ...question, choices: [{ id: 'yes', label, tone }] })) !== null;

  return { store, ask, confirm };
}
