import { formatCount } from '../../model/text';
import { changedRanges, type ChangedRange } from '../diff/changed-ranges';
import { matchItems } from '../diff/match-items';
import { lineEndsOf, textLines } from '../text-lines';
import { mapVersions, REMOVED, sideToTake, type Settle, type Side, type Versions } from './clash';

/** One side put `text` in place of the base's whole lines between `from` and `to`. */
type Hunk = { side: Side; from: number; to: number; text: string };

/** A stretch of the result. Where it has a `clash`, `text` is theirs, from `at` in the base. */
type Piece = { text: string; clash?: { at: number; mine: string; line: number } };

const LINE_ENDS = { LF: '\n', CRLF: '\r\n', CR: '\r' };
/** A changed stretch of more lines than this is one change, which bounds time and memory. */
const MOST_LINES = 500_000;

function countLines(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** Where two texts differ, widened to whole lines. Both end with a line end. */
function changedLines(base: string, edited: string): ChangedRange[] {
  const ranges: ChangedRange[] = [];
  for (const { from, to, newFrom, newTo } of changedRanges(base, edited)) {
    const last = ranges.at(-1);
    const lineEnd = last && to < last.to ? last.to : base.indexOf('\n', to) + 1 || base.length;
    const end = { to: lineEnd, newTo: newTo + lineEnd - to };
    if (last && from <= last.to) {
      Object.assign(last, end);
    } else {
      const lineStart = from === 0 ? 0 : base.lastIndexOf('\n', from - 1) + 1;
      ranges.push({ from: lineStart, newFrom: newFrom - (from - lineStart), ...end });
    }
  }
  return ranges;
}

function hunksOf(base: string, edited: string, side: Side): Hunk[] {
  return changedLines(base, edited).flatMap(({ from, to, newFrom, newTo }) => {
    const [old, text] = [base.slice(from, to), edited.slice(newFrom, newTo)];
    if (countLines(old) + countLines(text) > MOST_LINES) return { side, from, to, text };
    let at = from;
    return matchItems([...textLines(old)], [...textLines(text)], String).flatMap((stretch) => {
      const start = at;
      at += stretch.before.join('').length;
      return stretch.same ? [] : { side, from: start, to: at, text: stretch.after.join('') };
    });
  });
}

/** Hunks that share a line, or that add lines at one place. Neighbouring lines stay apart. */
function overlapping(hunks: Hunk[]) {
  const groups: { from: number; to: number; hunks: Hunk[] }[] = [];
  for (const hunk of hunks.sort((a, b) => a.from - b.from || a.to - b.to)) {
    const last = groups.at(-1);
    if (last && (hunk.from < last.to || hunk.to === last.from)) {
      last.to = Math.max(last.to, hunk.to);
      last.hunks.push(hunk);
    } else {
      groups.push({ from: hunk.from, to: hunk.to, hunks: [hunk] });
    }
  }
  return groups;
}

/** Where no side added or removed a line, each line is merged by itself. */
function lineByLine(stretch: Versions<string>): Versions<string>[] {
  const counts = mapVersions(stretch, countLines);
  const isLevel = counts.base === counts.mine && counts.base === counts.theirs;
  if (!isLevel || counts.base > MOST_LINES) return [stretch];
  const { base, mine, theirs } = mapVersions(stretch, (text) => [...textLines(text)]);
  return base.map((line, at) => ({ base: line, mine: mine[at]!, theirs: theirs[at]! }));
}

function mergePieces({ base, mine, theirs }: Versions<string>): Piece[] {
  const pieces: Piece[] = [];
  const hunks = [...hunksOf(base, mine, 'mine'), ...hunksOf(base, theirs, 'theirs')];
  let at = 0;
  let line = 1;

  function add(part: Versions<string>) {
    const side = sideToTake(part);
    const last = pieces.at(-1);
    if (side) {
      pieces.push({ text: part[side] });
    } else if (last?.clash) {
      last.text += part.theirs;
      last.clash.mine += part.mine;
    } else {
      pieces.push({ text: part.theirs, clash: { at, mine: part.mine, line } });
    }
    at += part.base.length;
    line += countLines(part.theirs);
  }

  for (const group of overlapping(hunks)) {
    const kept = base.slice(at, group.from);
    if (kept) add({ base: kept, mine: kept, theirs: kept });
    const edited = (side: Side) => {
      let text = '';
      let end = group.from;
      for (const hunk of group.hunks.filter((it) => it.side === side)) {
        text += base.slice(end, hunk.from) + hunk.text;
        end = hunk.to;
      }
      return text + base.slice(end, group.to);
    };
    const old = base.slice(group.from, group.to);
    const stretch = { base: old, mine: edited('mine'), theirs: edited('theirs') };
    (sideToTake(stretch) ? [stretch] : lineByLine(stretch)).forEach(add);
  }
  return [...pieces, { text: base.slice(at) }];
}

function settled({ text, clash }: Piece, settle: Settle): string {
  if (!clash) return text;
  const [first, last] = [clash.line, clash.line + countLines(text) - 1];
  const shown = (lines: string) => (lines === '' ? REMOVED : lines.slice(0, -1));
  const side = settle({
    id: `value:${clash.at}`,
    label:
      last > first
        ? `Lines ${formatCount(first)}–${formatCount(last)}`
        : `Line ${formatCount(first)}`,
    mine: shown(clash.mine),
    theirs: shown(text),
  });
  return side === 'mine' ? clash.mine : text;
}

/**
 * Merges texts by line. A clash is named after its lines in `theirs`. To change the kind of line
 * end is one change, and not a change of every line.
 */
export function mergeLines(texts: Versions<string>, settle: Settle): string {
  const kinds = mapVersions(texts, lineEndsOf);
  const isMixed = Object.values(kinds).includes('mixed');
  const kind = kinds[sideToTake(kinds) ?? 'theirs'] ?? kinds.theirs ?? kinds.mine ?? 'LF';
  // The last line gets an end too, so that adding a line below it is not a change to it.
  const ended = mapVersions(texts, (text) => `${isMixed ? text : text.replace(/\r\n?/g, '\n')}\n`);
  const merged = mergePieces(ended)
    .map((piece) => settled(piece, settle))
    .join('')
    .slice(0, -1);
  return isMixed || kind === 'mixed' || kind === 'LF'
    ? merged
    : merged.replaceAll('\n', LINE_ENDS[kind]);
}
