// A key's state is `{ value, expiration, metadata }`, or `null` where there is no such key.
// `value` has one character for each byte, so that states compare and print plainly.

export const utf8 = (text) => Buffer.from(text).toString('latin1');

const BYTE_ORDER_MARK = utf8('\ufeff');
/** The one TTL in use. No other expiration is ever this far away. */
export const TTL = 50_000_000;
export const isFromTtl = ({ expiration }) => expiration > Date.UTC(2028, 0) / 1000;

const STEMS = ['a:', 'a:', 'a:', 'a/', 'a:old:', 'a:b/', 'ab', 'b:', '/'];
const TAILS = ['', '', '', ' ', '%2F', '+', '?#', 'é', '～', '😀', '/..'];
const WHOLE_NAMES = ['__proto__', 'constructor', 'metadata', 'a', 'a:'];
const METADATA = [
  '{"v":1}',
  '{"id":9007199254740993}',
  '{"id":9007199254740992}',
  '[1.0,"é"]',
  '0',
  'false',
  '""',
];
const ODD_VALUES = [
  '',
  '\x89PNG\xff\x00',
  '\xff',
  '\xfe',
  utf8('\ufffd'),
  'marked',
  `${BYTE_ORDER_MARK}marked`,
  `${BYTE_ORDER_MARK}${BYTE_ORDER_MARK}twice`,
  'one\r\ntwo\n\0',
  '{"success":false,"errors":[{"code":10009}]}',
];

/**
 * `now` is in Unix seconds, and `oddness` how often a value is other than plain ASCII.
 * A few keys are about to expire, and do so in the course of the story.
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

/** The same key with one part changed, or with all. */
export function randomChange(random, now, state) {
  const other = randomState(random, now);
  if (!state) return other;
  return random.pick([
    other,
    { ...state, value: other.value },
    { ...state, value: other.value },
    { ...state, metadata: state.metadata && random.chance() ? null : random.pick(METADATA) },
    { ...state, expiration: state.expiration && random.chance() ? null : lasting(random, now) },
    { ...state, value: other.value, expiration: state.expiration ? null : lasting(random, now) },
  ]);
}

export const lasting = (random, now) => now + random.between(1e6, 2e6);

/** Names repeat from one call to the next, so that sources and targets overlap. */
export const randomName = (random, count) =>
  random.chance(0.05)
    ? random.pick(WHOLE_NAMES)
    : random.pick(STEMS) + random.between(0, count / 4) + random.pick(TAILS);

/** Some of them are keys of `like`, as they are there or changed. */
export function randomKeys(random, count, now, { oddness = 0.5, like = new Map() } = {}) {
  const keys = new Map();
  const share = random.pick([0, 0.3, 0.9]);
  for (const [name, state] of like) {
    if (keys.size === count || !random.chance(share)) continue;
    keys.set(name, random.chance() ? state : randomChange(random, now, state));
  }
  while (keys.size < count) keys.set(randomName(random, count), randomState(random, now, oddness));
  return keys;
}

export const bytesOf = ({ value }) => Buffer.from(value, 'latin1');

export const withoutMark = (value) =>
  value.startsWith(BYTE_ORDER_MARK) ? value.slice(BYTE_ORDER_MARK.length) : value;

export const toSeeds = (keys) => [...keys].map(([name, state]) => [name, bytesOf(state), state]);

export function stateIn(store, name) {
  const key = store.get(name);
  if (!key) return null;
  const { bytes, expiration, metadata } = key;
  return { value: Buffer.from(bytes).toString('latin1'), expiration, metadata };
}

export const statesIn = (store) =>
  new Map(store.names().map((name) => [name, stateIn(store, name)]));

/** The state that one of core's records, or a row of a bulk file, stands for. */
export function stateOf(record) {
  if (!record) return null;
  const { value, base64, expiration = null, ttl, metadata } = record;
  const bytes = Buffer.from(value, base64 ? 'base64' : 'utf8');
  return { value: bytes.toString('latin1'), expiration, metadata, ttl };
}

/** Written by hand, since `JSON.stringify` would round the metadata. */
export function toBulkFile(effects, isMap) {
  const rows = effects.map(({ key: { name }, to, keeps }) => {
    const fields = JSON.stringify({
      ...(!isMap && { key: name }),
      ...{ value: bytesOf(to).toString('base64'), base64: true },
      ...(!keeps?.expiration && { expiration: to.expiration, expiration_ttl: to.ttl }),
    });
    const row = keeps?.metadata ? fields : `${fields.slice(0, -1)},"metadata":${to.metadata}}`;
    return isMap ? `${JSON.stringify(name)}:${row}` : row;
  });
  return isMap ? `{${rows.join(',\n')}}` : `[${rows.join(',\n')}]`;
}

/** Reads an export, which has one record a line, with none of core's code. */
export function fromBulkFile(text) {
  const lines = text.split('\n').slice(1);
  return JSON.parse(text).map((row, i) => [
    row.key,
    stateOf({ ...row, metadata: /,"metadata":(.*)},?$/.exec(lines[i])?.[1] ?? null }),
  ]);
}
