// A shortcut finds its control in the page, by the attribute that also announces it. So it can do
// only what a tap could: nothing that is disabled, covered or absent, and never Confirm.

import { useEffect, type MouseEvent } from 'react';
import type { Point, Shortcut } from './keyboard';

const KEYS: Record<Shortcut, string> = {
  filter: '/',
  'go-to': 'Meta+K Control+K',
  review: 'Meta+Enter Control+Enter',
};

const ROW = '[data-row]';
const PANE = '[aria-modal], [role=main], [role=navigation]:not([aria-label=Breadcrumb])';
const TEXT_ENTRY = 'input, textarea, select, [contenteditable=true]';
/** A screen that has been asked for is drawn within so many frames. */
const FRAMES_TO_APPEAR = 30;

export const shortcutProps = (shortcut: Shortcut | undefined): object =>
  shortcut ? { 'aria-keyshortcuts': KEYS[shortcut] } : {};

export function rowProps(onMenu?: (at: Point) => void): object {
  function onContextMenu(event: MouseEvent) {
    // Holding a finger on a row selects it.
    if ((event.nativeEvent as PointerEvent).pointerType === 'touch') return;
    event.preventDefault();
    onMenu?.({ x: event.clientX, y: event.clientY });
  }
  return { dataSet: { row: '' }, onContextMenu: onMenu && onContextMenu };
}

const all = (selector: string, within: ParentNode) => [
  ...within.querySelectorAll<HTMLElement>(selector),
];

const topDialog = () => all('[aria-modal]', document).at(-1);

/** Screens further down the stack stay in the page, hidden. */
const isUsable = (element: Element) =>
  element.getClientRects().length > 0 &&
  !element.closest('[aria-hidden=true], [aria-disabled=true], [inert]');

const controlsOf = (shortcut: Shortcut) =>
  all(`[aria-keyshortcuts="${KEYS[shortcut]}"]`, topDialog() ?? document).filter(isUsable);

function focusField(field: HTMLElement | undefined): void {
  field?.focus();
  if (field instanceof HTMLInputElement) field.select();
}

function focusGoTo(framesLeft: number): void {
  const [field] = controlsOf('go-to');
  if (field) focusField(field);
  else if (framesLeft > 0) requestAnimationFrame(() => focusGoTo(framesLeft - 1));
}

const topOf = (element: Element) => element.getBoundingClientRect().top;

/** A long list reuses its rows, so their order in the page is not the one on screen. */
const rowsIn = (pane: Element) =>
  all(ROW, pane)
    .filter(isUsable)
    .sort((a, b) => topOf(a) - topOf(b));

/** Where the arrows enter a pane: at the open row, or else at the first that is in sight. */
function firstStop(pane: Element | undefined): HTMLElement | undefined {
  const inSight = (pane ? rowsIn(pane) : []).filter((row) => {
    const { left, top, height } = row.getBoundingClientRect();
    return row.contains(document.elementFromPoint(left + 1, top + height / 2));
  });
  return inSight.find((row) => row.ariaCurrent === 'true') ?? inSight[0];
}

/** The row that an arrow leads to. With none, the browser scrolls as it would. */
function rowAfter(key: string, focused: Element | null): HTMLElement | undefined {
  const dialog = topDialog();
  const panes = (dialog ? [dialog] : all(PANE, document)).filter((it) => rowsIn(it).length > 0);
  const pane = focused?.closest(PANE);
  if (!focused || !pane) return key === 'ArrowDown' ? firstStop(panes.at(-1)) : undefined;

  if (!focused.matches(ROW)) {
    const isFilter = focused.matches('input[aria-keyshortcuts]');
    const keepsArrows = focused.matches(TEXT_ENTRY) && !isFilter;
    if (key !== 'ArrowDown' || keepsArrows) return undefined;
    // From a control inside a row, such as its switch, the next row is the one below.
    const { bottom } = focused.getBoundingClientRect();
    const below = rowsIn(pane).find((row) => topOf(row) >= bottom);
    return below ?? firstStop(pane);
  }

  const step = key === 'ArrowDown' || key === 'ArrowRight' ? 1 : -1;
  if (key === 'ArrowLeft' || key === 'ArrowRight') {
    return firstStop(panes[panes.indexOf(pane as HTMLElement) + step]);
  }
  const rows = rowsIn(pane);
  return rows[rows.indexOf(focused as HTMLElement) + step];
}

export function useKeyboard(showGoTo: () => void): void {
  useEffect(() => {
    /** Returns whether the key was one of the app's. */
    function act({ key, metaKey, ctrlKey, altKey, shiftKey, repeat }: KeyboardEvent): boolean {
      const { activeElement } = document;
      const focused = activeElement && isUsable(activeElement) ? activeElement : null;
      // On some layouts AltGr, which reports as Control and Alt, types the slash.
      const isCommand = (metaKey || ctrlKey) && !altKey;

      if (isCommand && key === 'Enter') {
        if (!repeat) controlsOf('review').at(-1)?.click();
        // Also where there is nothing to review, or it would press a Confirm that has the focus.
        return true;
      }
      if (isCommand && !shiftKey && key.toLowerCase() === 'k') {
        if (!topDialog() && controlsOf('go-to').length === 0) showGoTo();
        focusGoTo(FRAMES_TO_APPEAR);
        return true;
      }
      if (key === '/' && !isCommand && !focused?.matches(TEXT_ENTRY)) {
        const fields = [...controlsOf('filter'), ...controlsOf('go-to')];
        const pane = focused?.closest(PANE);
        focusField(controlsOf('filter').find((it) => pane?.contains(it)) ?? fields[0]);
        return fields.length > 0;
      }
      if (!key.startsWith('Arrow') || metaKey || ctrlKey || altKey || shiftKey) return false;
      const row = rowAfter(key, focused);
      row?.focus({ preventScroll: true });
      row?.scrollIntoView({ block: 'nearest' });
      return row !== undefined;
    }

    function onKeyDown(event: KeyboardEvent) {
      // A browser's autofill sends this event without a key.
      if (event.isComposing || !event.key || !act(event)) return;
      event.preventDefault();
      event.stopPropagation();
    }

    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  }, [showGoTo]);
}
