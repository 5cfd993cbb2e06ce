// Meets the huge input that its argument names, and prints the result and the most memory used.
import { gzipSync } from 'node:zlib';
import {
  decodersFor,
  decodeValue,
  diffValues,
  inspectValue,
  jsonRows,
  planExport,
  planImport,
  readBulkFile,
  treeNodes,
} from '../../src';
import { signedInApp } from '../support/app';
import { fileIn } from '../support/files';
import { drain } from '../support/value-helpers';
import { declareSize, sheetRows, workbook } from '../support/workbook';

const MIB = 1024 * 1024;
const nested = (core) => `${'['.repeat(100_000)}${core}${']'.repeat(100_000)}`;
const inspect = (value) => inspectValue(Buffer.from(value));

async function refusalOf(plan, fault?) {
  const app = await signedInApp({ keys: [['a', '1']] });
  if (fault) app.standIn.inject(fault, { times: Infinity });
  return app.settle(plan(app)).then(
    () => 'accepted',
    (error) => error.message,
  );
}

const exportAll = ({ api, namespace }) =>
  planExport(api, { namespace, scope: { kind: 'prefix', prefix: '' } });

/** A file of `head`, and then `piece(n)` for each of so many pieces. */
function generated(head, pieces, piece) {
  async function* read() {
    yield Buffer.from(head);
    for (let at = 0; at < pieces; at++) yield Buffer.from(piece(at));
  }
  return { name: 'huge', size: pieces * MIB, read };
}

/** Keeps every name and all metadata, as a preview does. */
async function keysIn(file) {
  const kept = [];
  try {
    for await (const rows of readBulkFile(file)) {
      for (const { record, problem } of rows) {
        if (problem) return problem;
        kept.push([record.name, record.metadata]);
      }
    }
    return `${kept.length} keys`;
  } catch (error) {
    return error.message;
  }
}

const INPUTS = {
  'deep JSON'() {
    const difference = diffValues(inspect(nested(1)), inspect(nested(2)));
    return [
      drain(jsonRows(nested(1))).items.length,
      drain(treeNodes(nested(1), () => false)).items.length,
      drain(difference.rows()).items.filter(({ kind }) => kind === 'added').length,
    ].join();
  },

  'gzip of 4 GB'() {
    const bomb = inspect(Buffer.concat(Array(400).fill(gzipSync(Buffer.alloc(10_000_000)))));
    return drain(decodeValue(bomb, decodersFor(bomb)[0])).result.problem;
  },

  'record of 1 GB'() {
    const file = generated('[{"key":"a","value":"', 1024, () => Buffer.alloc(MIB, 'x'));
    return refusalOf(({ api, namespace }) => planImport(api, { namespace, file }));
  },

  'CSV of 400 MB'() {
    const value = 'x'.repeat(MIB / 16);
    const rows = (at) => `user:${at}:a-long-name,${value},9007199254740993\n`.repeat(16);
    return keysIn(generated('key,value,metadata\n', 400, rows));
  },

  'CSV cell of 1 GB': () => keysIn(generated('key,value\na,"', 1024, () => `${'x'.repeat(MIB)}\n`)),

  'CSV cell of 25 MiB of quotes': () =>
    keysIn(generated('key,value\na,"', 51, (at) => (at < 50 ? '"'.repeat(MIB) : '"'))),

  'CSV of a long cell, then millions of blank rows': () =>
    keysIn(generated('key,value\na,', 25, (at) => (at < 17 ? 'x' : '\n').repeat(MIB))),

  'workbook that lies about 200 MB'() {
    const bomb = workbook({ Keys: ' '.repeat(200 * MIB) });
    return keysIn(fileIn(declareSize(bomb, 'xl/worksheets/0.xml', 60 * MIB)));
  },

  'workbook of 60 MiB of shared strings'() {
    const strings = `<si><t>${'x'.repeat(43)}工</t></si>`.repeat(1_000_000);
    const Keys = sheetRows([
      ['key', 'value'],
      ['a', { xml: '<c t="s"><v>999999</v></c>' }],
    ]);
    return keysIn(fileIn(workbook({ Keys }, { strings })));
  },

  'endless cursor': () => refusalOf(exportAll, { kind: 'endless-cursor' }),

  'reply of 30 MB that is no envelope': () =>
    refusalOf(exportAll, { kind: 'reply', status: 200, body: '<p>'.repeat(10 * MIB) }),
};

Promise.resolve(INPUTS[process.argv[2]]()).then((result) =>
  console.log(JSON.stringify({ result, peakMib: process.resourceUsage().maxRSS / 1024 })),
);
