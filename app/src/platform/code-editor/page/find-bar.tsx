import {
  escapePattern,
  finishUnlessStopped,
  formatCount,
  systemClock,
} from '@cloud-kv/core/for-editor-page';
import {
  closeSearchPanel,
  findNext,
  replaceAll,
  replaceNext,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { Text } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type KeyboardEvent } from 'react';
import { Key } from './key';
import type { Status } from './use-editor';

type Wanted = { find: string; replace: string; matchCase: boolean };

const LINES_PER_STEP = 2_000;
const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: 'off',
  spellCheck: false,
};

/** Both texts are literal. As a pattern, though, a search is one native call a line. */
const queryFor = ({ find, replace, matchCase }: Wanted) =>
  new SearchQuery({
    search: escapePattern(find),
    replace: replace.replaceAll('$', '$$$$'),
    caseSensitive: matchCase,
    regexp: true,
    literal: true,
  });

/** Where each match starts. */
function* matchesIn(doc: Text, find: string, matchCase: boolean): Generator<null, number[], void> {
  const pattern = new RegExp(escapePattern(find), matchCase ? 'gu' : 'giu');
  const starts: number[] = [];
  let lineStart = 0;
  let steps = 0;
  for (const line of doc.iterLines()) {
    for (let match; (match = pattern.exec(line));) {
      if (starts.push(lineStart + match.index) % LINES_PER_STEP === 0) yield null;
    }
    lineStart += line.length + 1;
    if (++steps % LINES_PER_STEP === 0) yield null;
  }
  return starts;
}

/** `undefined` while they are being counted. */
function useMatches(doc: Text, { find, matchCase }: Wanted) {
  const [last, setLast] = useState<{ of: unknown[]; starts: number[] }>();
  useEffect(() => {
    if (find === '') return;
    return finishUnlessStopped(matchesIn(doc, find, matchCase), systemClock, (starts) =>
      setLast({ of: [doc, find, matchCase], starts }),
    );
  }, [doc, find, matchCase]);
  return [doc, find, matchCase].every((it, i) => it === last?.of[i]) ? last?.starts : undefined;
}

function describe(starts: number[], current: number): string {
  if (starts.length === 0) return 'No matches';
  const count = formatCount(starts.length);
  return current < 0 ? `${count} found` : `${formatCount(current + 1)} of ${count}`;
}

export function FindBar({ view, status }: { view: EditorView; status: Status }) {
  const { doc, selection } = status.searched ?? view.state;
  const { from, to } = selection.main;
  const [wanted, setWanted] = useState<Wanted>(() => ({
    find: to - from < 100 && doc.lineAt(from).to >= to ? doc.sliceString(from, to) : '',
    replace: '',
    matchCase: false,
  }));
  const starts = useMatches(doc, wanted);
  const isEmpty = wanted.find === '' || starts?.length === 0;

  useEffect(() => view.dispatch({ effects: setSearchQuery.of(queryFor(wanted)) }), [view, wanted]);

  /** The match under the selection stays the current one for as long as it fits. */
  function search(change: Partial<Wanted>) {
    const next = { ...wanted, ...change };
    setWanted(next);
    view.dispatch({ selection: { anchor: from }, effects: setSearchQuery.of(queryFor(next)) });
    if (next.find !== '') findNext(view);
  }

  // CodeMirror's own search backwards takes the square of the distance.
  function findPrevious() {
    const start = starts?.findLast((at) => at < from) ?? starts?.at(-1);
    if (start === undefined) return;
    view.dispatch({ selection: { anchor: start } });
    findNext(view);
  }

  function close() {
    closeSearchPanel(view);
    view.focus();
  }

  const onKey = (onEnter: (event: KeyboardEvent) => void) => (event: KeyboardEvent) => {
    if (event.key !== 'Escape' && event.key !== 'Enter') return;
    event.preventDefault();
    if (event.key === 'Escape') close();
    else if (!isEmpty) onEnter(event);
  };

  return (
    <div className="bar find" role="search">
      <div className="row">
        <div className="box">
          <input
            {...VERBATIM}
            autoFocus
            aria-label="Find in value"
            placeholder="Find"
            enterKeyHint="search"
            value={wanted.find}
            onChange={(event) => search({ find: event.target.value })}
            onKeyDown={onKey(({ shiftKey }) => (shiftKey ? findPrevious() : findNext(view)))}
          />
          <output className={starts?.length === 0 ? 'none' : undefined}>
            {starts && describe(starts, from < to ? starts.indexOf(from) : -1)}
          </output>
        </div>
        <Key label="Previous match" icon={ChevronUp} disabled={isEmpty} onPress={findPrevious} />
        <Key
          label="Next match"
          icon={ChevronDown}
          disabled={isEmpty}
          onPress={() => findNext(view)}
        />
        <Key label="Close find" icon={X} onPress={close} />
      </div>
      {!status.isTyping && (
        <div className="row">
          <div className="box">
            <input
              {...VERBATIM}
              aria-label="Replace with"
              placeholder="Replace with"
              value={wanted.replace}
              onChange={(event) => setWanted({ ...wanted, replace: event.target.value })}
              onKeyDown={onKey(() => replaceNext(view))}
            />
          </div>
          <Key
            label="Replace"
            className="word"
            disabled={isEmpty}
            onPress={() => replaceNext(view)}
          />
          <Key
            label="Replace all"
            className="word"
            disabled={isEmpty}
            onPress={() => replaceAll(view)}
          />
          <Key
            label="Match case"
            icon={CaseSensitive}
            pressed={wanted.matchCase}
            onPress={() => search({ matchCase: !wanted.matchCase })}
          />
        </div>
      )}
    </div>
  );
}
