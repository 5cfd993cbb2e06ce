import type { Api } from '../cloudflare/api';
import { keyPages } from '../cloudflare/reads';
import type { KeyEntry } from '../model/key-entry';
import { sameEntry } from '../model/key-record';
import { inScope, type NameScope } from '../model/key-scope';
import type { Namespace } from '../model/namespace';
import { listScope } from '../store/list-scope';
import { createBreather } from '../time/slicing';
import { differingAspects, noFindings, NOT_SHOWN_YET, type NamespacePair } from './findings';
import { joinByName } from './join-by-name';

/**
 * Cloudflare's own listing, beside what the app wrote moments ago. Laying those writes over the
 * listing, as the key tree does, would verify a copy against the app's memory of making it.
 */
function listBesideOwnWrites(api: Api, namespace: Namespace, scope: NameScope) {
  const written = new Map(api.recent.over(namespace.id));
  return {
    pages: listScope(keyPages(api, namespace), scope),
    /** Asked once a name, so that the names left over are those that nobody listed. */
    lags(name: string, listed: KeyEntry | undefined): boolean {
      const own = written.get(name);
      return written.delete(name) && !sameEntry(own ?? null, listed ?? null);
    },
    unlisted: () =>
      [...written.values()].flatMap((own) => (own && inScope(scope, own.name) ? own.name : [])),
  };
}

/** Settles every key that the listings alone can. The rest are `undecided` until they are read. */
export async function compareListings(
  api: Api,
  pair: NamespacePair,
  scope: NameScope,
  onProgress: (listed: number) => void,
) {
  const sourceSide = listBesideOwnWrites(api, pair.source, scope);
  const targetSide = listBesideOwnWrites(api, pair.target, scope);
  const breathe = createBreather(api.clock, api.signal);
  const findings = noFindings();
  const undecided: KeyEntry[] = [];
  let listed = 0;

  for await (const keys of joinByName(sourceSide.pages, targetSide.pages, ({ name }) => name)) {
    for (const { name, source, target } of keys) {
      const sourceLags = sourceSide.lags(name, source);
      const targetLags = targetSide.lags(name, target);
      if (sourceLags || targetLags) findings.unknown.push({ name, reason: NOT_SHOWN_YET });
      else if (source && target) {
        const aspects = differingAspects(source, target);
        if (aspects.length === 0) undecided.push(source);
        else findings.different.push({ name, source, aspects, valueCompared: false });
      } else if (source) findings.onlyInSource.push(source);
      else if (target) findings.onlyInTarget.push(target);
    }
    onProgress((listed += keys.length));
    await breathe();
  }

  for (const name of new Set([...sourceSide.unlisted(), ...targetSide.unlisted()])) {
    findings.unknown.push({ name, reason: NOT_SHOWN_YET });
  }
  return { findings, undecided };
}
