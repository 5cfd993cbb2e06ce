// How a JSON text is spaced, so that what is written into it looks as if it had always been there.

import { refuse } from '../../model/kv-error';
import { valueSizeProblem } from '../../model/limits';
import { memberEnd, type Container } from './container';
import { jsonLines } from './json-lines';
import { isOpener, skipSpace } from './tokens';

export type Layout = {
  /** `null` in a text that is on one line. */
  lines: { end: string; indent: string } | null;
  colon: string;
  /** Between two members on one line. */
  comma: string;
};

/** A member to write. One that the container `had`, at that index, keeps the space around it. */
export type Entry =
  | { had: number; name?: string; value?: string }
  | { had?: undefined; name: string | null; value: string };

const SAMPLE_CHARS = 10_000;
const STRING = /"(?:[^"\\]|\\.)*("|\\?$)/g;
const LAST_LINE_BREAK = /\r?\n[ \t]*$/;

export function layoutOf(text: string): Layout {
  const start = skipSpace(text, 0);
  const sample = text.slice(start, start + SAMPLE_CHARS).replace(STRING, '""');
  const [, end, indent = ''] = /(\r?\n)([ \t]*)[^\s\]}]/.exec(sample) ?? [];
  const colon = /"( ?: ?)/.exec(sample)?.[1] ?? (end || sample.includes(', ') ? ': ' : ':');
  const comma = /, ?(?=\S)/.exec(sample)?.[0] ?? (colon === ':' ? ',' : ', ');
  return { lines: end ? { end, indent } : null, colon, comma };
}

/** The line end and indent before `start`, if the member whose value is there begins its line. */
function lineBreakBefore(text: string, start: number, { lines }: Layout): string | null {
  if (!lines) return null;
  const before = text.slice(Math.max(0, start - SAMPLE_CHARS), start);
  const line = before.slice(before.lastIndexOf('\n') + 1).replace(STRING, '""');
  const indent = /^([ \t]*)(?:""\s*:\s*)?$/.exec(line)?.[1];
  return indent === undefined ? null : lines.end + indent;
}

/** JSON spaced anew, on one line if there is no `lineBreak`. Every token stays as it is. */
function layOut(json: string, layout: Layout, lineBreak: string | null): string {
  const pieces: string[] = [];
  let length = 0;
  for (const line of jsonLines(json)) {
    if (!line) continue;
    const { depth, field, token, comma } = line;
    const lead =
      lineBreak === null || pieces.length === 0
        ? ''
        : lineBreak + (layout.lines?.indent ?? '').repeat(depth);
    const name = field?.name ? field.name + layout.colon : '';
    const piece = lead + name + token + (comma ? (lineBreak === null ? layout.comma : ',') : '');
    refuse(valueSizeProblem((length += piece.length)));
    pieces.push(piece);
  }
  return pieces.join('');
}

/** JSON spaced to take the place of the value at `start`. */
export const layOutAt = (text: string, start: number, json: string, layout: Layout) =>
  isOpener(json[0]) ? layOut(json, layout, lineBreakBefore(text, start, layout)) : json;

/** The space inside a container's brackets, and what would separate a new member from the last. */
function spacingOf({ text, open, close, members }: Container, layout: Layout) {
  const [first, last, beforeLast] = [members[0], members.at(-1), members.at(-2)];
  if (!first || !last) {
    const tail = lineBreakBefore(text, open, layout) ?? '';
    const head = tail && tail + (layout.lines?.indent ?? '');
    return { head, tail, gap: head ? `,${head}` : layout.comma };
  }
  const head = text.slice(open + 1, first.start);
  const lastGap = beforeLast && text.slice(memberEnd(beforeLast), last.start);
  const lineBreak = LAST_LINE_BREAK.exec(lastGap ?? head)?.[0];
  const gap = lineBreak ? `,${lineBreak}` : (lastGap ?? layout.comma);
  return { head, tail: text.slice(memberEnd(last), close), gap };
}

/**
 * The container's text, from bracket to bracket, with `entries` as its members. New values are
 * spaced as the document is, unless they `fit` it already.
 */
export function writeContainer(
  container: Container,
  entries: readonly Entry[],
  { layout, fit = false }: { layout: Layout; fit?: boolean },
): string {
  const { text, open, close, members } = container;
  if (entries.length === 0) {
    return members.length === 0 ? text.slice(open, close + 1) : `${text[open]}${text[close]}`;
  }
  const { head, tail, gap } = spacingOf(container, layout);
  const lineBreak = LAST_LINE_BREAK.exec(gap)?.[0] ?? null;

  const pieces = entries.map((entry, at) => {
    if (entry.had === undefined) {
      const name = entry.name === null ? '' : entry.name + layout.colon;
      const value = fit ? entry.value : layOut(entry.value, layout, lineBreak);
      return (at === 0 ? head : gap) + name + value;
    }
    const member = members[entry.had]!;
    const before = members[entry.had - 1];
    const lead = at === 0 ? head : before ? text.slice(memberEnd(before), member.start) : gap;
    const colon = text.slice(member.start + (member.name?.length ?? 0), member.valueStart);
    return lead + (entry.name ?? member.name ?? '') + colon + (entry.value ?? member.value);
  });
  return `${text[open]}${pieces.join('')}${tail}${text[close]}`;
}

/** The entries that would write a container as it is. */
export const entriesOf = ({ members }: Container): Entry[] => members.map((_, had) => ({ had }));

/** The whole text, with `entries` as the container's members. */
export const withMembers: typeof writeContainer = (container, entries, options) =>
  container.text.slice(0, container.open) +
  writeContainer(container, entries, options) +
  container.text.slice(container.close + 1);
