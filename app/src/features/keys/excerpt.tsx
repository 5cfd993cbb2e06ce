import { Span, Text, visibleText } from '../../ui';

/** The piece of a value that a search found, with the words that were sought standing out. */
export function Excerpt({ text, sought = '' }: { text: string; sought?: string }) {
  const shown = visibleText(text);
  const start = shown.toLowerCase().indexOf(sought.toLowerCase());
  const end = start + sought.length;
  return (
    <Text variant="monoSmall" color="muted" numberOfLines={1}>
      {start === -1 ? (
        shown
      ) : (
        <>
          {shown.slice(0, start)}
          <Span color="text" style={{ fontWeight: '700' }}>
            {shown.slice(start, end)}
          </Span>
          {shown.slice(end)}
        </>
      )}
    </Text>
  );
}
