import { encodeUtf8 } from '../../model/bytes';
import type { KeyRecord } from '../../model/key-record';
import type { Namespace } from '../../model/namespace';
import type { Kv } from '../../store/store';
import type { KeyPlan } from '../plan';
import { planWrite } from './plan-key';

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
  /** An earlier Confirm found the key changed. */
  wasHeldBack: boolean;
};

/** Plans a flag's flip. One that has only just been read is not read again before Confirm. */
export function planFlip(kv: Kv, flip: Flip): Promise<KeyPlan> {
  const { namespace, basis, text, isField, wasHeldBack } = flip;
  const { name } = basis;
  const { shown, shownAt, doubt } = kv.store.openKey(namespace, name).state;
  const now = kv.clock.now();
  const isJustRead =
    shown?.kind === 'found' && shown.record === basis && now - (shownAt ?? 0) < TRUSTED_MS;
  // Beside a write of the app's own, the review must show what Cloudflare answers.
  const isInDoubt = doubt !== null || !!kv.store.pending.unlistedIn(namespace.id, now).get(name);
  return planWrite(kv, {
    namespace,
    name,
    basis,
    value: encodeUtf8(text),
    merge: isField ? {} : undefined,
    trustsBasis: isJustRead && !isInDoubt && !wasHeldBack,
  });
}
