// A file as the source of a comparison. One pass over it leaves a digest of each value, so only
// the namespace is read after that.

import { createFileRows } from '../changes/file-rows';
import { resultOf } from '../changes/operation';
import type { Operation } from '../changes/plan';
import { mirrorProblem } from '../changes/planners/plan-from-names';
import { scanImport } from '../changes/planners/plan-import';
import { BulkFileError, type BulkFile } from '../files/bulk-file';
import { inScope } from '../model/key-scope';
import { KvError, refuse } from '../model/kv-error';
import type { Expiry } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { formatCount } from '../model/text';
import { digestOf, type Version } from '../model/version';
import { listKeyPages } from '../store/list-keys';
import type { Kv } from '../store/store';
import { createYielder, visitRows } from '../time/slicing';
import { withFields } from '../values/metadata';
import { createListingSorter, type Source } from './compare-sides';
import type { Finding } from './findings';
import { planSync } from './sync';

/** A TTL counts from the write, so it is compared as if that were now. */
const expirationOf = (kv: Kv, { expiration, ttl }: Expiry) =>
  ttl === undefined ? expiration : Math.floor(kv.serverNow() / 1000) + ttl;

async function scan(kv: Kv, file: BulkFile) {
  const digests: number[] = [];
  const scanned = await scanImport(kv, file, {
    onRow: (row, record) => void (digests[row] = digestOf(record)),
  }).catch((error: unknown) => {
    throw error instanceof BulkFileError ? new KvError('invalid', error.message) : error;
  });

  /** By row, the listed metadata with the file's fields set in it. */
  const withOwnFields = new Map<number, string | null>();

  /** What the file does not mention cannot differ. */
  function versionAt(row: number, listed?: Version): Version {
    const value = scanned.index.valueAt(row);
    if (listed && value.keeps?.metadata === 'otherFields') {
      withOwnFields.set(row, withFields(listed.metadata ?? null, value.metadata));
    }
    return {
      digest: digests[row],
      size: value.size,
      metadata: value.keeps?.metadata ? withOwnFields.get(row) : value.metadata,
      expiration: value.keeps?.expiration ? undefined : expirationOf(kv, value),
    };
  }
  return { ...scanned, versionAt };
}

export function fileSource(file: BulkFile, target: Namespace): Source {
  let scanned: Awaited<ReturnType<typeof scan>>;
  const rowOf = ({ name }: Pick<Finding, 'name'>) => scanned.rowsByName.get(name);
  /** By name, why a key's row cannot be compared. */
  const unusable = new Map<string, string>();

  function putOf({ name, target: expects }: Finding): Operation {
    const value = scanned.index.valueAt(rowOf({ name })!);
    return { action: 'put', namespace: target, name, expects, value };
  }

  return {
    readsPerKey: 1,

    async compareListings(kv, scope, onProgress) {
      scanned = await scan(kv, file);
      const { index, invalid, versionAt } = scanned;
      const sorter = createListingSorter();
      for (const { row, name, problem } of invalid) {
        const where = `Row ${formatCount(row)} of the file`;
        if (name === null || inScope(scope, name))
          unusable.set(name ?? where, `${where}: ${problem}`);
      }
      for (const [name, reason] of unusable) {
        sorter.findings.set('unknown', { name, source: {}, target: {}, reason });
      }

      const yieldToScreen = createYielder(kv.clock, kv.signal);
      const isListed = new Uint8Array(index.names.length);
      let count = 0;
      for await (const page of listKeyPages(kv, target, scope)) {
        for (const listed of page) {
          const row = rowOf(listed);
          if (row !== undefined) isListed[row] = 1;
          if (unusable.has(listed.name)) continue;
          sorter.add(listed.name, row === undefined ? null : versionAt(row, listed), listed);
        }
        onProgress((count += page.length));
        await yieldToScreen();
      }
      await visitRows(index.names.length, kv, (row) => {
        const name = index.names[row]!;
        if (isListed[row] || unusable.has(name) || !inScope(scope, name)) return;
        sorter.add(name, versionAt(row), null);
        count++;
      });
      onProgress(count);
      return sorter.finish();
    },

    read(_, keys) {
      const rows = keys.map(rowOf);
      return Promise.resolve(
        rows.map((row) => (row === undefined ? null : scanned.versionAt(row))),
      );
    },

    async open(kv, finding, reading) {
      refuse(unusable.get(finding.name) ?? null);
      if (rowOf(finding) === undefined) return null;
      const operation = putOf(finding);
      const fileRows = createFileRows(kv, { file, operation: () => operation }, [0]);
      const item: Parameters<typeof fileRows.fill>[0][number] = { row: 0 };
      await fileRows.fill([item]).finally(fileRows.close);
      const held = await reading.target;
      const found = typeof held === 'string' ? null : held;
      const { ttl, ...record } = resultOf(operation, { found, fromFile: item.fromFile })!;
      return { ...record, expiration: expirationOf(kv, { ...record, ttl }) };
    },

    planSync(kv, chosen) {
      const [puts, deletes] = [chosen.filter((it) => it.source), chosen.filter((it) => !it.source)];
      const { invalid } = scanned;
      if (deletes.length > 0) refuse(mirrorProblem({ file, invalid, isWholeFile: true }));
      // In the file's own order, one pass reads them all.
      puts.sort((a, b) => rowOf(a)! - rowOf(b)!);
      return planSync(kv, target, [...puts, ...deletes], {
        file,
        partsOf: (finding) => (finding.source ? putOf(finding) : {}),
      });
    },
  };
}
