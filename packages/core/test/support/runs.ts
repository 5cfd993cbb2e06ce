import { createBulkFileWriter, startRun } from '../../src';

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

/** Confirms a plan, or the one that a planner is making, and waits for the run to end. */
export async function confirm({ api, settle }, planning, options = {}) {
  const plan = await settle(Promise.resolve(planning));
  const run = startRun(api, plan, { typed: plan.typedConfirmation, ...options });
  await settle(run.settled());
  return run;
}

export async function resume({ settle }, run) {
  run.resume();
  await settle(run.settled());
}

/** A run's state, and the outcomes that any key has. */
export const summaryOf = ({ progress: { state, counts } }) => ({
  state,
  ...Object.fromEntries(Object.entries(counts).filter(([, count]) => count)),
});

export const namesWith = (run, ...outcomes) =>
  run.rowsWith(...outcomes).map((row) => run.plan.row(row).name);

export function textOf(store, name) {
  const key = store.get(name);
  return key && Buffer.from(key.bytes).toString();
}
