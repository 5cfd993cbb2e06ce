import { segmentLabel, type Chain } from '@cloud-kv/core';
import Folder from 'lucide-react-native/icons/folder';
import {
  formatCount,
  formatQuantity,
  Icon,
  Row,
  shortened,
  StoredText,
  Text,
  visibleText,
  type Point,
} from '../../ui';
import { FittedName } from './fitted-name';

type Props = {
  /** The length of the prefix of the branch above. */
  stem: number;
  /** The row opens, ticks and counts the last of its branches. */
  chain: Chain;
  count: number;
  /** How many of its keys the app has just deleted, although they are still listed. */
  deleted: number;
  /** Of the first of its branches, which may otherwise hold more than the chain. */
  complete: boolean;
  /** Set while many keys are being selected. The row then has a checkbox, and still opens. */
  checked?: boolean;
  /** It is selected as part of a branch above it. */
  locked?: boolean;
  onOpen: () => void;
  onToggle: () => void;
  onMenu: (at: Point) => void;
};

/** As it stands in its keys' names. Between two separators an empty segment shows without a label. */
function pathOf({ segments, separators }: Chain): string {
  const parts = segments.map((segment, at) => {
    const [before, after] = [separators[at - 1], separators[at]];
    const joint = at === 0 ? '' : (before ?? ' › ');
    return joint + (before && after ? segment : segmentLabel(segment));
  });
  return parts.join('');
}

export function BranchRow(props: Props) {
  const { stem, chain, count, deleted, complete, checked, locked, onToggle } = props;
  const [first = '', ...further] = chain.segments;
  const path = pathOf(chain);
  const firstName = visibleText(segmentLabel(first));
  const shown = formatCount(count) + (complete ? '' : '+');
  const spoken = complete ? formatQuantity(count, 'key') : `${shown} keys`;
  const mark = deleted > 0 && `${formatCount(deleted)} just deleted, and still listed`;
  const label = [firstName, spoken, mark].filter(Boolean).join(', ');
  const isChain = further.length > 0;
  const caveat = isChain && !complete && `${shortened(firstName, 24)} may hold other branches too`;
  const description = [isChain && visibleText(path), caveat].filter(Boolean).join(', ');
  // A tick must name what it selects.
  const tickLabel = isChain ? `${label}, in ${visibleText(path)}` : label;

  function name() {
    if (first === '' && !isChain) return <Text color="muted">{path}</Text>;
    if (!chain.firstName.startsWith(path, stem)) return <StoredText text={path} />;
    return <FittedName name={chain.firstName} stem={stem} end={stem + path.length} />;
  }

  return (
    <Row
      label={label}
      description={description}
      tick={
        checked === undefined
          ? undefined
          : { label: tickLabel, checked, disabled: locked, onChange: onToggle }
      }
      leading={<Icon icon={Folder} color="accent" size={18} />}
      title={name()}
      subtitle={
        (mark || caveat) && (
          <Text variant="caption" color={mark ? 'warning' : 'muted'}>
            {mark || caveat}
          </Text>
        )
      }
      value={shown}
      chevron
      dense
      onPress={props.onOpen}
      onLongPress={onToggle}
      onMenu={props.onMenu}
    />
  );
}
