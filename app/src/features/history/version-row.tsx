import { matches, snapshotOf, valueLine, type KeyVersion } from '@cloud-kv/core';
import type { OpenKey } from '../../state/open-key';
import { Badge, formatBytes, formatMoment, Row, Text, visibleText } from '../../ui';

const SHOWN_WHOLE = 60;

export function describeVersion({ how, version, isUnsure, at }: KeyVersion): string {
  const done = how === 'replaced' ? 'replaced' : version ? 'written' : 'deleted';
  const words = isUnsure ? `Perhaps ${done}` : done.replace(/^./, (first) => first.toUpperCase());
  return `${words} ${formatMoment(at)}`;
}

/** The value, or words that stand for it. A long one starts where it differs from the older one. */
function titleOf({ version, record }: KeyVersion, older: KeyVersion | undefined) {
  if (!version) return { words: 'No key' };
  if (!record) return { words: 'From a bulk run, which keeps only what it replaces' };
  const fits = record.value.length <= SHOWN_WHOLE;
  const excerpt = valueLine((!fits && older?.record) || null, record).after;
  return excerpt ? { excerpt } : { words: excerpt === '' ? 'Empty' : 'Binary' };
}

type Props = {
  version: KeyVersion;
  older: KeyVersion | undefined;
  shown: OpenKey['shown'];
  onPress: () => void;
};

export function VersionRow({ version, older, shown, onPress }: Props) {
  const { words, excerpt } = titleOf(version, older);
  const title = words ?? visibleText(excerpt);
  const size = version.version && snapshotOf(version.version).size;
  const facts = describeVersion(version) + (size === null ? '' : ` · ${formatBytes(size)}`);
  const isAsNow = shown?.kind === 'found' && matches(version.version, shown.record);

  return (
    <Row
      label={[title, facts, ...(isAsNow ? ['Current'] : [])].join(', ')}
      title={
        <Text variant={words ? 'body' : 'mono'} color={words ? 'muted' : 'text'} numberOfLines={2}>
          {title}
        </Text>
      }
      subtitle={facts}
      trailing={isAsNow && <Badge label="Current" />}
      chevron={version.record !== null}
      onPress={version.record ? onPress : undefined}
    />
  );
}
