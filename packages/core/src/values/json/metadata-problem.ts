import { hasLoneSurrogate } from '../../model/bytes';
import { metadataSizeProblem } from '../../model/limits';
import { compactJson } from './compact-json';
import { isStrictJson } from './is-strict-json';

/** What is wrong with metadata as the user typed it, or `null`. */
export function metadataProblem(typed: string): string | null {
  const isValid = isStrictJson(typed) && !hasLoneSurrogate(typed);
  return isValid ? metadataSizeProblem(compactJson(typed)) : 'Metadata must be valid JSON';
}
