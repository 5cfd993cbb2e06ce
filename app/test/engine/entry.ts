// A user's day in the demo, without the screens. It prints what it saw, for engine.test.ts to judge.
import * as core from '@cloud-kv/core';
import { createDemo } from '@cloud-kv/stand-in/demo';
import { sheetRows, workbook } from '../../../packages/core/test/support/workbook';
import signedByGo from '../../../server/token/testdata/licence.json';

const demo = createDemo({ latency: {} });
const { fetch, apiBaseUrl, token } = demo;
const connection = core.createConnection({ fetch, apiBaseUrl, clock: core.systemClock });
const secrets = { get: async () => null, set: async () => {}, delete: async () => {} };
const session = core.createSession({ connection, secrets, newId: () => 'id' });
const { api } = session;
const everything = { kind: 'prefix', prefix: '' };

function open(title) {
  const all = session.state.accounts.flatMap(({ namespaces }) => namespaces ?? []);
  const namespace = all.find((it) => it.title === title);
  const store = demo.main.findNamespace(title);
  return { namespace, store };
}

async function confirm(plan, options = {}) {
  const preview = plan.bulk ? core.openPreview(api, plan) : null;
  await preview?.rested();
  const run = core.startRun(api, preview?.confirm().plan ?? plan, options);
  await run.rested();
  if (run.state.error) throw run.state.error;
}

async function editKey() {
  const { namespace, store } = open('CONFIG');
  const value = new TextEncoder().encode('{"greeting":"héllo 😀"}');
  const edit = {
    namespace,
    name: 'a/b é',
    basis: null,
    value,
    metadata: '{"id":18446744073709551557}',
  };
  await confirm(await core.planWrite(api, edit));
  const stored = store.get(edit.name);
  return { value: new TextDecoder().decode(stored.bytes), metadata: stored.metadata };
}

async function exportAndImport() {
  const [from, to] = [open('ASSETS'), open('SCRATCH')];
  let bytes = new Uint8Array();
  const file = core.createBulkFileWriter({
    write(piece, position) {
      const grown = new Uint8Array(Math.max(bytes.length, position + piece.length));
      grown.set(bytes);
      grown.set(piece, position);
      bytes = grown;
    },
    truncate: (size) => void (bytes = bytes.slice(0, size)),
  });
  await confirm(await core.planExport(api, { namespace: from.namespace, scope: everything }), {
    file,
  });

  async function* read() {
    yield bytes;
  }
  const picked = { name: 'export.json', size: bytes.length, read };
  await confirm(await core.planImport(api, { namespace: to.namespace, file: picked }));

  const contents = ({ store }) =>
    [...store.snapshot()].map(([name, key]) => `${name} ${key.bytes.join()}`);
  return { exported: contents(from), imported: contents(to) };
}

/** A workbook's rows, written as CSV and read again. */
async function readTables() {
  async function recordsIn(pieces) {
    const records = [];
    async function* read() {
      yield* pieces;
    }
    for await (const rows of core.readBulkFile({ name: 'table', size: 0, read })) {
      records.push(...rows.map(({ record }) => record));
    }
    return records;
  }
  const pieces = [];
  const csv = core.createBulkFileWriter({ write: (piece) => void pieces.push(piece) }, 'csv');
  await csv.append(
    await recordsIn([
      workbook({
        Keys: sheetRows([
          ['key', 'value'],
          ['é', '=1'],
        ]),
      }),
    ]),
  );
  return (await recordsIn(pieces)).map(({ name, value }) => [name, value]);
}

/** Runs lazy work to its end. */
function finish(lazy) {
  const items = [];
  for (let step = lazy.next(); ; step = lazy.next()) {
    if (step.done) return { items, result: step.value };
    items.push(step.value);
  }
}

function viewValues() {
  const values = [...open('ASSETS').store.snapshot().values()].map(({ bytes }) =>
    core.inspectValue(bytes),
  );
  const decoded = values.flatMap((value) =>
    core.decodersFor(value).map((decoder) => finish(core.decodeValue(value, decoder)).result),
  );
  return {
    types: values.map(({ type }) => type),
    layers: decoded.flatMap(({ layers = [] }) => layers),
  };
}

function diffJson() {
  const [before, after] = ['{"on":false}', '{"on":true}'].map((text) =>
    core.inspectValue(core.encodeUtf8(text)),
  );
  return JSON.stringify(finish(core.diffValues(before, after).rows()).items);
}

async function loadLicence() {
  const storage = { ...secrets, get: async () => signedByGo.token };
  const { publicKey } = signedByGo;
  const licensing = core.createLicensing({
    publicKey,
    storage,
    fetch,
    serverUrl: null,
    clock: core.systemClock,
  });
  await licensing.load();
  return licensing.state.licence?.code;
}

async function main() {
  await session.signInWithToken({ token });
  const seen = {
    exports: Object.keys(core).filter((name) => core[name] !== undefined),
    edited: await editKey(),
    ...(await exportAndImport()),
    ...viewValues(),
    tables: await readTables(),
    diff: diffJson(),
    licenceCode: await loadLicence(),
  };
  connection.close();
  console.log(JSON.stringify(seen));
}

void main();
