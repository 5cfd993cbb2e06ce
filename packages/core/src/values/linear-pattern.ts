import { RE2JS, RE2JSException } from 're2js';

/** Matching is linear in the text, times the size of the compiled pattern. */
const MAX_PROGRAM_SIZE = 1500;
const MAX_PATTERN_LENGTH = 1000;

export const patternLengthProblem = (pattern: string) =>
  pattern.length > MAX_PATTERN_LENGTH ? 'A pattern can be at most 1,000 characters' : null;

/** RE2 never backtracks, so no pattern can hang the app as one given to `RegExp` could. */
export function compileLinear(pattern: string, flags: number): RE2JS | { problem: string } {
  try {
    const expression = RE2JS.compile(pattern, flags);
    return expression.programSize() > MAX_PROGRAM_SIZE
      ? { problem: 'This pattern repeats too much to search with' }
      : expression;
  } catch (error) {
    if (!(error instanceof RE2JSException)) throw error;
    return {
      problem: `Not a valid pattern: ${error.message.replace('error parsing regexp: ', '')}`,
    };
  }
}
