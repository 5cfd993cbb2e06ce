import fc from 'fast-check';
import { readBulkFile } from '../../src';
import { toStoredValue } from '../../src/model/key-record';

/** A file that comes in chunks of these `sizes`, in turn. */
export function fileIn(content, { name = 'keys.json', sizes = [1024 * 1024], choices } = {}) {
  const bytes = Buffer.from(content);
  let open = 0;
  async function* read() {
    open++;
    try {
      for (let at = 0, i = 0; at < bytes.length; i++) {
        yield bytes.subarray(at, (at += sizes[i % sizes.length]));
      }
    } finally {
      open--;
    }
  }
  return { name, size: bytes.length, read, choices, openReads: () => open };
}

export async function rowsOf(file, reader = readBulkFile) {
  const batches = [];
  for await (const batch of reader(file)) batches.push(batch);
  return batches.flat();
}

export const read = (content, options?) => rowsOf(fileIn(content, options));

export const refusalOf = (content, options?) =>
  read(content, options).then(
    () => ({ kind: 'accepted', message: 'accepted' }),
    (error) => error,
  );

/** Each row's key with its value, or with what is wrong. */
export const pairsIn = (rows) =>
  rows.map(({ record, name, problem }) => (record ? [record.name, record.value] : [name, problem]));

export const record = (fields?) => ({
  name: 'a',
  value: '1',
  base64: false,
  expiration: null,
  metadata: null,
  ...fields,
});

const tricky = fc.constantFrom(
  ...['},{"key":', '"metadata":', '\\', '"', ']', '\ufeff', '😀', '🐀', '𐀀', ' '],
  ...[',', ', ', ';', '\t', '\r', '\n', '\r\n', "'", '=', '-', '007'],
);
export const trickyText = fc
  .array(fc.oneof(tricky, fc.string({ unit: 'binary', maxLength: 4 })), { maxLength: 5 })
  .map((parts) => parts.join(''));

/** Records as Export is given them, full of what each format must escape. */
export const anyRecords = fc.array(
  fc
    .record({
      name: trickyText.filter((name) => !['', '.', '..'].includes(name)),
      bytes: fc.oneof(fc.uint8Array(), trickyText.map(Buffer.from)),
      expiration: fc.option(fc.integer({ min: 1, max: 2 ** 31 - 1 })),
      metadata: fc.oneof(
        fc.constantFrom(null, '-5', 'true', '""', '9007199254740993'),
        fc.constant('[{"key":1},{"key":2,"metadata":1.0}]'),
        trickyText.map((value) => JSON.stringify({ [value]: value })),
      ),
    })
    .map(({ bytes, ...entry }) => ({ ...entry, ...toStoredValue(bytes) })),
);

export const anySizes = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 });
