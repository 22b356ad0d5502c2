const MOST_REMEMBERED = 2000;

/** Works each answer out once. When there are too many to keep, it starts afresh. */
export function remembered<Answer extends NonNullable<unknown>>(work: (text: string) => Answer) {
  const answers = new Map<string, Answer>();
  return (text: string): Answer => {
    const known = answers.get(text);
    if (known !== undefined) return known;
    if (answers.size >= MOST_REMEMBERED) answers.clear();
    const answer = work(text);
    answers.set(text, answer);
    return answer;
  };
}
