import { Icon, Row, StoredText, Text, visibleText } from '../../ui';
import type { Mark } from './marks';

type Props = { name: string; mark: Mark; detail?: string | null; losses?: string[] };

/** One key of a bulk plan, with what will happen to it or what did. */
export function KeyLine({ name, mark, detail, losses = [] }: Props) {
  const loss = losses.join(', ');
  return (
    <Row
      label={[visibleText(name), mark.label, detail, loss].filter(Boolean).join(', ')}
      leading={<Icon icon={mark.icon} color={mark.tone} size={16} />}
      title={<StoredText text={name} />}
      subtitle={
        <>
          {!!detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
          {loss !== '' && (
            <Text variant="caption" color="danger">
              {loss}
            </Text>
          )}
        </>
      }
      trailing={
        <Text variant="caption" color={mark.tone === 'accent' ? 'muted' : mark.tone}>
          {mark.label}
        </Text>
      }
    />
  );
}
