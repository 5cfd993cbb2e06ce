import type { Account } from '@cloud-kv/core';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useOpenNamespaceId } from '../../navigation';
import {
  checkNetwork,
  currentApi,
  useConnectionStatus,
  useIsDemo,
  useNamespace,
  useSession,
} from '../../state/session';
import { Banner, formatDuration, formatRelative, formatTime, useNow } from '../../ui';

// The device's own clock may have been changed since these waits began.
const connectionNow = () => currentApi().clock.now();
const serverNow = () => currentApi().serverNow();

/** The conditions that hold for every screen. */
export function StatusBanners() {
  const { online, waitingUntil } = useConnectionStatus();
  const { identities, accounts } = useSession();

  return (
    <>
      {useIsDemo() && (
        <Banner tone="accent" icon={FlaskConical}>
          Demo – sample data, nothing is sent to Cloudflare
        </Banner>
      )}
      {!online && identities.length > 0 && (
        <Banner tone="warning" icon={WifiOff} action={{ label: 'Retry', onPress: checkNetwork }}>
          Offline – showing last loaded data
        </Banner>
      )}
      {waitingUntil !== null && <ThrottledBanner until={waitingUntil} />}
      {accounts.map(
        ({ id, name, quotaResetsAt }) =>
          quotaResetsAt !== null && (
            <QuotaBanner key={id} account={{ id, name }} resetsAt={quotaResetsAt} />
          ),
      )}
    </>
  );
}

function ThrottledBanner({ until }: { until: number }) {
  const left = Math.max(until - useNow(1000, connectionNow), 1);
  return (
    <Banner tone="warning" icon={Hourglass} ticking>
      Throttled – continuing in {formatDuration(left)}
    </Banner>
  );
}

/** The quota is one account's, so this stays away from work in another. */
function QuotaBanner({ account, resetsAt }: { account: Account; resetsAt: number }) {
  const now = useNow(10_000, serverNow);
  const inUse = useNamespace(useOpenNamespaceId())?.account ?? account;
  if (now >= resetsAt || inUse.id !== account.id) return null;
  return (
    <Banner tone="danger" icon={Gauge} ticking>
      Daily quota spent in {account.name} – resets at {formatTime(resetsAt)},{' '}
      {formatRelative(resetsAt, now)}
    </Banner>
  );
}
