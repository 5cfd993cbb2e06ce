import { hasLoneSurrogate } from '../model/bytes';
import type { KeyEntry } from '../model/key-entry';
import { metadataSizeProblem } from '../model/limits';
import { plainName, readContainer } from './json/container';
import { compactJson, isStrictJson } from './json/json-text';

/** What is wrong with metadata as the user typed it, or `null`. */
export function metadataProblem(typed: string): string | null {
  const isValid = isStrictJson(typed) && !hasLoneSurrogate(typed);
  return isValid ? metadataSizeProblem(compactJson(typed)) : 'Metadata must be valid JSON';
}

/** By name, the fields of metadata as they are stored. `null` where it is not an object. */
export function metadataFields(json: string): Map<string, string> | null {
  if (!json.startsWith('{')) return null;
  const { members } = readContainer(json, 0);
  return new Map(members.map(({ name, value }) => [plainName(name!), value]));
}

/** Metadata with some fields set, and the others as they are stored. Only an object has others. */
export function withFields(json: string | null, fields: string | null): string | null {
  if (fields === null || !json?.startsWith('{')) return fields ?? json;
  const members = new Map<string, string>();
  for (const { name, value } of [json, fields].flatMap((it) => readContainer(it, 0).members)) {
    members.set(plainName(name!), `${name}:${value}`);
  }
  return `{${[...members.values()].join(',')}}`;
}

/** The fields that get a column each. With `hasRest`, some metadata has none. */
export type MetadataColumns = { fields: string[]; hasRest: boolean };

/** At most `room` columns for these keys: the commonest fields, then one for whatever is left. */
export function metadataColumns(entries: readonly KeyEntry[], room: number): MetadataColumns {
  const counts = new Map<string, number>();
  let hasOther = false;
  for (const { metadata } of entries) {
    const fields = metadata === null ? new Map<string, string>() : metadataFields(metadata);
    hasOther ||= fields === null;
    for (const name of fields?.keys() ?? []) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  const hasRest = hasOther || counts.size > room;
  const commonest = [...counts].sort(([, a], [, b]) => b - a).map(([name]) => name);
  return { fields: commonest.slice(0, Math.max(0, room - Number(hasRest))), hasRest };
}

/** What the columns leave of a key's metadata, as JSON, or `null` if they hold all of it. */
export function metadataRest(json: string, columns: readonly string[]): string | null {
  const fields = metadataFields(json);
  if (!fields) return json;
  const rest = [...fields].filter(([name]) => !columns.includes(name));
  const members = rest.map(([name, value]) => `${JSON.stringify(name)}:${value}`);
  return members.length > 0 ? `{${members.join(',')}}` : null;
}
