// The geometry of a chart with one slot for each day. A `null` is a day without a figure.

export type Plot = { width: number; height: number; top: number };
export type Values = readonly (number | null)[];

const STEPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
const BAR_SHARE = 0.68;
const BAR_CORNER = 2;
/** A day with any use at all must differ from a day with none. */
const LEAST_BAR_HEIGHT = 1.5;

/** The top of the axis: the least round number that holds `most`, and whose half is whole. */
export function axisTop(most: number, base = 1000): number {
  if (most <= 10) return Math.max(2, 2 * Math.ceil(most / 2));
  const unit = base ** Math.floor(Math.log(most) / Math.log(base));
  const magnitude = unit * 10 ** Math.floor(Math.log10(most / unit));
  const top = magnitude * STEPS.find((step) => step * magnitude >= most)!;
  return Math.min(Math.round(top), unit * base);
}

export const centreOf = ({ width }: Plot, values: Values, at: number) =>
  ((at + 0.5) * width) / values.length;

export const levelOf = ({ height, top }: Plot, value: number) => height * (1 - value / top);

export const slotAt = ({ width }: Plot, values: Values, x: number) =>
  Math.min(values.length - 1, Math.max(0, Math.floor((x / width) * values.length)));

/** One path for the bars that `isDrawn` picks, each with rounded shoulders. */
export function barsPath(plot: Plot, values: Values, isDrawn: (at: number) => boolean): string {
  const width = (BAR_SHARE * plot.width) / values.length;
  const bars = values.map((value, at) => {
    if (!value || !isDrawn(at)) return '';
    const height = Math.max(LEAST_BAR_HEIGHT, plot.height - levelOf(plot, value));
    const r = Math.min(BAR_CORNER, height, width / 2);
    const left = centreOf(plot, values, at) - width / 2;
    return `M${left} ${plot.height}v${r - height}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - r}z`;
  });
  return bars.join('');
}

/** A line through the days that have a figure, broken at those without, and the area under it. */
export function linePaths(plot: Plot, values: Values): { line: string; area: string } {
  const paths = { line: '', area: '' };
  values.forEach((value, at) => {
    if (value === null) return;
    const [x, y] = [centreOf(plot, values, at), levelOf(plot, value)];
    const isMissing = (other: number) => (values[other] ?? null) === null;
    // A segment of no length still draws its round caps, so a lone day is a dot.
    paths.line += `${isMissing(at - 1) ? `M${x} ${y}` : ''}L${x} ${y}`;
    paths.area += `${isMissing(at - 1) ? `M${x} ${plot.height}` : ''}L${x} ${y}`;
    if (isMissing(at + 1)) paths.area += `V${plot.height}z`;
  });
  return paths;
}
