import { MAX_VALUE_BYTES } from '../../model/limits';
import type { Lazy } from '../row';
import { jsonLines, LINES_PER_STEP, lineText } from './json-lines';

const INDENT = '  ';

/** Indents JSON, leaving every token as it is. Gives `null` if the result could not be stored. */
export function* formatJson(text: string): Lazy<never, string | null> {
  const lines: string[] = [];
  let length = 0;
  for (const line of jsonLines(text)) {
    if (!line) continue;
    const indented = INDENT.repeat(line.depth) + lineText(line);
    length += indented.length + 1;
    if (length > MAX_VALUE_BYTES) return null;
    if (lines.push(indented) % LINES_PER_STEP === 0) yield null;
  }
  return lines.join('\n');
}
