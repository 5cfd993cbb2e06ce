'use dom';

import { IS_DOM, type DOMProps } from 'expo/dom';
import { useState, type KeyboardEvent } from 'react';
import { reveal } from './extensions';
import { FindBar } from './find-bar';
import { KeyBar } from './key-bar';
import { lockDown } from './lock-down';
import type { PageCalls, PageSettings } from './protocol';
import { lookVariables, STYLES, WHOLE_PAGE } from './styles';
import { useEditor } from './use-editor';

// The development server reloads the page through a socket.
if (IS_DOM && !__DEV__) lockDown();

type Props = PageSettings & PageCalls & { dom?: DOMProps };

export default function EditorPage(props: Props) {
  const { mount, view, status } = useEditor(props);
  const { problem, isFinding, isTyping } = status;
  const [isFocused, setIsFocused] = useState(false);

  function noteFocus(focused: boolean) {
    if (focused !== isFocused) props.onFocusChange(focused);
    setIsFocused(focused);
  }

  function reviewOnShortcut(event: KeyboardEvent) {
    if (event.key !== 'Enter' || !(event.metaKey || event.ctrlKey)) return;
    // CodeMirror would add a line.
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) props.onReview();
  }

  function showProblem() {
    if (!view || !problem) return;
    const anchor = Math.min(problem.to, view.state.doc.length);
    view.dispatch({
      selection: { anchor },
      effects: reveal(anchor),
    });
    view.focus();
  }

  return (
    <div
      className="code-editor"
      style={lookVariables(props.look)}
      onKeyDownCapture={reviewOnShortcut}
      onFocus={() => noteFocus(true)}
      onBlur={(event) => noteFocus(event.currentTarget.contains(event.relatedTarget))}
    >
      <style>{IS_DOM ? WHOLE_PAGE + STYLES : STYLES}</style>
      <div ref={mount} className="text" />
      <div role="status">
        {problem && (
          <button
            className="problem"
            onMouseDown={(event) => event.preventDefault()}
            onClick={showProblem}
          >
            {problem.message}
          </button>
        )}
      </div>
      {view && isFinding && <FindBar view={view} status={status} />}
      {view && (isTyping || !isFinding) && <KeyBar view={view} status={status} note={props.note} />}
    </div>
  );
}
