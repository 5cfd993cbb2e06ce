import type { Job } from '@cloud-kv/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import { useConnectionStatus } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { Notice, type Glyph } from '../../ui';

/** Why a job that is running gets nothing done. */
type Wait = { heading: string; icon: Glyph; message: string };

const GOES_ON = 'It goes on by itself, and no key fails for the wait.';

export function useWait(job: Job): Wait | null {
  const { status, fault, lagUntil } = useSnapshotInSlices(job.state);
  const { online, waitingUntil } = useConnectionStatus();
  if (status !== 'running') return null;
  if (!online) {
    return { heading: 'Paused', icon: Pause, message: `Waiting for the network. ${GOES_ON}` };
  }
  if (waitingUntil !== null) {
    const message = `Waiting for the rate limit that you share with your dashboard and deploys. ${GOES_ON}`;
    return { heading: 'Throttled', icon: Hourglass, message };
  }
  if (fault) {
    const cause = fault.message.replace(/ Try again.*/, '');
    const message = `${cause} The app keeps trying, more slowly, and stops if that goes on.`;
    return { heading: 'Retrying', icon: CloudAlert, message };
  }
  if (lagUntil === null) return null;
  const message = `Cloudflare does not show a recent write of this app’s yet, and can take a minute to. ${GOES_ON}`;
  return { heading: 'Waiting for Cloudflare', icon: Hourglass, message };
}

export function WaitNotice({ wait: { icon, message } }: { wait: Wait }) {
  return (
    <Notice tone="warning" icon={icon}>
      {message}
    </Notice>
  );
}
