import type { AccountOverview } from '@cloud-kv/core';
import { currentSession } from '../../state/session';
import { Inline, Notice, Spinner, Stack, Text } from '../../ui';
import { ObstacleNotice } from '../sign-in';
import { obstacleUnder } from './directory-rows';

const WRITE_ASSUMED =
  'Cloudflare has not yet said whether this token may write. You can try, and the app keeps asking.';

/** Why an account shows no namespaces, only those that were loaded earlier, or fewer controls. */
export function AccountStatus({ account }: { account: AccountOverview }) {
  return (
    <Stack padded>
      <Explanation {...account} />
    </Stack>
  );
}

function Explanation({ obstacles, problem, namespaces, writeAssumed }: AccountOverview) {
  const obstacle = obstacleUnder({ obstacles });
  if (problem) return <ProblemNotice problem={problem} />;
  if (obstacle) return <ObstacleNotice obstacle={obstacle} />;
  if (writeAssumed) return <Notice>{WRITE_ASSUMED}</Notice>;
  return (
    <Inline>
      {!namespaces && <Spinner />}
      <Text variant="caption" color="muted" style={{ flex: 1 }}>
        {namespaces ? 'No namespaces in this account' : 'Loading namespaces'}
      </Text>
    </Inline>
  );
}

export function ProblemNotice({ problem }: { problem: string }) {
  return (
    <Notice
      tone="danger"
      action={{ label: 'Try again', onPress: () => void currentSession().refresh() }}
    >
      {problem}
    </Notice>
  );
}
