import { RE2JS, type Matcher } from 're2js';
import { hasLoneSurrogate } from '../../model/bytes';
import { withoutByteOrderMark } from '../../model/key-record';
import { KvError, refuse } from '../../model/kv-error';
import { valueSizeProblem } from '../../model/limits';
import { caselessLiteral, cutPoint } from '../../model/text';
import type { Lazy } from '../../time/slicing';
import { compileLinear, patternLengthProblem } from '../linear-pattern';

export type Replacement = {
  find: string;
  /** With `regex`, `$1`, `${1}`, `$<name>` and `$&` stand for what matched, and `$$` for `$`. */
  replaceWith: string;
  regex?: boolean;
  ignoreCase?: boolean;
};

/** The stretch that matched, and the pieces that take its place. */
type Match = { from: number; to: number; pieces: readonly string[] };
type Finder = (text: string) => Iterable<Match>;

const REFERENCE = /(\$(?:[$&]|\d+|\{\w+\}|<\w+>))/;
/** Pieces are joined as they come, since millions of them would outweigh their text. */
const PIECES_PER_JOIN = 4096;

const invalid = (message: string) => new KvError('invalid', message);

function plainFinder({ find, replaceWith, ignoreCase }: Replacement): Finder {
  const literal = new RegExp(caselessLiteral(find).source, ignoreCase ? 'gi' : 'g');
  const pieces = [replaceWith];
  return function* (text) {
    for (const { index } of text.matchAll(literal)) {
      yield { from: index, to: index + find.length, pieces };
    }
  };
}

/** Text as it stands, and the number of each group that is to be copied. */
function parseTemplate(template: string, expression: RE2JS): (string | number)[] {
  const groups = expression.groupCount();
  const names = new Map(Object.entries(expression.namedGroups()));
  return template.split(REFERENCE).map((piece, at) => {
    if (at % 2 === 0) {
      // Other tools write a group so, and here it would be stored as it stands.
      const [, group] = /\\([1-9])/.exec(piece) ?? [];
      if (Number(group) <= groups) throw invalid(`Write $${group} for a group, not \\${group}`);
      return piece;
    }
    if (piece === '$$') return '$';
    const name = piece === '$&' ? '0' : piece.replace(/[${}<>]/g, '');
    const group = /^\d+$/.test(name) ? Number(name) : names.get(name);
    if (group !== undefined && group <= groups) return group;
    throw invalid(
      `The pattern has no group ${piece}. Write $$ for a dollar sign, and \${1} before a digit`,
    );
  });
}

function patternFinder({ find, replaceWith, ignoreCase }: Replacement): Finder {
  refuse(patternLengthProblem(find));
  const expression = compileLinear(find, ignoreCase ? RE2JS.CASE_INSENSITIVE : 0);
  if ('problem' in expression) throw invalid(expression.problem);
  const template = parseTemplate(replaceWith, expression);
  const filledIn = (matcher: Matcher) =>
    template.map((piece) => (typeof piece === 'string' ? piece : (matcher.group(piece) ?? '')));

  return function* (text) {
    const matcher = expression.matcher(text);
    while (matcher.find()) {
      const [from, to] = [matcher.start(), matcher.end()];
      // After an empty match the search moves on by half a surrogate pair.
      if (cutPoint(text, from) === from) yield { from, to, pieces: filledIn(matcher) };
    }
  };
}

/**
 * Throws what is wrong with the replacement. So does the result, once a text has grown too long.
 */
export function textReplacer(replacement: Replacement): (text: string) => Lazy<never, string> {
  const { find, replaceWith, regex } = replacement;
  if (find === '') throw invalid('Enter what to find');
  if (hasLoneSurrogate(find) || hasLoneSurrogate(replaceWith)) {
    throw invalid('The text holds half of a Unicode surrogate pair');
  }
  const matchesIn = regex ? patternFinder(replacement) : plainFinder(replacement);

  return function* (marked) {
    const text = withoutByteOrderMark(marked);
    const joined = [marked.slice(0, marked.length - text.length)];
    let pieces: string[] = [];
    let length = 0;
    let at = 0;
    for (const match of matchesIn(text)) {
      pieces.push(text.slice(at, match.from));
      length += match.from - at;
      for (const piece of match.pieces) {
        refuse(valueSizeProblem((length += piece.length)));
        pieces.push(piece);
      }
      at = match.to;
      if (pieces.length > PIECES_PER_JOIN) {
        joined.push(pieces.join(''));
        pieces = [];
      }
      yield null;
    }
    return [...joined, ...pieces, text.slice(at)].join('');
  };
}
