import type { CSSProperties } from 'react';
import type { Look } from './protocol';

/** The bars grow less than the text does, as the app's headers do. */
const MOST_BAR_SCALE = 1.4;

/** The app's theme and text size, as the variables that the style sheet uses. */
export function lookVariables({ theme, scale, fontFamily }: Look): CSSProperties {
  const { tones, syntax, page, raised, text, muted, accent, border, control, pressed, hovered } =
    theme;
  const values = {
    ...{ page, raised, text, muted, accent, border, control, pressed, hovered },
    ...syntax,
    'accent-tint': tones.accent.tint,
    warning: tones.warning.ink,
    'warning-tint': tones.warning.tint,
    danger: tones.danger.ink,
    'danger-tint': tones.danger.tint,
    mono: `${fontFamily}, monospace`,
    'text-size': `${14 * scale}px`,
    'bar-size': `${16 * Math.min(scale, MOST_BAR_SCALE)}px`,
  };
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [`--${name}`, value]));
}

/** Only where the editor has a page to itself. */
export const WHOLE_PAGE = `
html, body { margin: 0; height: 100%; overflow: hidden; -webkit-text-size-adjust: none; }
/* A phone held sideways has room for one row above its keyboard. */
@media (max-height: 240px) {
  div.code-editor .bar { flex-wrap: nowrap; overflow-x: auto; }
  div.code-editor .bar > * { flex: 1 0 auto; }
}
`;

// Each line is one rule inside `.code-editor`. iOS 16.4 has no nested CSS.
const RULES = `
.text { flex: 1; min-height: 0; }
.cm-editor { height: 100%; }
.cm-editor.cm-focused { outline: none; }
.cm-editor .cm-scroller { font: var(--text-size) / 1.43 var(--mono); font-variant-ligatures: none; overflow-x: hidden; }
.cm-editor .cm-content { padding: 8px 0; color: var(--text); caret-color: var(--accent); }
.cm-editor .cm-content.json { color: var(--punctuation); }
.cm-editor .cm-line { padding: 0 8px 0 calc(2px + var(--hang, 0px)); text-indent: calc(-1 * var(--hang, 0px)); }
.cm-editor .cm-line * { text-indent: 0; }
.cm-editor .cm-gutters { border: 0; background: var(--page); color: var(--muted); }
.cm-editor .cm-lineNumbers .cm-gutterElement { min-width: 26px; padding: 0 0 0 8px; font-size: 0.8em; line-height: 1.79; }
.cm-editor .cm-lineNumbers:last-child .cm-gutterElement { padding-right: 10px; }
.cm-editor .cm-activeLine, .cm-editor .cm-activeLineGutter { background: none; }
.cm-editor.cm-focused .cm-activeLine, .cm-editor.cm-focused .cm-activeLineGutter { background: var(--hovered); }
.cm-editor.cm-focused .cm-activeLineGutter { color: var(--text); }
.cm-editor .cm-panels { border: 0; }
.cm-editor ::selection { background: color-mix(in srgb, var(--accent) 28%, transparent); }
.cm-editor .cm-searchMatch { border-radius: 2px; background: var(--warning-tint); box-shadow: 0 0 0 1px color-mix(in srgb, var(--warning) 35%, transparent); }
.cm-editor .cm-searchMatch-selected { box-shadow: 0 0 0 2px var(--warning); }
.cm-editor .cm-foldPlaceholder { margin: 0 2px; padding: 0 10px; border: 0; border-radius: 6px; background: var(--accent-tint); color: var(--accent); }
.cm-editor .fold { position: relative; display: block; width: 18px; height: 1.43em; padding: 0; }
.cm-editor .fold::before { content: ''; position: absolute; inset: 0 0 0 -40px; }
.cm-editor .fold::after { content: ''; position: absolute; top: calc(50% - 5px); left: 6px; width: 5px; height: 5px; border: solid var(--control); border-width: 0 1.5px 1.5px 0; rotate: 45deg; }
.cm-editor .fold.shut::after { top: calc(50% - 3px); left: 4px; border-color: var(--accent); rotate: -45deg; }
.cm-editor .cm-foldGutter, .cm-editor .cm-foldGutter .cm-gutterElement { overflow: visible; }
.key { color: var(--key); }
.string { color: var(--string); }
.number { color: var(--number); }
.literal { color: var(--literal); }
.cm-focused .partner { border-radius: 2px; background: var(--accent-tint); color: var(--accent); box-shadow: 0 0 0 1px var(--accent); }
.unseen { background: var(--warning-tint); color: var(--warning); }
.cm-editor .cm-content .cm-line.faulty-line { background: var(--danger-tint); }
.fault { text-decoration: underline wavy var(--danger); text-decoration-skip-ink: none; text-underline-offset: 3px; }

button { display: flex; align-items: center; justify-content: center; flex: none; box-sizing: border-box; min-width: 44px; min-height: 44px; margin: 0; padding: 0; border: 0; border-radius: 10px; background: none; color: var(--accent); font: inherit; cursor: pointer; touch-action: manipulation; -webkit-user-select: none; user-select: none; }
button:active, button:active span { background-image: linear-gradient(var(--pressed), var(--pressed)); }
button:focus-visible { outline: 2px solid var(--accent); outline-offset: -2px; }
button[aria-disabled='true'] { background: none; color: var(--muted); opacity: 0.5; cursor: default; }
button[aria-pressed='false'] { color: var(--muted); }
button[aria-pressed='true'] { background: var(--accent-tint); box-shadow: inset 0 0 0 1px var(--accent); }
button.problem { justify-content: start; width: 100%; padding: 4px 16px; border-radius: 0; background: var(--danger-tint); color: var(--danger); font-size: 0.8125em; line-height: 1.38; text-align: left; }
button.word { padding: 0 7px; font-size: 0.875em; font-weight: 600; }
button.cap { flex: 1 0 44px; align-items: stretch; padding: 4px 3px; background: none; }
button.cap span { display: grid; flex: 1; place-items: center; border-radius: 6px; background-color: var(--page); box-shadow: 0 0 0 1px var(--border); color: var(--text); font: 1.125em var(--mono); }

.bar { display: flex; flex-wrap: wrap; column-gap: 16px; padding: 0 4px; border-top: 1px solid var(--border); background: var(--raised); }
.tools, .symbols, .arrows, .row { display: flex; align-items: center; min-width: 0; }
.tools, .symbols, .row { flex: 1 1 308px; }
.symbols { overflow-x: auto; }
.arrows, .note { margin-left: auto; }
.note { overflow: hidden; padding: 0 12px; color: var(--muted); font-size: 0.8125em; text-overflow: ellipsis; white-space: nowrap; }
.find { gap: 4px 16px; padding: 4px 4px 4px 8px; }
.box { display: flex; flex: 1; align-items: center; min-width: 0; margin-right: 4px; border-radius: 10px; background: var(--page); box-shadow: inset 0 0 0 1px var(--control); }
.box:focus-within { box-shadow: inset 0 0 0 2px var(--accent); }
input { flex: 1; box-sizing: border-box; width: 44px; height: 44px; padding: 0 10px; border: 0; outline: none; background: none; color: var(--text); font: 0.875em var(--mono); }
input::placeholder { color: var(--muted); font-family: system-ui, sans-serif; opacity: 1; }
output { padding-right: 10px; color: var(--muted); font-size: 0.8125em; font-variant-numeric: tabular-nums; white-space: nowrap; }
output.none { color: var(--danger); }
`;

export const STYLES = `
.code-editor { position: absolute; inset: 0; display: flex; flex-direction: column; background: var(--page); font: var(--bar-size) -apple-system, BlinkMacSystemFont, 'Segoe UI', Inter, Roboto, sans-serif; -webkit-tap-highlight-color: transparent; }
${RULES.replace(/^.+?(?= \{)/gm, (selectors) => selectors.replace(/^|, /g, '$&.code-editor '))}`;
