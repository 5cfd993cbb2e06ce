import {
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  redo,
  undo,
} from '@codemirror/commands';
import { openSearchPanel } from '@codemirror/search';
import type { EditorView } from '@codemirror/view';
import { IS_DOM } from 'expo/dom';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Undo from 'lucide-react-native/icons/undo-2';
import { Key } from './key';
import type { Status } from './use-editor';

/** What JSON needs, and a phone's keyboard keeps two pages away. */
const SYMBOLS = [...'{}[]":,'];

const ARROWS = [
  { label: 'Cursor left', icon: ArrowLeft, move: cursorCharLeft },
  { label: 'Cursor up', icon: ArrowUp, move: cursorLineUp },
  { label: 'Cursor down', icon: ArrowDown, move: cursorLineDown },
  { label: 'Cursor right', icon: ArrowRight, move: cursorCharRight },
];

type Props = { view: EditorView; status: Status; note: string };

/** Undo, Redo and Find, and while the text has the focus, the keys that a phone lacks. */
export function KeyBar({ view, status: { isTyping, canUndo, canRedo }, note }: Props) {
  function type(symbol: string) {
    if (view.state.readOnly) return;
    view.dispatch(view.state.replaceSelection(symbol), {
      scrollIntoView: true,
      userEvent: 'input.type',
    });
  }

  return (
    <div className="bar">
      <div className="tools">
        <Key label="Undo typing" icon={Undo} disabled={!canUndo} onPress={() => undo(view)} />
        <Key label="Redo typing" icon={Redo} disabled={!canRedo} onPress={() => redo(view)} />
        <Key label="Find" icon={Search} onPress={() => openSearchPanel(view)} />
        {isTyping ? (
          <div className="arrows">
            {ARROWS.map(({ move, ...key }) => (
              <Key key={key.label} {...key} repeats onPress={() => move(view)} />
            ))}
          </div>
        ) : (
          <span className="note">{note}</span>
        )}
      </div>
      {isTyping && (
        <div className="symbols">
          {SYMBOLS.map((symbol) => (
            <Key key={symbol} label={symbol} className="cap" onPress={() => type(symbol)} />
          ))}
          {IS_DOM && (
            <Key label="Hide keyboard" icon={KeyboardOff} onPress={() => view.contentDOM.blur()} />
          )}
        </div>
      )}
    </div>
  );
}
