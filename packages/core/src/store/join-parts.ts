// A record is never put together from readings that may be of different versions. A part is tied
// to the value by coming with it, or by being the same before the value was read and after.

import type { BulkText, Download } from '../cloudflare/reads';
import { toStoredValue, type KeyRecord } from '../model/key-record';
import { matches, matchesMetadata, matchesValue, wasRead, type Version } from '../model/version';
import type { Parts } from './fetch-parts';
import type { ExpirationSource } from './weigh-answer';

export type Joined = {
  record: KeyRecord;
  /**
   * - `whole`: the parts are of one version.
   * - `changed`: they may not be. Another try will tell, with these as its hint.
   * - `unlisted`: only a listing can give the expiration, and it does not show this version.
   */
  fit: 'whole' | 'changed' | 'unlisted';
  expirationFrom: ExpirationSource;
};

export const entryPart = ({ expiration, metadata, sent }: Version): Version => ({
  expiration,
  metadata,
  sent,
});

/** A record from a bulk read. `listsAfresh` says that the hint's expiration will not do. */
export function joinText(
  { name, hint, listed }: Parts,
  { text: value, metadata, expiration }: BulkText,
  { isComplete, listsAfresh }: { isComplete: boolean; listsAfresh: boolean },
): Joined {
  const entry = listsAfresh ? listed : hint;
  const record: KeyRecord = {
    name,
    value,
    base64: false,
    metadata,
    expiration: isComplete ? expiration : (entry?.expiration ?? null),
    fast: true,
  };
  if (isComplete) return { record, fit: 'whole', expirationFrom: 'value' };
  const isListed = entry && matchesMetadata(entry, record);
  const isSteady = hint && matches(entryPart(hint), record);
  const fit = isListed ? (isSteady ? 'whole' : 'changed') : 'unlisted';
  return { record, fit, expirationFrom: listsAfresh && isListed ? 'listing' : 'hint' };
}

/**
 * A record from a single read, or `null` if its metadata could not be found.
 * `hintMayLead` says that the hint may be newer than the value, as a listing can be.
 */
export function joinDownload(
  { name, hint, listed, text, agrees, lacksHeader = false, ...parts }: Parts,
  { bytes, expiration }: Download,
  { hintMayLead }: { hintMayLead: boolean },
): Joined | null {
  const metadata = agrees ? text?.metadata : parts.metadata;
  if (metadata === undefined) return null;
  const entry = listed && matchesMetadata(listed, { metadata }) ? listed : null;
  const stored = toStoredValue(bytes ?? new Uint8Array());
  // What the app sent with another value says nothing of this one.
  const lastSeen = hint?.sent && !matchesValue(hint, stored) ? null : hint;
  const record: KeyRecord = {
    name,
    ...stored,
    metadata,
    expiration: lacksHeader ? ((entry ?? lastSeen)?.expiration ?? null) : expiration,
  };

  const isTied = agrees
    ? !hint || matches(entryPart(hint), record)
    : hint?.metadata !== undefined &&
      matches(entryPart(hint), record) &&
      (!hintMayLead || (wasRead(hint) && matchesValue(hint, record)));
  const listedFrom = entry ? 'listing' : 'hint';
  const fit = !isTied ? 'changed' : lacksHeader && !entry ? 'unlisted' : 'whole';
  return { record, fit, expirationFrom: lacksHeader ? listedFrom : 'value' };
}
