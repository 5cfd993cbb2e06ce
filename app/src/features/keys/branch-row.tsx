import { segmentLabel } from '@cloud-kv/core';
import Folder from 'lucide-react-native/icons/folder';
import { memo } from 'react';
import { formatCount, formatQuantity, Icon, Row, StoredText, Text, visibleText } from '../../ui';

type Props = {
  segment: string;
  count: number;
  complete: boolean;
  onOpen: (segment: string) => void;
};

export const BranchRow = memo(function BranchRow({ segment, count, complete, onOpen }: Props) {
  const shown = formatCount(count) + (complete ? '' : '+');
  const spoken = complete ? formatQuantity(count, 'key') : `${shown} keys`;
  return (
    <Row
      label={`${visibleText(segmentLabel(segment))}, ${spoken}`}
      leading={<Icon icon={Folder} color="accent" size={18} />}
      title={
        segment === '' ? (
          <Text color="muted">{segmentLabel(segment)}</Text>
        ) : (
          <StoredText text={segment} />
        )
      }
      value={shown}
      chevron
      onPress={() => onOpen(segment)}
    />
  );
});
