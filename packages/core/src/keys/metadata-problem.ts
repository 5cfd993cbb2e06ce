import { compactJson } from '../json/compact-json';
import { isStrictJson } from '../json/is-strict-json';
import { hasLoneSurrogate } from '../values/bytes';
import { metadataSizeProblem } from './limits';

/** What is wrong with metadata as the user typed it, or `null`. */
export function metadataProblem(typed: string): string | null {
  const isValid = isStrictJson(typed) && !hasLoneSurrogate(typed);
  return isValid ? metadataSizeProblem(compactJson(typed)) : 'Metadata must be valid JSON';
}
