import { jsonSpans, type Span } from '@cloud-kv/core';
import { Inline } from '../../ui';
import { CodeText } from './code-text';
import { FoldedFact } from './folded-fact';

/** The spans up to `limit` characters, cut after each comma. */
function members(spans: readonly Span[], limit: number): Span[][] {
  const groups: Span[][] = [[]];
  let room = limit;
  for (const span of spans) {
    const characters = [...span.text];
    const group = groups.at(-1)!;
    if (characters.length > room) {
      group.push({ ...span, text: `${characters.slice(0, room).join('')}…` });
      break;
    }
    room -= characters.length;
    group.push(span);
    if (span.kind === 'punctuation' && span.text === ',') groups.push([]);
  }
  return groups;
}

/** Compact JSON whose lines break between members, never between a name and its value. */
export function MetadataFact({ json }: { json: string }) {
  return (
    <FoldedFact label="Metadata" length={json.length}>
      {(limit) => (
        <Inline accessible gap="none" wrap>
          {members(jsonSpans(json), limit).map((spans, at) => (
            <CodeText key={at} spans={spans} style={{ maxWidth: '100%' }} />
          ))}
        </Inline>
      )}
    </FoldedFact>
  );
}
