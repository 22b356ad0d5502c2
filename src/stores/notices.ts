import { createStore } from 'zustand/vanilla';

export interface Notice {
  text: string;
  tone: 'done' | 'problem';
}

/** Short messages that need no answer. Anything that does is a dialog. */
export function createNotices() {
  const store = createStore<{ latest: Notice | null }>(() => ({ latest: null }));
  return {
    store,
    done: (text: string) => store.setState({ latest: { text, tone: 'done' } }),
    problem: (text: string) => store.setState({ latest: { text, tone: 'problem' } }),
  };
}
