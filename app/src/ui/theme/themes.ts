export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const lightTheme = {
  page: '#FFFFFF',
  raised: '#F3F5F7',
  /** Sheets, menus and dialogs, which float above the page. */
  overlay: '#FFFFFF',
  pressed: '#11182014',
  hovered: '#11182009',
  scrim: '#0E131973',
  shadow: '0 8px 32px #1118202E',
  border: '#DDE2E8',
  /** The outline of a field or checkbox: 3:1 against the page. */
  control: '#8794A2',
  text: '#111820',
  muted: '#556270',
  accent: '#0B5FD0',
  onAccent: '#FFFFFF',
  /** The accent on a ground of the text's colour, which is what a toast has. */
  inverseAccent: '#8FC2FF',
  tones: {
    neutral: { ink: '#556270', tint: '#EDF0F3' },
    accent: { ink: '#0B5FD0', tint: '#E8F1FD' },
    success: { ink: '#0F6B35', tint: '#E3F6E9' },
    warning: { ink: '#7A4E00', tint: '#FFF2D1' },
    danger: { ink: '#B3202C', tint: '#FDE9EA' },
  } satisfies Record<Tone, { ink: string; tint: string }>,
  syntax: {
    key: '#0A4FAD',
    string: '#0F6B35',
    number: '#9A4300',
    literal: '#7B32B8',
    punctuation: '#556270',
  },
  /** Bars and lines: 3:1 against the page. */
  chart: {
    reads: '#2F7DE8',
    writes: '#C77A00',
    deletes: '#DE4A55',
    lists: '#9457D6',
    stored: '#12908A',
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  page: '#0E1319',
  raised: '#19212B',
  overlay: '#141B23',
  pressed: '#E8EDF21A',
  hovered: '#E8EDF20D',
  scrim: '#000000A6',
  shadow: '0 8px 32px #000000A6',
  border: '#2A3441',
  control: '#627283',
  text: '#E8EDF2',
  muted: '#9AA8B7',
  accent: '#6CAEFF',
  onAccent: '#0E1319',
  inverseAccent: '#0A4FAD',
  tones: {
    neutral: { ink: '#9AA8B7', tint: '#212B37' },
    accent: { ink: '#6CAEFF', tint: '#12263F' },
    success: { ink: '#62D68E', tint: '#11291B' },
    warning: { ink: '#F0C05A', tint: '#30250C' },
    danger: { ink: '#FF8F96', tint: '#37161A' },
  },
  syntax: {
    key: '#8FC2FF',
    string: '#7EDBA2',
    number: '#F5B074',
    literal: '#D3A6FF',
    punctuation: '#9AA8B7',
  },
  chart: {
    reads: '#5AA2FA',
    writes: '#E8B04A',
    deletes: '#F57A83',
    lists: '#BC8CF5',
    stored: '#43C6BC',
  },
};

/** What text and icons may be coloured with. */
export type Ink = 'text' | 'muted' | 'onAccent' | Tone;

export const inksOf = (theme: Theme) =>
  ['text', 'muted', 'onAccent', ...Object.keys(theme.tones)] as Ink[];

export function inkColor(theme: Theme, ink: Ink): string {
  return ink === 'text' || ink === 'muted' || ink === 'onAccent'
    ? theme[ink]
    : theme.tones[ink].ink;
}
