import { isStrictJson } from './is-strict-json';
import type { JsonField } from './json-field';
import { skipSpace } from './tokens';

/** A field as the user types it: a string's own text where that loses nothing, JSON otherwise. */
export type FieldDraft = { as: 'text' | 'json'; input: string };

export function fieldDraft({ token }: JsonField): FieldDraft {
  const value: unknown = JSON.parse(token);
  // Writing the string again must not respell its escapes, nor an input its carriage returns.
  return typeof value === 'string' && JSON.stringify(value) === token && !value.includes('\r')
    ? { as: 'text', input: value }
    : { as: 'json', input: token };
}

/** The JSON that the draft stands for, or `null` if it is not one value. */
export function draftToken({ as, input }: FieldDraft): string | null {
  if (as === 'text') return JSON.stringify(input);
  return isStrictJson(input) ? input.trim() : null;
}

/** The text with `token` in place of one field that holds no others. Nothing else changes. */
export function replaceField(text: string, field: JsonField, token: string): string {
  const isEmptyContainer = field.token === '{}' || field.token === '[]';
  const end = isEmptyContainer
    ? skipSpace(text, field.start + 1) + 1
    : field.start + field.token.length;
  return text.slice(0, field.start) + token + text.slice(end);
}
