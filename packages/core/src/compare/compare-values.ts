import type { Api } from '../cloudflare/api';
import { encodeBase64, encodeUtf8 } from '../model/bytes';
import type { KeyEntry } from '../model/key-entry';
import { toEntry } from '../model/key-record';
import type { Namespace } from '../model/namespace';
import { BYTE_ORDER_MARK, sameValue } from '../model/stored-value';
import { readExactly, type ReadResult } from '../store/read-exactly';
import { readRecords } from '../store/read-records';
import type { Reader } from '../store/reader';
import { createBreather } from '../time/slicing';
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
