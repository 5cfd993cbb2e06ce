// All that passes between the app and the editor's page. On a phone it crosses a bridge as JSON, and
// every render sends every prop again. So the text is no prop: the page asks for it, in pieces.

import type { TextChange } from '@cloud-kv/core/for-editor-page';
import type { Theme } from '../../../ui/theme/themes';

export type Look = { theme: Theme; scale: number; fontFamily: string | undefined };

export type PageSettings = {
  /** The accessible name of the text. */
  label: string;
  look: Look;
  expectsJson: boolean;
  /** The text was valid JSON when it was opened. */
  wasJson: boolean;
  /** A few words beside the buttons. */
  note: string;
  readOnly: boolean;
  /** Goes up when the app replaces the text, which the page then reads again. */
  revision: number;
};

export type PageCalls = {
  /** `null` past the last piece. */
  readPiece(index: number): Promise<string | null>;
  /** Resolves to `false` if the app's text is not the one, of `length`, that was changed. */
  sendChanges(revision: number, length: number, changes: TextChange[]): Promise<boolean>;
  onReady(): void;
  onFocusChange(focused: boolean): void;
  /** Cmd or Ctrl-Enter, which on a tablet only a web view can hear. */
  onReview(): void;
};
