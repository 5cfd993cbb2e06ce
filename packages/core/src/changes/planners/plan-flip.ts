import { decodeUtf8, encodeUtf8 } from '../../model/bytes';
import { toStoredValue, valueBytes, type KeyRecord } from '../../model/key-record';
import { KvError } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import type { Kv } from '../../store/store';
import { readFlag } from '../../values/flag';
import type { KeyPlan } from '../plan';
import { note } from './define-plan';
import { planOfKeys, planWrite, putOf, readPlace, type KeyAddress } from './plan-key';

/** An older value is read again for its review. */
const TRUSTED_MS = 60_000;

export type Flip = {
  namespace: Namespace;
  /** The open key's record, on which the switch was drawn. */
  basis: KeyRecord;
  /** The whole value, flipped. */
  text: string;
  /** The flag is one field, so what someone has since done to the others stays. */
  isField: boolean;
};

/** Whether the flip's basis is what the store has only just read, so that no review need wait. */
export function isJustRead(kv: Kv, { namespace, basis }: Flip): boolean {
  const { shown, shownAt, doubt } = kv.store.openKey(namespace, basis.name).state;
  const now = kv.clock.now();
  const isShown = shown?.kind === 'found' && shown.record === basis;
  // Beside a write of the app's own, the review must show what Cloudflare answers.
  const own = kv.store.pending.unlistedIn(namespace.id, now).get(basis.name);
  return isShown && now - (shownAt ?? 0) < TRUSTED_MS && doubt === null && !own;
}

/** Plans a flag's flip. It reads the key unless that is just read and was never held back. */
export function planFlip(kv: Kv, flip: Flip, { wasHeldBack = false } = {}): Promise<KeyPlan> {
  const { namespace, basis, text, isField } = flip;
  return planWrite(kv, {
    namespace,
    name: basis.name,
    basis,
    value: encodeUtf8(text),
    merge: isField ? {} : undefined,
    trustsBasis: !wasHeldBack && isJustRead(kv, flip),
  });
}

/** Turns a flag on or off from its row, which gives only the direction: the key is read exactly. */
export async function planSetFlag(kv: Kv, address: KeyAddress, on: boolean): Promise<KeyPlan> {
  const place = await readPlace(kv, address);
  if (!place.expects) throw new KvError('key-missing');
  const { name, metadata, expiration } = place.expects;
  const text = decodeUtf8(valueBytes(place.expects)) ?? '';
  const flag = readFlag(text);
  if (!flag)
    throw new KvError('invalid', 'This key no longer holds a flag. Open it to see its value.');
  const value = toStoredValue(encodeUtf8(flag.on === on ? text : flag.opposite));
  return planOfKeys(kv, [putOf(place, { name, metadata, expiration, ...value })], {
    kind: 'write-key',
    warnings:
      flag.on === on
        ? [note(`It is ${flag.word} already: it has changed since its row was read.`)]
        : [],
  });
}
