import { isAtWork, namesMeantBy, readLink, type Namespace } from '@cloud-kv/core';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import { openBesideTree, openPlace } from '../../navigation';
import { currentSession, useConnectionStatus, useNamespace } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  Button,
  formatCount,
  formatQuantity,
  Notice,
  Row,
  SearchField,
  shortened,
  Spinner,
  Stack,
  visibleText,
} from '../../ui';
import { DAMAGED_LINK } from '../links';
import { lookUpKey, setGoTo, submitGoTo, useGoTo, useTypedText, type Lookup } from './go-to-state';

/** One field for a key's name, words of a title, an ID or a link.  */
export function GoToField({ findMatches }: { findMatches: (text: string) => Namespace[] }) {
  return (
    <SearchField
      label="Go to"
      placeholder="Go to a key, namespace or link"
      shortcut="go-to"
      icon={CornerDownRight}
      value={useTypedText()}
      onChangeText={setGoTo}
      onSubmit={() => void submitGoTo(findMatches)}
    />
  );
}

/** The first row under Go to: what Enter would do with the text, or what came of it. */
export function GoToStatus() {
  const { text, lookup } = useGoTo();
  const { online } = useConnectionStatus();
  const link = readLink(text);
  const linked = useNamespace(link && link !== 'damaged' ? link.namespaceId : undefined);

  if (link === 'damaged') {
    return (
      <Stack padded>
        <Notice tone="warning">{DAMAGED_LINK}</Notice>
      </Stack>
    );
  }
  if (link) {
    return !linked && <Row icon={Link} title="Open this link" onPress={() => openPlace(link)} />;
  }
  if (lookup) return <LookupStatus {...lookup} />;
  if (text.trim() === '' || namesMeantBy(text).length === 0) return null;
  return (
    <Row
      icon={KeyRound}
      tone="accent"
      title="Find a key of exactly this name"
      disabled={!online}
      onPress={() => void lookUpKey()}
    />
  );
}

function LookupStatus({ job, among, unlisted }: Lookup) {
  const { status, error, progress } = useSnapshotInSlices(job.state);
  const { asked, found, failed } = progress;
  const all = formatQuantity(among, 'namespace');

  if (isAtWork({ status })) {
    return (
      <Row
        leading={<Spinner />}
        title={`Looking in ${all}`}
        value={formatCount(asked)}
        action={<Button label="Stop" variant="plain" compact onPress={job.stop} />}
      />
    );
  }
  const [fault] = failed;
  if (status === 'done' && !fault && unlisted.length === 0 && found.length > 0) return null;
  const answered = `Only ${formatCount(asked - failed.length)} of ${all} answered`;
  return (
    <Stack padded>
      {status === 'stopped' ? (
        <Notice tone="warning" title={answered} action={{ label: 'Resume', onPress: job.resume }}>
          {error?.message}
        </Notice>
      ) : fault ? (
        <Notice
          tone="warning"
          title={answered}
          action={{ label: 'Try again', onPress: () => void lookUpKey() }}
        >
          {`${shortened(visibleText(fault.namespace.title), 48)}: ${fault.message}`}
        </Notice>
      ) : unlisted.length > 0 ? (
        <Notice
          tone="warning"
          title={`Not looked in: ${shortened(visibleText(unlisted.join(', ')), 60)}`}
          action={{
            label: 'Try again',
            onPress: () =>
              void currentSession()
                .refresh()
                .then(() => lookUpKey()),
          }}
        >
          {`Its namespaces could not be loaded. Found in ${formatCount(found.length)} of the other ${all}.`}
        </Notice>
      ) : (
        <Notice
          title={`No key of this name in ${all}`}
          action={{
            label: 'Search for a part of a name',
            onPress: () => openBesideTree('Search', {}),
          }}
        >
          The name must be whole, in the same letter case. Hidden namespaces are left out.
        </Notice>
      )}
    </Stack>
  );
}
