// What an operation means: what it must read, and what it makes of that. The preview and the
// executor both ask here, so that what is reviewed is what happens.

import type { KeyRecord, KeyWrite } from '../model/key-record';
import type { Expiry } from '../model/limits';
import {
  hasValue,
  matches,
  matchesMetadata,
  matchesValue,
  sizeOf,
  type Version,
} from '../model/version';
import { withFields } from '../values/metadata';
import type { KeyPlace, Operation, Transform } from './plan';
import { changesNothing, rewriteOf, rewritten } from './rewrite';
import { excerptOf } from './value-line';

/** What a key holds or will hold, but for its value. `size` is `null` where that was not read. */
export type KeySnapshot = Expiry & { size: number | null; metadata: string | null };

/** One key, whole, before and after. */
export type KeyChange = Pick<KeyPlace, 'namespace' | 'name' | 'answered'> & {
  before: KeyRecord | null;
  after: KeyWrite | null;
};

/** The records that an operation's result is made from. */
export type Inputs = { found?: KeyRecord | null; source?: KeyRecord | null; fromFile?: KeyWrite };

export const GONE = 'Gone since it was listed';
export const SAME = 'Holds this already';

/** Whether the result depends on what the key itself holds. */
export const usesOwnRecord = ({ action, value }: Operation) =>
  action === 'export' || value?.from === 'itself' || (value?.from === 'file' && !!value.keeps);

/** Whether there is nothing to do without the key itself. */
export const needsItsKey = ({ action, value }: Pick<Operation, 'action' | 'value'>) =>
  action === 'delete' || action === 'export' || value?.from === 'itself';

export const readsSource = ({ source, value }: Operation) =>
  !!source && (value?.from === 'source' || !source.anyVersion);

/** What must be learnt of the key itself just before it is written. */
export function lookFor(operation: Operation, keepsUndo: boolean): 'record' | 'free' | 'nothing' {
  if (!operation.anyVersion) return operation.expects ? 'record' : 'free';
  return keepsUndo || usesOwnRecord(operation) ? 'record' : 'nothing';
}

/** The key whose record a look must read, if there is one. */
export function placeToRead(operation: Operation, keepsUndo: boolean): KeyPlace | undefined {
  if (lookFor(operation, keepsUndo) === 'record') return operation;
  return readsSource(operation) ? operation.source : undefined;
}

export const isCarriedOut = ({ skip, heldBack }: Operation) => !skip && !heldBack;

/** Whether it may replace or remove a record. A move's source lives on under its new name. */
export const isAtRisk = (operation: Operation) =>
  isCarriedOut(operation) &&
  operation.action !== 'export' &&
  (operation.expects !== null || !!operation.anyVersion);

function transformed<Held extends Version>(held: Held, transform: Transform): Held {
  if (transform.name === 'expiry') return { ...held, ...transform.expiry };
  if (transform.part === 'value' && !hasValue(held)) return { ...held, size: undefined };
  return { ...held, ...rewritten(transform, held).parts };
}

function withKept<Row extends Version & Expiry>(
  row: Row,
  { value }: Operation,
  held?: Version | null,
) {
  const keeps = value?.from === 'file' ? value.keeps : undefined;
  if (!keeps || !held) return row;
  return {
    ...row,
    metadata: keeps.metadata
      ? withFields(held.metadata ?? null, row.metadata ?? null)
      : row.metadata,
    expiration: keeps.expiration ? (held.expiration ?? null) : row.expiration,
  };
}

/** The record to write, or `null` for a delete. The caller has read what the operation needs. */
export function resultOf(
  operation: Operation,
  { found, source, fromFile }: Inputs,
): KeyWrite | null {
  const { value, name } = operation;
  switch (value?.from) {
    case undefined:
      return null;
    case 'hand':
      return value.record;
    case 'source':
      return { ...source!, name };
    case 'itself':
      return transformed(found!, value.transform);
    case 'file':
      return withKept(fromFile!, operation, found);
  }
}

/** Why a rewrite leaves a key alone that holds this, if it does. */
export function rewriteSkip(operation: Operation, held: Version | null): string | null {
  const rewrite = rewriteOf(operation);
  if (!rewrite || !held || (rewrite.part === 'value' && !hasValue(held))) return null;
  const { only } = operation.value as { only?: Version };
  if (only && !matches(only, held)) return 'It has changed, perhaps by the unconfirmed write';
  const result = rewritten(rewrite, held);
  return changesNothing(result) ? (result.problem ?? SAME) : null;
}

/**
 * Whether writing `result` would change nothing. A TTL always does, as it counts from the write.
 */
export const holdsAlready = (found: KeyRecord | null, result: KeyWrite | null) =>
  result?.ttl === undefined && matches(result && { ...result, sent: found?.sent }, found);

export const snapshotOf = (version: Version & Partial<Expiry>): KeySnapshot => ({
  size: sizeOf(version),
  expiration: version.expiration ?? null,
  ttl: version.ttl,
  metadata: version.metadata ?? null,
});

/** As `resultOf`, from what the plan knows. */
export function plannedResult(operation: Operation): KeySnapshot | null {
  const { value, expects, source } = operation;
  switch (value?.from) {
    case undefined:
      return null;
    case 'hand':
      return snapshotOf(value.record);
    case 'source':
      return snapshotOf(source?.expects ?? {});
    case 'itself':
      return snapshotOf(transformed(expects ?? {}, value.transform));
    case 'file': {
      const { size, expiration, ttl, metadata } = value;
      return withKept({ size, expiration, ttl, metadata }, operation, expects);
    }
  }
}

/** What a write would take from the key without the user having typed it away. */
export function dropsOf(
  before: Version | null,
  after: (Version & Partial<Expiry>) | KeySnapshot | null,
): string[] {
  if (!before || !after) return [];
  const drops: string[] = [];
  if (before.metadata && after.metadata === null) drops.push('metadata will be removed');
  if (before.expiration && after.expiration === null && after.ttl === undefined) {
    drops.push('expiration will be cleared');
  }
  return drops;
}

/** The keys that an operation of a plan that is not a bulk one changes, in that order. */
export function changesOf(operation: Operation): KeyChange[] {
  const { action, namespace, name, answered, source } = operation;
  const before = operation.expects as KeyRecord | null;
  const held = source?.expects as KeyRecord | null | undefined;
  const after = resultOf(operation, { found: before, source: held });
  const change = { namespace, name, answered, before, after };
  if (action !== 'move' || !source) return [change];
  const { expects: _, ...place } = source;
  return [change, { ...place, before: held ?? null, after: null }];
}

/** In words for the summary. `since` ends the sentence: "the review". */
export function describeChange(
  expected: Version | null,
  found: KeyRecord | null,
  since: string,
): string {
  if (!found) return `Deleted since ${since}`;
  const excerpt = excerptOf(found);
  const value = excerpt === null ? 'a binary value' : `“${excerpt}”`;
  if (!expected) return `Created since ${since}, with ${value}`;
  if (!matchesValue(expected, found)) return `Changed since ${since}, to ${value}`;
  return matchesMetadata(expected, found)
    ? `Its expiration has changed since ${since}`
    : `Its metadata has changed since ${since}, to ${found.metadata ?? 'none'}`;
}

export function describeSourceChange(
  expected: Version | null,
  found: KeyRecord | null,
  since: string,
) {
  if (!expected) return 'The source has it now';
  return `The source: ${describeChange(expected, found, since).replace(/^./, (first) => first.toLowerCase())}`;
}
