import { isKind } from '../model/kv-error';
import type { Account } from '../model/namespace';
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
  namespaceId = NO_NAMESPACE,
): Promise<boolean | null> {
  try {
    const path = `${namespacePath({ account, id: namespaceId })}/bulk`;
    await send({ method: 'PUT', path, body: '[]' });
    return true;
  } catch (error) {
    if (isKind(error, 'namespace-missing', 'quota')) return true;
    return isKind(error, 'refused') ? false : null;
  }
}
