import type { KeyPlace } from '../changes/plan';
import type { PlaceReader } from '../changes/read-places';
import type { KeyRecord } from '../model/key-record';
import type { NameScope } from '../model/key-scope';
import { matchesValue, toVersion } from '../model/version';
import { MAX_BULK_READ } from '../store/bulk-texts';
import { listKeyPages } from '../store/list-keys';
import type { Reading } from '../store/reader';
import type { Kv } from '../store/store';
import { createBreather } from '../time/slicing';
import {
  createFindings,
  differingAspects,
  NOT_SHOWN_YET,
  type Finding,
  type Findings,
  type NamespacePair,
} from './findings';
import { joinByName } from './join-by-name';

/**
 * Settles the keys that one side lacks. The rest are `toRead`, also where their listings differ
 * already: a sync must know which values it was shown.
 */
export async function compareListings(
  kv: Kv,
  pair: NamespacePair,
  scope: NameScope,
  onProgress: (listed: number) => void,
) {
  const breathe = createBreather(kv.clock, kv.signal);
  const findings = createFindings();
  const toRead: Finding[] = [];
  const inDoubt: Finding[] = [];
  const sides = [
    listKeyPages(kv, pair.source, scope),
    listKeyPages(kv, pair.target, scope),
  ] as const;
  let listed = 0;

  for await (const keys of joinByName(...sides, ({ name }) => name)) {
    for (const { name, source = null, target = null } of keys) {
      const finding: Finding = { name, source, target };
      // The app's memory of a copy is no proof of that copy, so nothing of it is passed on.
      if (source?.inDoubt ?? target?.inDoubt) inDoubt.push({ name, source: {}, target: {} });
      else if (!source || !target) findings.set(source ? 'onlyInSource' : 'onlyInTarget', finding);
      else {
        const aspects = differingAspects(source, target);
        if (aspects.length > 0) findings.set('different', { ...finding, aspects });
        toRead.push(finding);
      }
    }
    onProgress((listed += keys.length));
    await breathe();
  }

  // Each takes a single read on both sides.
  if (inDoubt.length <= MAX_BULK_READ) toRead.push(...inDoubt);
  else
    for (const finding of inDoubt) findings.set('unknown', { ...finding, reason: NOT_SHOWN_YET });
  return { findings, toRead };
}

function recordOrReason(reading: Reading): KeyRecord | null | string {
  if (reading.kind !== 'read')
    return reading.kind === 'failed' ? reading.error.message : 'Too large';
  return reading.pending ? NOT_SHOWN_YET : reading.record;
}

export type KeyPair = { source: KeyRecord | null; target: KeyRecord | null };

/** Files one key under its verdict. It returns the two records, or why they say nothing. */
export function judge(
  findings: Findings,
  known: Finding,
  sourceRead: Reading,
  targetRead: Reading,
): KeyPair | string {
  const { name } = known;
  const [source, target] = [recordOrReason(sourceRead), recordOrReason(targetRead)];
  if (typeof source === 'string' || typeof target === 'string') {
    const reason = typeof source === 'string' ? source : (target as string);
    findings.set('unknown', { ...known, reason });
    return reason;
  }

  const seen = () => ({
    name,
    source: source && toVersion(source),
    target: target && toVersion(target),
  });
  if (source && target) {
    const aspects = differingAspects(source, target);
    if (!matchesValue(source, target)) aspects.unshift('value');
    if (aspects.length === 0) findings.set('same', known);
    else findings.set('different', { ...seen(), aspects });
  } else if (source ?? target) findings.set(source ? 'onlyInSource' : 'onlyInTarget', seen());
  else findings.remove(name);
  return { source, target };
}

/** Reads keys on both sides and files each. Where values are large, some are left out of the result. */
export async function compareRecords(
  places: PlaceReader,
  pair: NamespacePair,
  keys: readonly Finding[],
  findings: Findings,
) {
  const sides = keys.map(({ name, source, target }): [KeyPlace, KeyPlace] => [
    { namespace: pair.source, name, expects: source },
    { namespace: pair.target, name, expects: target },
  ]);
  const readings = await places.read(sides.flat());
  const compared = new Map<Finding, KeyPair | string>();
  for (const [at, known] of keys.entries()) {
    const [source, target] = sides[at]!.map((place) => readings.get(place));
    if (source && target) compared.set(known, judge(findings, known, source, target));
  }
  return compared;
}
