import type { Column, ColumnRole } from './bulk-file';

/** What people and their scripts call each role, the likeliest first. */
const NAMES: [ColumnRole, string[]][] = [
  ['key', 'key keys keyname name k shortlink shorturl slug path source from alias id'.split(' ')],
  ['value', 'value val v data content body target destination longurl to url'.split(' ')],
  ['base64-value', 'valuebase64 base64value valueb64'.split(' ')],
  [
    'expiration',
    'expiration expires expiry expiresat expireat expirationdate expirydate validuntil'.split(' '),
  ],
  ['ttl', 'expirationttl ttl expiresin'.split(' ')],
  ['metadata', 'metadata meta'.split(' ')],
  ['is-base64', 'base64 valueencoding isbase64 encoding'.split(' ')],
];

/** The part of a key that a role gives. */
const PARTS = {
  key: 'key',
  value: 'value',
  'base64-value': 'value',
  'value-field': 'value',
  expiration: 'expiration',
  ttl: 'ttl',
  metadata: 'metadata',
  'metadata-field': 'metadata',
  'is-base64': 'is-base64',
} satisfies Record<ColumnRole, string>;

/** ` Key ` is `key`, and `expiration_ttl` and `Expiration TTL` are one name. */
export const simplified = (name: string) => name.toLowerCase().replace(/[\s_-]+/g, '');

export const isKeyHeading = (name: string) => /^(?:keys?|keyname|names?)$/.test(simplified(name));

export const suggestedRole = (name: string): ColumnRole | null =>
  NAMES.find(([, names]) => names.includes(simplified(name)))?.[0] ?? null;

/** Whether a name suggests something about a key, beside its name and value, that could be lost. */
export function suggestsMore(name: string): boolean {
  const role = suggestedRole(name);
  return role !== null && role !== 'key' && role !== 'value';
}

/** Whether these are the columns of a listing, as `wrangler kv key list` prints. */
export function isKeyList(names: string[]): boolean {
  const [key, ...others] = names.filter((name) => !/^(?:expiration|metadata)$/i.test(name));
  return key !== undefined && isKeyHeading(key) && others.length === 0;
}

export const isField = (role: ColumnRole | null) =>
  role === 'value-field' || role === 'metadata-field';

/** Only fields can give one part together. */
const areRivals = (a: ColumnRole | null, b: ColumnRole | null) =>
  a !== null && b !== null && PARTS[a] === PARTS[b] && !(isField(a) && isField(b));

export const givesPart = (columns: readonly Column[], part: (typeof PARTS)[ColumnRole]) =>
  columns.some(({ role }) => role !== null && PARTS[role] === part);

/** Gives one column a role, and takes it from any column that would clash. */
export const assignRole = (columns: readonly Column[], at: number, role: ColumnRole | null) =>
  columns.map((column, index): Column => {
    if (index === at) return { ...column, role };
    return areRivals(column.role, role) ? { ...column, role: null } : column;
  });

/** Roles go by name. A key or value that no name suggests goes to the first free column in use. */
export function guessColumns(names: string[], isInUse: (at: number) => boolean): Column[] {
  const columns: Column[] = names.map((name) => ({ name, role: null }));
  const simple = names.map(simplified);
  const give = (at: number, role: ColumnRole) => {
    const column = columns[at];
    if (column && !givesPart(columns, PARTS[role])) column.role = role;
  };
  for (const [role, likely] of NAMES) for (const name of likely) give(simple.indexOf(name), role);
  for (const role of ['key', 'value'] as const) {
    const free = columns.findIndex((column, at) => column.role === null && isInUse(at));
    give(free, role);
  }
  return columns;
}

export function columnsProblem(columns: readonly Column[]): string | null {
  if (!givesPart(columns, 'key')) return 'Choose the column that holds the key.';
  if (!givesPart(columns, 'value')) return 'Choose the column that holds the value.';
  const used = columns.filter(({ role }) => role !== null);
  const clash = used.find((a, at) =>
    used.some(
      (b, other) =>
        other < at && (areRivals(a.role, b.role) || (a.role === b.role && a.name === b.name)),
    ),
  );
  return clash ? `Two columns would give the same thing. Leave out one "${clash.name}".` : null;
}
