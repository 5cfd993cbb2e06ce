import { createBulkFileWriter, encodeUtf8, openPreview, planWrite, startRun } from '../../src';
import { readKey } from '../../src/store/reader';
import { bestKnown } from '../../src/store/weigh-answer';

export const EVERYTHING = { kind: 'prefix', prefix: '' } as const;
export const under = (prefix) => ({ kind: 'prefix', prefix }) as const;

/** Seeds `key:00000`, `key:00001` and so on, each with its own text. */
export const numberedKeys = (count, prefix = 'key:') =>
  Array.from({ length: count }, (_, i) => [prefix + String(i).padStart(5, '0'), `value ${i}`]);

/** A file to import: bytes, text, or anything else as JSON. */
export function fileOf(content) {
  const isRaw = typeof content === 'string' || content instanceof Uint8Array;
  const bytes = Buffer.from(isRaw ? content : JSON.stringify(content));
  return {
    name: 'import.json',
    size: bytes.length,
    async *read() {
      yield bytes;
    },
  };
}

/** A file to export to. */
export function memoryFile() {
  let bytes = Buffer.alloc(1024);
  let size = 0;
  const writer = createBulkFileWriter({
    write(piece, position) {
      size = Math.max(size, position + piece.length);
      if (size > bytes.length) bytes = Buffer.concat([bytes], size * 2);
      bytes.set(piece, position);
    },
    truncate: (length) => void (size = length),
  });
  const text = () => bytes.toString('utf8', 0, size);
  return { writer, text, records: () => JSON.parse(text()) };
}

/**
 * Opens a bulk plan's preview and waits for it. Where it asks before reading, `reads` answers.
 * With `reads: false` it goes on without reading in any case.
 */
export async function previewOf({ api, settle }, planning, { reads = true, ...choices } = {}) {
  const preview = openPreview(api, await settle(Promise.resolve(planning)));
  preview.choose(choices);
  if (!reads) preview.goOnWithoutReading();
  await settle(preview.rested());
  if (preview.state.asking) preview.read();
  await settle(preview.rested());
  return preview;
}

/** Confirms a preview, or a plan that is shown whole, and returns its run at once. */
export function start({ api }, reviewed, options = {}) {
  const { plan, options: chosen } = reviewed.confirm?.() ?? { plan: reviewed };
  return startRun(api, plan, { typed: plan.typedConfirmation, ...chosen, ...options });
}

/** Takes a planner's work or a plan through its review, as the app does. */
export async function review(app, planning, choices = {}) {
  const plan = await app.settle(Promise.resolve(planning));
  return plan.bulk ? previewOf(app, plan, choices) : plan;
}

/** Reviews what is not reviewed yet, confirms it, and waits for the run to come to rest. */
export async function confirm(app, planning, { choices = {}, ...options } = {}) {
  const run = start(app, await review(app, planning, choices), options);
  await app.settle(run.rested());
  return run;
}

export async function resume({ settle }, run) {
  run.resume();
  await settle(run.rested());
}

/** A run's status, and the outcomes that any key has. */
export const summaryOf = ({ state: { status, progress } }) => ({
  status,
  ...Object.fromEntries(Object.entries(progress.counts).filter(([, count]) => count)),
});

/** How many rows a preview has in each group that has any. */
export const groupsOf = ({ state: { tally } }) =>
  Object.fromEntries(
    Object.entries(tally.groups).flatMap(([group, { all }]) => (all ? [[group, all]] : [])),
  );

export const namesWith = (run, ...outcomes) =>
  run.rowsWith(...outcomes).map((row) => run.plan.operation(row).name);

export function textOf(store, name) {
  const key = store.get(name);
  return key && Buffer.from(key.bytes).toString();
}

/** What an editor opened on the key would start from. */
export async function basisOf({ api, namespace, settle }, name) {
  return bestKnown(await settle(readKey(api, namespace, { name }, { purpose: 'show' })));
}

/** Opens the editor on a key, and reviews an edit. */
export async function reviewEdit(app, name, { text, ...edit }: any) {
  const { api, namespace, settle } = app;
  const basis = 'basis' in edit ? edit.basis : await basisOf(app, name);
  const value = text === undefined ? undefined : encodeUtf8(text);
  return settle(planWrite(api, { namespace, name, basis, value, ...edit }));
}

export async function exported(app, planning, options = {}) {
  const file = memoryFile();
  await confirm(app, planning, { file: file.writer, ...options });
  return file.records();
}

export const contentsOf = (store) => store.names().map((name) => [name, textOf(store, name)]);
