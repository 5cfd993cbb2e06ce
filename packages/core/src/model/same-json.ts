/** A string, or a number with more digits or a larger exponent than `JSON.parse` can keep. */
const STRING_OR_LONG_NUMBER =
  /"[^"\\]*(?:\\.[^"\\]*)*"|-?\d(?:[\d.]{15,}(?:[eE][+-]?\d+)?|[\d.]*[eE][+-]?\d{3,})/g;

const withSortedFields = (_name: string, value: unknown): unknown =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

function canonical(json: string): string {
  // Every string gets a tag too, so that none can pass for a quoted number.
  const quoted = json.replace(STRING_OR_LONG_NUMBER, (token) =>
    token.startsWith('"') ? `"s${token.slice(1)}` : `"n${token}"`,
  );
  return JSON.stringify(JSON.parse(quoted), withSortedFields);
}

/**
 * Whether two JSON texts mean the same. Field order and spelling do not count; every digit does.
 */
export const sameJson = (a: string | null, b: string | null): boolean =>
  a === b || (a !== null && b !== null && canonical(a) === canonical(b));

const rounded = (json: string | null) => json && JSON.stringify(JSON.parse(json));

/** Whether `stored` is `sent`, or what a server makes of it by rounding its numbers. */
export const isJsonAsSent = (sent: string | null, stored: string | null): boolean =>
  sameJson(sent, stored) || sameJson(rounded(sent), stored);
