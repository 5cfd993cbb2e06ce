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
  treeNodes,
} from '../../src';
import { signedInApp } from '../support/app';
import { drain } from '../support/value-helpers';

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
    async function* read() {
      yield Buffer.from('[{"key":"a","value":"');
      for (let sent = 0; sent < 1024; sent++) yield Buffer.alloc(MIB, 'x');
      yield Buffer.from('"}]');
    }
    const file = { name: 'huge.json', size: 1024 * MIB, read };
    return refusalOf(({ api, namespace }) => planImport(api, { namespace, file }));
  },

  'endless cursor': () => refusalOf(exportAll, { kind: 'endless-cursor' }),

  'reply of 30 MB that is no envelope': () =>
    refusalOf(exportAll, { kind: 'reply', status: 200, body: '<p>'.repeat(10 * MIB) }),
};

Promise.resolve(INPUTS[process.argv[2]]()).then((result) =>
  console.log(JSON.stringify({ result, peakMib: process.resourceUsage().maxRSS / 1024 })),
);
