// What a text transform makes of one key's value or metadata. The preview and the executor both
// ask here, each of the record that it has just read.

import { decodeUtf8, encodeUtf8 } from '../model/bytes';
import { toStoredValue, valueBytes, type KeyRecord, type StoredValue } from '../model/key-record';
import { metadataSizeProblem } from '../model/limits';
import { hasValue, type Version } from '../model/version';
import type { Reading } from '../store/readings';
import type { Kv } from '../store/store';
import { atOnce, createYielder, type Lazy } from '../time/slicing';
import { isJson } from '../values/detect-type';
import { compactJson } from '../values/json/json-text';
import { compileTransform, type Transformer } from '../values/transforms/text-transform';
import type { KeyPlace, Operation, Rewrite } from './plan';

export const BINARY = 'Not text';

/** `parts` is empty where there is nothing to change. */
export type Rewritten = { parts: Partial<KeyRecord>; problem?: string; breaksJson?: boolean };

/** Protobuf and its kin can be valid UTF-8, and their lengths would no longer fit the text. */
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x1a\x1c-\x1f]/;
const STEPS_PER_YIELD = 8;

const leftAlone = (problem?: string): Rewritten => ({ parts: {}, problem });

function textOf(stored: StoredValue): string | null {
  const text = stored.base64 ? decodeUtf8(valueBytes(stored)) : stored.value;
  return text === null || CONTROL_CHARACTER.test(text) ? null : text;
}

function* rewriteValue(held: Version, transformer: Transformer): Lazy<never, Rewritten> {
  const text = hasValue(held) ? textOf(held) : null;
  if (text === null) return leftAlone(BINARY);
  const result = yield* transformer(text);
  if ('problem' in result) return leftAlone(result.problem);
  if (result.text === text) return leftAlone();
  const breaksJson = isJson(text) && !isJson(result.text);
  return { parts: toStoredValue(encodeUtf8(result.text)), breaksJson };
}

function* rewriteMetadata(held: Version, transformer: Transformer): Lazy<never, Rewritten> {
  const text = held.metadata ?? '{}';
  const result = yield* transformer(text);
  if ('problem' in result) return leftAlone(result.problem);
  if (result.text === text) return leftAlone();
  const metadata = compactJson(result.text);
  const problem = metadataSizeProblem(metadata);
  return problem ? leftAlone(problem) : { parts: { metadata } };
}

/** A result lives as long as the record that it was made from. */
const rewriters = new WeakMap<Rewrite, ReturnType<typeof createRewriter>>();

function createRewriter({ part, edit }: Rewrite) {
  const transformer = compileTransform(edit);
  const results = new WeakMap<Version, Rewritten>();
  return function* (held: Version): Lazy<never, Rewritten> {
    if ('problem' in transformer) return leftAlone(transformer.problem);
    const rewrite = part === 'value' ? rewriteValue : rewriteMetadata;
    if (!results.has(held)) results.set(held, yield* rewrite(held, transformer));
    return results.get(held)!;
  };
}

function stepsOf(rewrite: Rewrite, held: Version) {
  if (!rewriters.has(rewrite)) rewriters.set(rewrite, createRewriter(rewrite));
  return rewriters.get(rewrite)!(held);
}

export const rewritten = (rewrite: Rewrite, held: Version) => atOnce(stepsOf(rewrite, held));

export const changesNothing = ({ parts }: Rewritten) => Object.keys(parts).length === 0;

export function rewriteOf({ value }: Operation): Rewrite | undefined {
  return value?.from === 'itself' && value.transform.name === 'rewrite'
    ? value.transform
    : undefined;
}

/** Does the work of `rewritten` for keys that were just read, leaving the screen time to draw. */
export async function rewriteAhead(
  { clock, signal }: Kv,
  items: readonly { operation: Operation }[],
  readings: ReadonlyMap<KeyPlace, Reading>,
): Promise<void> {
  const yieldToScreen = createYielder(clock, signal);
  let count = 0;
  for (const { operation } of items) {
    const [rewrite, reading] = [rewriteOf(operation), readings.get(operation)];
    if (!rewrite || reading?.kind !== 'read' || !reading.record) continue;
    const steps = stepsOf(rewrite, reading.record);
    do {
      if (++count % STEPS_PER_YIELD === 0) await yieldToScreen();
    } while (!steps.next().done);
  }
}
