import { segmentLabel } from '@cloud-kv/core';
import Folder from 'lucide-react-native/icons/folder';
import { memo } from 'react';
import { formatCount, formatQuantity, Icon, Row, StoredText, Text, visibleText } from '../../ui';

type Props = {
  segment: string;
  count: number;
  /** How many of its keys the app has just deleted, although they are still listed. */
  deleted: number;
  complete: boolean;
  /** Set while many keys are being selected. The row then has a checkbox, and still opens. */
  checked?: boolean;
  /** It is selected as part of a branch above it. */
  locked?: boolean;
  onOpen: (segment: string) => void;
  onToggle: (segment: string) => void;
};

export const BranchRow = memo(function BranchRow(props: Props) {
  const { segment, count, deleted, complete, checked, locked } = props;
  const shown = formatCount(count) + (complete ? '' : '+');
  const spoken = complete ? formatQuantity(count, 'key') : `${shown} keys`;
  const mark = deleted > 0 && `${formatCount(deleted)} just deleted, and still listed`;
  const label = [visibleText(segmentLabel(segment)), spoken, mark].filter(Boolean).join(', ');
  const toggle = () => props.onToggle(segment);
  return (
    <Row
      label={label}
      tick={
        checked === undefined ? undefined : { label, checked, disabled: locked, onChange: toggle }
      }
      leading={<Icon icon={Folder} color="accent" size={18} />}
      title={
        segment === '' ? (
          <Text color="muted">{segmentLabel(segment)}</Text>
        ) : (
          <StoredText text={segment} />
        )
      }
      subtitle={
        mark && (
          <Text variant="caption" color="warning">
            {mark}
          </Text>
        )
      }
      value={shown}
      chevron
      onPress={() => props.onOpen(segment)}
      onLongPress={toggle}
    />
  );
});
