import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { checkNetwork, useConnectionStatus, useIsDemo, useIsSignedIn } from '../../state/session';
import { Banner, formatDuration, formatRelative, formatTime, useNow } from '../../ui';

/** The conditions that hold for every screen. */
export function StatusBanners() {
  const { online, waitingUntil, quotaResetsAt } = useConnectionStatus();
  const isDemo = useIsDemo();
  if (!useIsSignedIn()) return null;

  return (
    <>
      {isDemo && (
        <Banner tone="accent" icon={FlaskConical}>
          Demo – sample data, nothing leaves this device
        </Banner>
      )}
      {!online && (
        <Banner tone="warning" icon={WifiOff} action={{ label: 'Retry', onPress: checkNetwork }}>
          Offline – showing last loaded data
        </Banner>
      )}
      {waitingUntil !== null && <ThrottledBanner until={waitingUntil} />}
      {quotaResetsAt !== null && <QuotaBanner resetsAt={quotaResetsAt} />}
    </>
  );
}

function ThrottledBanner({ until }: { until: number }) {
  const left = Math.max(until - useNow(), 1);
  return (
    <Banner tone="warning" icon={Hourglass} ticking>
      Throttled – continuing in {formatDuration(left)}
    </Banner>
  );
}

function QuotaBanner({ resetsAt }: { resetsAt: number }) {
  const now = useNow(10_000);
  if (now >= resetsAt) return null;
  return (
    <Banner tone="danger" icon={Gauge} ticking>
      Daily quota spent – resets at {formatTime(resetsAt)}, {formatRelative(resetsAt, now)}
    </Banner>
  );
}
