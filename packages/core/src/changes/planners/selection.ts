import type { Api } from '../../cloudflare/api';
import type { Namespace } from '../../cloudflare/namespace';
import type { KeyEntry } from '../../keys/key-entry';
import type { KeyScope } from '../../keys/key-scope';
import { listKeys } from '../../reading/list-keys';
import type { OnProgress } from '../plan';

/** The keys that a bulk plan starts from. */
export type Selection = { namespace: Namespace; scope: KeyScope; onProgress?: OnProgress };

export const listSelection = (
  api: Api,
  { namespace, scope, onProgress }: Selection,
): Promise<KeyEntry[]> =>
  listKeys(api, namespace, scope, (count) => onProgress?.({ step: 'listing', count }));

export const isWholeNamespace = (scope: KeyScope) =>
  scope.kind === 'prefix' ? scope.prefix === '' : scope.kind === 'branch' && !scope.segments.length;
