import * as z from 'zod';

export const MAX_NAME_LENGTH = 20;

/** Each has a `name.<problem>` message. */
export type NameProblem = 'blank' | 'tooLong' | 'taken';

const INVISIBLE = /^[\s\u200b-\u200f\u2060\u115f\u1160\u3164]*$/;

const tidy = (name: string): string => name.normalize('NFC').trim();

/** Names are the same whatever their letter case, outer spaces and Hangul composition. */
const identity = (name: string): string => tidy(name).toLowerCase();

/** The rule for a name that a user gives a watch group or a saved screen. Its output is the name to store. */
export function nameSchema(takenNames: readonly string[]): z.ZodType<string, string> {
  const taken = new Set(takenNames.map(identity));
  return z
    .string()
    .overwrite(tidy)
    .refine((name) => !INVISIBLE.test(name), 'blank' satisfies NameProblem)
    .refine((name) => [...name].length <= MAX_NAME_LENGTH, 'tooLong' satisfies NameProblem)
    .refine((name) => !taken.has(identity(name)), 'taken' satisfies NameProblem);
}
