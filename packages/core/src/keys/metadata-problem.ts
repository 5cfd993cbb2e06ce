import { compactJson } from '../json/compact-json';
import { hasLoneSurrogate } from '../values/bytes';
import { isJson } from '../values/detect-type';
import { BYTE_ORDER_MARK } from '../values/stored-value';
import { metadataSizeProblem } from './limits';

/** What is wrong with metadata as the user typed it, or `null`. */
export function metadataProblem(typed: string): string | null {
  const isValid = isJson(typed) && !typed.startsWith(BYTE_ORDER_MARK) && !hasLoneSurrogate(typed);
  return isValid ? metadataSizeProblem(compactJson(typed)) : 'Metadata must be valid JSON';
}
