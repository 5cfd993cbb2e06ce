import { Notice, shortened, Stack, visibleText } from '../../ui';

type Props = { text: string; onChange: (trimmed: string) => void };

/** A pasted name often brings a space or a line end along. It may be meant, so it is only shown. */
export function StraySpace({ text, onChange }: Props) {
  const trimmed = text.trim();
  if (trimmed === text || trimmed === '') return null;
  return (
    <Stack padded style={{ paddingBottom: 0 }}>
      <Notice
        tone="warning"
        action={{ label: 'Remove the space', onPress: () => onChange(trimmed) }}
      >
        {`The space counts: this looks for ${shortened(visibleText(text), 80)}`}
      </Notice>
    </Stack>
  );
}
