// A key's state is `{ value, expiration, metadata }`, or `null` where there is no such key.
// `value` has one character for each byte, so that states compare and print plainly.

const utf8 = (text) => Buffer.from(text).toString('latin1');

export const BYTE_ORDER_MARK = utf8('\ufeff');

const STEMS = ['a:', 'a:', 'a:', 'a/', 'a:old:', 'a:b/', 'ab', 'b:', '/'];
const TAILS = ['', '', '', ' ', '%2F', '+', '?#', 'é', '～', '😀', '/..'];
const WHOLE_NAMES = ['__proto__', 'constructor', 'metadata', 'a', 'a:'];
const METADATA = ['{"v":1}', '{"id":9007199254740993}', '[1.0,"é"]', '0', 'false', '""'];
const ODD_VALUES = [
  '',
  '\x89PNG\xff\x00',
  '\xff',
  utf8('\ufffd'),
  `${BYTE_ORDER_MARK}marked`,
  `${BYTE_ORDER_MARK}${BYTE_ORDER_MARK}twice`,
  'one\r\ntwo\n\0',
  '{"success":false,"errors":[{"code":10009}]}',
];

/**
 * `now` is in Unix seconds, and `oddness` how often a value is other than plain ASCII.
 * A few keys are about to expire, and do so in the course of the run.
 */
export function randomState(random, now, oddness = 0.5) {
  const text = utf8(`${random.chance(oddness) ? 'tëxt' : 'text'} ${random.between(0, 1e6)}`);
  const life = random.chance(0.2) ? random.between(30, 400) : random.between(1e6, 2e6);
  return {
    value: random.chance(oddness / 2) ? random.pick(ODD_VALUES) : text,
    expiration: random.chance(0.25) ? now + life : null,
    metadata: random.chance(0.4) ? random.pick(METADATA) : null,
  };
}

/** Names repeat from one call to the next, so that sources and targets overlap. */
export function randomKeys(random, count, now, oddness?) {
  const name = () =>
    random.chance(0.05)
      ? random.pick(WHOLE_NAMES)
      : random.pick(STEMS) + random.between(0, count / 4) + random.pick(TAILS);
  const keys = new Map();
  while (keys.size < count) keys.set(name(), randomState(random, now, oddness));
  return keys;
}

export const bytesOf = ({ value }) => Buffer.from(value, 'latin1');

export const toSeeds = (keys) => [...keys].map(([name, state]) => [name, bytesOf(state), state]);

export function stateIn(store, name) {
  const key = store.get(name);
  if (!key) return null;
  const { bytes, expiration, metadata } = key;
  return { value: Buffer.from(bytes).toString('latin1'), expiration, metadata };
}

export const statesIn = (store) =>
  new Map(store.names().map((name) => [name, stateIn(store, name)]));

/** Written by hand, since `JSON.stringify` would round the metadata. */
export function toBulkFile(keys) {
  const rows = [...keys].map(([key, state]) => {
    const { expiration, metadata } = state;
    const row = { key, value: bytesOf(state).toString('base64'), base64: true, expiration };
    return `${JSON.stringify(row).slice(0, -1)},"metadata":${metadata}}`;
  });
  return `[${rows.join(',\n')}]`;
}

/** Reads an export, which has one record a line, with none of core's code. */
export function fromBulkFile(text) {
  const lines = text.split('\n').slice(1);
  return JSON.parse(text).map(({ key, value, base64, expiration = null }, i) => [
    key,
    {
      value: Buffer.from(value, base64 ? 'base64' : 'utf8').toString('latin1'),
      expiration,
      metadata: /,"metadata":(.*)},?$/.exec(lines[i])?.[1] ?? null,
    },
  ]);
}
