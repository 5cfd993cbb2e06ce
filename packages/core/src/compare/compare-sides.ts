// How one key is judged: first by the two listings, and then by what is read of it.

import type { KeyPlace, KeyPlan } from '../changes/plan';
import type { PlaceReader } from '../changes/read-places';
import type { KeyRecord } from '../model/key-record';
import type { NameScope } from '../model/key-scope';
import { KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import { hasValue, matchesValue, toVersion, type Version } from '../model/version';
import { MAX_BULK_READ } from '../store/bulk-texts';
import { readKey } from '../store/reader';
import type { Reading } from '../store/readings';
import type { Kv } from '../store/store';
import {
  createFindings,
  differingAspects,
  NOT_SHOWN_YET,
  type Finding,
  type Findings,
} from './findings';

/** What one side holds. `null` is no such key, and a string says why that is not known. */
type Seen<Held = KeyRecord> = Held | null | string;

export type KeyPair = { source: KeyRecord | null; target: KeyRecord | null };

/** What a namespace is compared with: another namespace, or a file. */
export type Source = {
  /** How many reads it takes to compare a key that both sides hold. */
  readsPerKey: number;
  compareListings(
    kv: Kv,
    scope: NameScope,
    onProgress: (listed: number) => void,
  ): Promise<{ findings: Findings; toRead: Finding[] }>;
  /** In the order of `keys`. Where values are large, some are left unread. */
  read(places: PlaceReader, keys: readonly Finding[]): Promise<(Seen<Version> | undefined)[]>;
  /** One key, exactly. `target` is the reading of the other side, which is under way. */
  open(kv: Kv, key: Finding, reading: { target: Promise<Seen>; maxBytes?: number }): Promise<Seen>;
  planSync(kv: Kv, chosen: readonly Finding[]): Promise<KeyPlan>;
};

type Listed = (Version & { inDoubt?: true }) | null;

/**
 * Settles the keys that one side lacks. The rest are `toRead`, also where their listings differ
 * already: a sync must know which values it was shown.
 */
export function createListingSorter() {
  const findings = createFindings();
  const toRead: Finding[] = [];
  const inDoubt: Finding[] = [];

  return {
    findings,

    add(name: string, source: Listed, target: Listed): void {
      const finding: Finding = { name, source, target };
      // An entry in doubt comes from the app's own write, which proves nothing, so the key is read.
      if (source?.inDoubt ?? target?.inDoubt) inDoubt.push({ name, source: {}, target: {} });
      else if (!source || !target) findings.set(source ? 'onlyInSource' : 'onlyInTarget', finding);
      else {
        const aspects = differingAspects(source, target);
        if (aspects.length > 0) findings.set('different', { ...finding, aspects });
        toRead.push(finding);
      }
    },

    finish() {
      // Each takes a single read on both sides.
      if (inDoubt.length <= MAX_BULK_READ) toRead.push(...inDoubt);
      else for (const it of inDoubt) findings.set('unknown', { ...it, reason: NOT_SHOWN_YET });
      return { findings, toRead };
    },
  };
}

function recordOrReason(reading: Reading): Seen {
  if (reading.kind !== 'read')
    return reading.kind === 'failed' ? reading.error.message : 'Too large';
  return reading.pending ? NOT_SHOWN_YET : reading.record;
}

/** In the order of `keys`. Where values are large, some are left unread. */
export async function readSide(
  places: PlaceReader,
  namespace: Namespace,
  side: keyof KeyPair,
  keys: readonly Finding[],
): Promise<(Seen | undefined)[]> {
  const wanted = keys.map((key): KeyPlace => ({ namespace, name: key.name, expects: key[side] }));
  const readings = await places.read(wanted);
  return wanted.map((place) => readings.get(place)).map((it) => it && recordOrReason(it));
}

export async function openSide(
  kv: Kv,
  namespace: Namespace,
  name: string,
  hint: Version | null,
  maxBytes: number | undefined,
): Promise<Seen> {
  const reading = await readKey(kv, namespace, { name, hint }, { purpose: 'show', maxBytes });
  if (reading.kind === 'large') throw new KvError('too-large');
  return recordOrReason(reading);
}

const withoutValue = (held: Version | null) => (held && hasValue(held) ? toVersion(held) : held);

/** Files one key under its verdict. It returns why the two sides say nothing, if they do not. */
export function judge(
  findings: Findings,
  known: Finding,
  source: Seen<Version>,
  target: Seen,
): string | null {
  const { name } = known;
  if (typeof source === 'string' || typeof target === 'string') {
    const reason = typeof source === 'string' ? source : (target as string);
    findings.set('unknown', { ...known, reason });
    return reason;
  }

  const seen = () => ({ name, source: withoutValue(source), target: withoutValue(target) });
  if (source && target) {
    const aspects = differingAspects(source, target);
    if (!matchesValue(source, target)) aspects.unshift('value');
    if (aspects.length === 0) findings.set('same', known);
    else findings.set('different', { ...seen(), aspects });
  } else if (source ?? target) findings.set(source ? 'onlyInSource' : 'onlyInTarget', seen());
  else findings.remove(name);
  return null;
}
