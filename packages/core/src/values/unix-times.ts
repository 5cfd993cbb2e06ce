import type { Row, Span } from './row';

/** Seconds or milliseconds from 2001 to 2096, standing alone rather than inside an ID. */
const UNIX_TIME = /(?:^|[^\w.-])([1-3]\d{9})(?:\d{3}|\.\d+)?(?![\w.-])/g;
const SAMPLE_CHARS = 65_536;

export const hasUnixTimes = (text: string) => text.slice(0, SAMPLE_CHARS).search(UNIX_TIME) >= 0;

const dateNote = (seconds: number): Span => ({
  text: `  ${new Date(seconds * 1000).toISOString().replace('T', ' ').replace('.000Z', ' UTC')}`,
  kind: 'note',
});

/** The row, followed by the date of each number in it that looks like a Unix time. */
export function withDates<R extends Row>(row: R): R {
  const times = row.spans.flatMap(({ text }) => [...text.matchAll(UNIX_TIME)]);
  return { ...row, spans: [...row.spans, ...times.map((time) => dateNote(Number(time[1])))] };
}
