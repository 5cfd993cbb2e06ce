import { formatCount } from './numbers';

const units = [
  { name: 'd', seconds: 86_400 },
  { name: 'h', seconds: 3600 },
  { name: 'min', seconds: 60 },
  { name: 's', seconds: 1 },
];

/** The two largest units, rounded up so that a countdown never shows 0 early: `3 min 20 s`. */
export function formatDuration(milliseconds: number): string {
  const total = Math.max(0, Math.ceil(milliseconds / 1000));
  const index = units.findIndex((unit) => total >= unit.seconds);
  const [major, minor] = [units[index], units[index + 1]];
  if (!major) return '0 s';

  const whole = `${formatCount(Math.floor(total / major.seconds))} ${major.name}`;
  const rest = minor ? Math.floor((total % major.seconds) / minor.seconds) : 0;
  return minor && rest > 0 ? `${whole} ${rest} ${minor.name}` : whole;
}

/** `in 3 h`, `5 min ago`. Both times are in milliseconds. */
export function formatRelative(time: number, now: number): string {
  const distance = Math.abs(time - now) / 1000;
  // Just short of a unit counts as that unit, or a one-hour TTL would read "in 60 min".
  const unit = units.find(({ seconds }) => distance >= seconds * 0.98);
  if (!unit) return 'now';
  const amount = `${formatCount(distance / unit.seconds)} ${unit.name}`;
  return time > now ? `in ${amount}` : `${amount} ago`;
}

const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

/** `14:05`, in the device's time zone. */
export function formatTime(time: number, { withSeconds = false } = {}): string {
  return new Date(time).toLocaleTimeString('en-US', {
    ...clock,
    second: withSeconds ? '2-digit' : undefined,
  });
}

/** `14:05` today, and `Jan 6, 14:05` on any other day. */
export function formatMoment(time: number): string {
  const date = new Date(time);
  if (date.toDateString() === new Date().toDateString()) return formatTime(time);
  return `${date.toLocaleDateString('en-US', { month: 'short', day: 'numeric' })}, ${formatTime(time)}`;
}

/** `Jan 6, 2027, 14:05:09 GMT+1`. It names the zone, since logs are seldom in the device's. */
export function formatDateTime(time: number): string {
  return new Date(time).toLocaleString('en-US', {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    ...clock,
    second: '2-digit',
    timeZoneName: 'short',
  });
}
