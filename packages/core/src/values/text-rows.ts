import type { Lazy, Row } from './row';
import { textLines, withoutLineEnd } from './text-lines';
import { wrapLine } from './wrap-line';

export function* textRows(text: string): Lazy<Row> {
  for (const line of textLines(text)) {
    yield* wrapLine([{ text: withoutLineEnd(line), kind: 'plain' }]);
  }
}
