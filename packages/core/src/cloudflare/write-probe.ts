import { isKind } from '../model/kv-error';
import type { Account, Namespace } from '../model/namespace';
import type { Send } from './api';
import { namespacePath } from './paths';

const NO_NAMESPACE = '0'.repeat(32);

/**
 * Whether a token may write to an account, or `null` if Cloudflare's answer does not say.
 * No read reveals that, so this sends a bulk write of no keys.
 */
export async function probeWriteAccess(
  send: Send,
  account: Account,
  namespaces: readonly Namespace[],
): Promise<boolean | null> {
  // An instant namespace bills its writes dearly, and may count an empty one.
  const id = namespaces.find(({ instant }) => !instant)?.id ?? NO_NAMESPACE;
  try {
    const path = `${namespacePath({ account, id })}/bulk`;
    await send({ method: 'PUT', path, body: '[]', once: true });
    return true;
  } catch (error) {
    if (isKind(error, 'namespace-missing', 'quota')) return true;
    return isKind(error, 'refused') ? false : null;
  }
}
