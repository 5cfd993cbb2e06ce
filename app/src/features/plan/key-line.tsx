import { Icon, Row, StoredText, Text, visibleText } from '../../ui';
import type { Mark } from './marks';

type Props = { name: string; mark: Mark; detail: string };

/** One key of a summary, with what became of it. */
export function KeyLine({ name, mark, detail }: Props) {
  return (
    <Row
      label={[visibleText(name), mark.label, detail].filter(Boolean).join(', ')}
      leading={<Icon icon={mark.icon} color={mark.tone} size={16} />}
      title={<StoredText text={name} />}
      subtitle={detail || undefined}
      trailing={
        <Text variant="caption" color={mark.tone}>
          {mark.label}
        </Text>
      }
    />
  );
}
