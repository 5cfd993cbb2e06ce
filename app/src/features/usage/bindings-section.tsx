import {
  isAtWork,
  isKind,
  type Account,
  type Binding,
  type BindingsCheck,
  type CheckProgress,
  type Namespace,
} from '@cloud-kv/core';
import AppWindow from 'lucide-react-native/icons/app-window';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useConnectionStatus } from '../../state/session';
import { useBindings } from '../../state/usage';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import {
  Button,
  formatCount,
  formatQuantity,
  formatTime,
  IconButton,
  Inline,
  Notice,
  ProgressBar,
  Row,
  Section,
  Span,
  Stack,
  StoredText,
  Text,
  typography,
  visibleText,
} from '../../ui';
import { ExtrasNotice } from '../sign-in';
import { describeCheck, useBindingsCheck } from './use-usage';

const SHOWN_AT_FIRST = 5;

const KINDS: Record<Binding['kind'], string> = {
  'pages-production': 'Pages, production',
  worker: 'Worker',
  'pages-preview': 'Pages, preview',
};

const NOT_PROOF =
  'Code can still reach it through an older version in a gradual rollout, a dispatch script, a Worker that your role hides, or the API.';

const orderOf = ({ kind, owner, name }: Binding) =>
  `${Object.keys(KINDS).indexOf(kind)} ${owner} ${name}`;

/** What binds a namespace, and how far that is known. It never holds up the screen that it is on. */
export function BindingsSection({ namespace }: { namespace: Namespace }) {
  const bindings = [...useBindings(namespace.id)].sort((a, b) =>
    orderOf(a) < orderOf(b) ? -1 : 1,
  );
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && bindings.length > SHOWN_AT_FIRST + 1;

  return (
    <Section title="Bound by">
      {(isCut ? bindings.slice(0, SHOWN_AT_FIRST) : bindings).map((binding) => (
        <BindingRow key={orderOf(binding)} {...binding} />
      ))}
      {isCut && (
        <Row
          title={`Show all ${formatCount(bindings.length)} bindings`}
          tone="accent"
          onPress={() => setShowsAll(true)}
        />
      )}
      <BindingsStatus account={namespace.account} isEmpty={bindings.length === 0} />
    </Section>
  );
}

function BindingRow({ owner, name, kind }: Binding) {
  return (
    <Row
      icon={kind === 'worker' ? Zap : AppWindow}
      label={`${visibleText(owner)}, ${KINDS[kind]}, as ${visibleText(name)}`}
      title={<StoredText text={owner} wrap />}
      subtitle={
        <Text variant="caption" color="muted">
          {KINDS[kind]} · as{' '}
          <Span color="text" style={typography.monoSmall}>
            {visibleText(name)}
          </Span>
        </Text>
      }
    />
  );
}

type StatusProps = {
  account: Account;
  /** Nothing has been found for the namespace above it. */ isEmpty?: boolean;
};

/** Starts the account's check, and says how it stands. */
export function BindingsStatus(props: StatusProps) {
  const { check, checkAgain } = useBindingsCheck(props.account);
  return check ? <Status {...props} check={check} checkAgain={checkAgain} /> : null;
}

type CheckProps = StatusProps & { check: BindingsCheck; checkAgain: () => void };

function Status({ account, isEmpty, check, checkAgain }: CheckProps) {
  const { status, error, progress } = useSnapshotInSlices(check.state);
  const { online } = useConnectionStatus();
  const { workers, checked, startedAt, gaps } = progress;

  if (status !== 'done') {
    const isWorking = isAtWork({ status });
    const doing = isWorking && !online ? 'waiting for the network' : describeCheck(progress);
    return (
      <Stack padded gap="sm">
        <Inline>
          <Stack grow gap="none" accessible>
            <Text variant="label">{isEmpty ? 'Not checked yet' : 'Not fully checked yet'}</Text>
            <Text variant="caption" color="muted" tabular>
              {isWorking ? 'Checking' : 'Stopped'}: {doing}. {error?.message}
            </Text>
          </Stack>
          <Button
            label={isWorking ? 'Stop' : 'Resume'}
            accessibilityLabel={`${isWorking ? 'Stop' : 'Resume'} checking bindings`}
            compact
            onPress={isWorking ? () => check.stop() : checkAgain}
          />
        </Inline>
        <ProgressBar label="Workers read" value={checked / (workers ?? 1)} />
      </Stack>
    );
  }

  const read = [
    !gaps.workers && formatQuantity(workers ?? 0, 'Worker'),
    !gaps.pages && 'Pages',
  ].filter(Boolean);
  const checkedAt = `Checked ${read.join(' and ')} at ${formatTime(startedAt)}.`;
  if (gaps.workers || gaps.pages) {
    return (
      <Stack padded gap="sm">
        {read.length > 0 && (
          <Text variant="caption" color="muted">
            {checkedAt}
          </Text>
        )}
        <Gaps account={account} progress={progress} checkAgain={checkAgain} />
      </Stack>
    );
  }
  const words = isEmpty ? `${NOT_PROOF} ${checkedAt}` : checkedAt;
  return (
    <Row
      label={isEmpty ? `None found. ${words}` : words}
      title={isEmpty && <Text>None found</Text>}
      subtitle={words}
      undivided
      action={
        <IconButton label="Check bindings again" icon={RefreshCw} size={18} onPress={checkAgain} />
      }
    />
  );
}

type GapsProps = { account: Account; progress: CheckProgress; checkAgain: () => void };

function Gaps({ account, progress: { workers, checked, gaps }, checkAgain }: GapsProps) {
  const unread = {
    workers:
      checked > 0
        ? `${formatCount(workers! - checked)} of ${formatQuantity(workers!, 'Worker')}`
        : 'Workers',
    pages: 'Pages projects',
  };
  const parts = (['workers', 'pages'] as const).filter((part) => gaps[part]);
  const missing = parts.filter((part) => isKind(gaps[part], 'refused'));
  const failed = parts.filter((part) => !missing.includes(part));
  const titleFor = (some: typeof parts) =>
    `Could not check ${some.map((part) => unread[part]).join(' or ')}`;

  return (
    <>
      {missing.length > 0 && (
        <ExtrasNotice
          account={account}
          title={titleFor(missing)}
          missing={missing}
          onCheckAgain={checkAgain}
        />
      )}
      {failed.length > 0 && (
        <Notice
          tone="warning"
          title={titleFor(failed)}
          action={{ label: 'Try again', onPress: checkAgain }}
        >
          {[...new Set(failed.map((part) => gaps[part]?.message))].join(' ')}
        </Notice>
      )}
    </>
  );
}
