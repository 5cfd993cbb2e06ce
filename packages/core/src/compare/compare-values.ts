import type { Api } from '../cloudflare/api';
import type { Namespace } from '../cloudflare/namespace';
import type { KeyEntry } from '../keys/key-entry';
import { toEntry } from '../keys/key-record';
import { readExactly, type ReadResult } from '../reading/read-exactly';
import { readRecords } from '../reading/read-records';
import type { Reader } from '../reading/reader';
import { createBreather } from '../slicing';
import { encodeBase64, encodeUtf8 } from '../values/bytes';
import { BYTE_ORDER_MARK, sameValue } from '../values/stored-value';
import { differingAspects, NOT_SHOWN_YET, type Findings, type NamespacePair } from './findings';
import { joinByName } from './join-by-name';

const MARK_IN_BASE64 = encodeBase64(encodeUtf8(BYTE_ORDER_MARK));

const hasMark = (result: ReadResult) =>
  result.kind === 'read' && result.record.base64 && result.record.value.startsWith(MARK_IN_BASE64);

/** The key as it was read, or the reason why that reading settles nothing. */
function recordOrReason(result: ReadResult) {
  if (result.kind === 'failed') return result.error.message;
  if (result.lagging) return NOT_SHOWN_YET;
  return result.kind === 'gone' ? 'Gone since it was listed' : result.record;
}

function judge(findings: Findings, sourceRead: ReadResult, targetRead: ReadResult): void {
  const { entry } = sourceRead;
  const { name } = entry;
  const source = recordOrReason(sourceRead);
  const target = recordOrReason(targetRead);
  if (typeof source === 'string') return void findings.unknown.push({ name, reason: source });
  if (typeof target === 'string') return void findings.unknown.push({ name, reason: target });

  const aspects = differingAspects(source, target);
  if (!sameValue(source, target)) aspects.unshift('value');
  if (aspects.length === 0) findings.same.push(entry);
  else findings.different.push({ name, source: toEntry(source), aspects, valueCompared: true });
}

/** Reads `entries` on both sides and adds them to `findings`, one finding each, in their order. */
export async function compareValues(
  api: Api,
  pair: NamespacePair,
  entries: readonly KeyEntry[],
  { reader, findings, onBatch }: { reader: Reader; findings: Findings; onBatch: () => void },
): Promise<void> {
  const read = (namespace: Namespace) =>
    readRecords(api, namespace, entries, { reader, share: 0.5 });
  const breathe = createBreather(api.clock, api.signal);

  for await (const keys of joinByName(
    read(pair.source),
    read(pair.target),
    ({ entry }) => entry.name,
  )) {
    for (let { source, target } of keys) {
      if (!source || !target) continue;
      // One side may have been read singly, and the other in bulk, which drops the mark.
      if (reader === 'fast' && hasMark(source) !== hasMark(target)) {
        if (hasMark(source)) target = await readExactly(api, pair.target, target.entry);
        else source = await readExactly(api, pair.source, source.entry);
      }
      judge(findings, source, target);
    }
    onBatch();
    await breathe();
  }
}
