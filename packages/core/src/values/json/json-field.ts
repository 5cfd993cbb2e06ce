/** One value in a JSON text. It is known by where it is, so two of one name stay apart. */
export type JsonField = {
  parent: JsonField | null;
  /** The name as stored, quotes included; `null` in an array and at the root. */
  name: string | null;
  /** Its place among its parent's fields. */
  index: number;
  /** Where `token` starts in the text. */
  start: number;
  /** The value as stored. An object or array that is not empty has only its opening bracket. */
  token: string;
};

/** A field with the text that it is in. That is the value itself, or what a string of it spells. */
export type FieldPlace = {
  text: string;
  field: JsonField;
  /** The string that spells `text`. */
  host: FieldPlace | null;
  /** From the value's root, through any such strings. */
  path: string;
};

const PLAIN_NAME = /^"[A-Za-z_]\w*"$/;

/** One step of a JSONPath, such as `.flags`, `["new-checkout"]` or `[0]`. */
export function pathStep({ name, index }: Pick<JsonField, 'name' | 'index'>): string {
  if (name === null) return `[${index}]`;
  return PLAIN_NAME.test(name) ? `.${name.slice(1, -1)}` : `[${name}]`;
}

/** The field's JSONPath, such as `$.flags["new-checkout"].regions[0]`. */
export function jsonPath(field: JsonField): string {
  const steps: string[] = [];
  for (let at = field; at.parent; at = at.parent) steps.push(pathStep(at));
  return `$${steps.reverse().join('')}`;
}

/** Whether `path` leads to something inside the field at `outer`. */
export const isInside = (path: string, outer: string) =>
  path.startsWith(outer) && (path[outer.length] === '.' || path[outer.length] === '[');
