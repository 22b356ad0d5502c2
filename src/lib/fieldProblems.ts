import type * as z from 'zod';

/** The schema's word for what is wrong with each field of a form. */
export const fieldProblems = <Fields, Problem extends string = string>(error: z.ZodError | undefined) =>
  Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []) as Partial<
    Record<keyof Fields, Problem>
  >;
