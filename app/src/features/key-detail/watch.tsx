import {
  startWatch,
  WATCH_EVERY_MS,
  WATCH_FOR_MS,
  type Namespace,
  type Watch,
  type WatchedChange,
} from '@cloud-kv/core';
import Radar from 'lucide-react-native/icons/radar';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { subscribeKey } from 'valtio/utils';
import { haptics } from '../../platform/haptics';
import { useKeepAwake } from '../../platform/keep-awake';
import { currentApi, useConnectionStatus } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  Button,
  formatDateTime,
  formatDuration,
  formatQuantity,
  formatTime,
  Icon,
  IconButton,
  Inline,
  LockedContext,
  makeStyles,
  OnTopContext,
  radius,
  space,
  Stack,
  TapShield,
  Text,
  useAnnouncement,
  type MenuItem,
} from '../../ui';
import { ChangeLine, describeLine } from '../plan';

const EVERY = formatDuration(WATCH_EVERY_MS);
const FOR = formatDuration(WATCH_FOR_MS);
/** More changes scroll, and leave the rest to the value. */
const SHARE_OF_WINDOW = 0.2;

const ENDINGS = {
  stopped: 'Stopped watching',
  time: `Stopped by itself after ${FOR}`,
  large: 'Stopped: this value is too large to read again and again',
  failed: 'Stopped watching',
};

/** A key's watch, which ends with its screen. Put `item` in a menu, and `panel` in the footer. */
export function useWatch(namespace: Namespace, name: string) {
  const [watch, setWatch] = useState<Watch | null>(null);
  const [isOnTop, isLocked] = [useContext(OnTopContext), useContext(LockedContext)];
  const isInSight = isOnTop && !isLocked;
  const { online } = useConnectionStatus();
  useEffect(() => watch?.stop, [watch]);
  useEffect(() => watch?.setInSight(isInSight), [watch, isInSight]);
  useEffect(() => {
    if (!watch) return;
    return subscribeKey(watch.state, 'changes', ([last]) => last?.isOwn || haptics.warning());
  }, [watch]);

  function start() {
    // Starting again would lose the changes that are listed.
    if (watch?.state.ended !== null) setWatch(startWatch(currentApi(), namespace, name));
  }

  const item: MenuItem = {
    label: 'Watch',
    description: `Two reads every ${EVERY}, for ${FOR} at most`,
    icon: Radar,
    disabled: !online,
    onPress: start,
  };
  const panel = watch && (
    <WatchPanel
      watch={watch}
      isInSight={isInSight}
      onAgain={start}
      onClose={() => setWatch(null)}
    />
  );
  return { item, panel };
}

type PanelProps = { watch: Watch; isInSight: boolean; onAgain: () => void; onClose: () => void };

function WatchPanel({ watch, isInSight, onAgain, onClose }: PanelProps) {
  const styles = useStyles();
  const { ended, until, reads, changes, count, failure } = useSnapshotInSlices(watch.state);
  const { online } = useConnectionStatus();
  const { height } = useWindowDimensions();
  useKeepAwake(!ended && isInSight);
  useAnnouncement(changes[0] && describeChange(changes[0]));

  const title = ended
    ? ENDINGS[ended]
    : online
      ? `Watching every ${EVERY}`
      : 'Waiting for the network';
  const facts = [
    count === 0 ? 'No change' : formatQuantity(count, 'change'),
    formatQuantity(reads, 'read'),
    !ended && `stops at ${formatTime(until)}`,
  ];

  return (
    <View role="group" aria-label="Watch" style={styles.panel}>
      <Inline>
        <Icon icon={Radar} color={ended ? 'muted' : 'accent'} size={18} />
        <Stack grow gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="muted" tabular>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {ended && ended !== 'large' && (
          <Button
            label="Watch again"
            variant="plain"
            compact
            disabled={!online}
            onPress={onAgain}
          />
        )}
        {ended ? (
          <IconButton label="Close Watch" icon={X} color="muted" onPress={onClose} />
        ) : (
          <Button
            label="Stop"
            accessibilityLabel="Stop watching"
            variant="plain"
            compact
            onPress={watch.stop}
          />
        )}
        {ended && <TapShield />}
      </Inline>
      {failure && online && (
        <Text variant="caption" color="danger">{`The last read failed. ${failure.message}`}</Text>
      )}
      {changes.length > 0 && (
        <ScrollView aria-live="polite" tabIndex={0} style={{ maxHeight: height * SHARE_OF_WINDOW }}>
          {changes.map((change, at) => (
            <ChangeRow key={count - at} change={change} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const timeOf = ({ at }: WatchedChange) => formatTime(at, { withSeconds: true });
const expiryWords = (at: number | null) => (at === null ? 'never' : formatDateTime(at * 1000));

/** Each part that differs, with a word before it unless it is just the value. */
function partsOf({ kind, value, metadata, expiration }: WatchedChange) {
  const expiry = expiration && {
    before: expiryWords(expiration.before),
    after: expiryWords(expiration.after),
  };
  return [
    { word: { created: 'Created', changed: '', deleted: 'Deleted' }[kind], line: value },
    {
      word: 'Metadata',
      line: metadata && { before: metadata.before ?? 'none', after: metadata.after ?? 'none' },
    },
    { word: 'Expiration', line: expiry },
  ].flatMap(({ word, line }) => (line ? { word, line } : []));
}

function describeChange(change: WatchedChange): string {
  const parts = partsOf(change).map(({ word, line }) => `${word} ${describeLine(line)}`.trim());
  return [timeOf(change), ...parts, change.isOwn && 'by this app'].filter(Boolean).join(', ');
}

function ChangeRow({ change }: { change: WatchedChange }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={describeChange(change)} style={styles.change}>
      <Text variant="caption" color="muted" tabular>
        {timeOf(change)}
      </Text>
      <Stack grow gap="none">
        {partsOf(change).map(({ word, line }) => (
          <Inline key={word}>
            {word !== '' && <Text variant="caption">{word}</Text>}
            <Stack grow>
              <ChangeLine line={line} />
            </Stack>
          </Inline>
        ))}
      </Stack>
      {change.isOwn && (
        <Text variant="caption" color="muted">
          by this app
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  panel: {
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: theme.raised,
  },
  change: {
    flexDirection: 'row',
    gap: space.md,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
}));
