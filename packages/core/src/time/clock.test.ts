import { expect, test } from 'vitest';
import { steadyClock } from './clock';

const HOUR = 3_600_000;

test('the steady clock counts time awake and asleep, and no turning back', () => {
  const device = { time: 0, awake: 0 };
  const clock = steadyClock({
    now: () => device.time,
    uptime: () => device.awake,
    setTimer: () => () => {},
  });
  function after({ awake = 0, asleep = 0, turned = 0 }) {
    device.awake += awake;
    device.time += awake + asleep + turned;
    return clock.now();
  }

  expect(after({ awake: 5000, turned: -HOUR })).toBe(5000);
  expect(after({ asleep: HOUR })).toBe(HOUR + 5000);
  expect(after({ awake: 60_000, turned: -30_000 })).toBe(HOUR + 65_000);
  expect(after({ turned: -1 })).toBe(HOUR + 65_000);
  expect(after({ awake: 1 })).toBe(HOUR + 65_001);
});
