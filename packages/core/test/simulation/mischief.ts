const MAX_FAULTS = 60;
/** Writes are few, and are where the promises can break. */
const WRITE_FAULT_RATE = 0.6;
export const LONGEST_DELAY_MS = 20_000;
/** By then a request that was struck has timed out. */
const AFTERMATH_MS = 16_000;

/** Each either returns a fault for the request at hand, or changes the world around it. */
const MISCHIEFS = {
  throttle: ({ random }) => ({
    kind: 'throttle',
    retryAfter: random.pick([undefined, 1, 30, 300]),
  }),
  serverFault: ({ random }) => ({
    kind: 'html',
    status: random.pick([500, 502, 524]),
    applied: random.chance(),
  }),
  challenge: () => ({ kind: 'challenge' }),
  lostReply: ({ random }) => ({
    kind: random.pick(['drop', 'stall', 'cut']),
    applied: random.chance(),
  }),
  lateArrival: ({ random }) => ({ kind: 'delay', ms: random.between(1, LONGEST_DELAY_MS) }),
  partialSuccess: ({ random }) => ({ kind: 'unsuccessful', keys: () => random.chance(0.4) }),
  refusedWrite: ({ random }, { call }) =>
    call.startsWith('bulk-') && {
      kind: 'error',
      status: random.pick([400, 413]),
      code: 1,
      message: 'No',
    },
  shortPage: ({ random }) => ({ kind: 'short-page', size: random.between(0, 3) }),
  // Nobody could tell such a page from a stored value, so value reads are spared.
  notAnEnvelope: ({ random }, { call }) =>
    call !== 'get-value' && {
      kind: 'reply',
      status: 200,
      body: '<html>',
      applied: random.chance(),
    },

  stubbornKeys({ random, standIn, toMend }) {
    const digit = String(random.between(0, 3));
    const fault = { kind: 'unsuccessful', keys: (name) => name.includes(digit) };
    toMend.push(standIn.inject(fault, { times: Infinity }));
  },
  outage({ random, standIn, clock, toMend }) {
    const mend = standIn.inject({ kind: 'drop', applied: random.chance(0.2) }, { times: Infinity });
    toMend.push(mend, clock.setTimer(random.between(1000, 200_000), mend));
  },
  background({ random, connection, clock, toMend }) {
    connection.status.foreground = false;
    const mend = () => (connection.status.foreground = true);
    toMend.push(mend, clock.setTimer(random.between(1000, 200_000), mend));
  },
  quota({ random, standIn, toMend }) {
    const account = random.pick([standIn.main, standIn.second]);
    const operation = random.pick(['reads', 'writes', 'deletes', 'lists']);
    account.plan = 'free';
    account.quotaLeft()[operation] = random.between(0, 8);
    toMend.push(() => (account.plan = 'paid'));
  },
  tokenExpires: ({ standIn }) => standIn.oauth.expireAccessTokens(),
  accessEnds({ random, standIn }, { headers }) {
    const credential = standIn.credentials.get(headers.authorization?.slice('Bearer '.length));
    if (!credential || random.chance(0.7)) return;

    if (random.chance()) return void credential.rights.set(standIn.main, 'read');
    credential.status = 'revoked';
    standIn.oauth.withdraw();
  },
};

export const MISCHIEF_NAMES = Object.keys(MISCHIEFS);

/** Lets these kinds of mischief loose on the requests. `rate` is how often one strikes a read. */
export function startMischief(world, names, rate) {
  const { random, standIn, connection, session } = world;
  const toMend = [];
  let left = names.length > 0 ? MAX_FAULTS : 0;
  let leftWhenMended = left;
  let calms = 0;
  let mending = Promise.resolve();

  standIn.intercept((request) => {
    const isWrite = request.method !== 'GET' && request.call !== 'bulk-get';
    if (left === 0 || calms > 0 || !random.chance(isWrite ? WRITE_FAULT_RATE : rate)) return;
    left--;
    const name = random.pick(names);
    const fault = MISCHIEFS[name]({ ...world, toMend }, request) || undefined;
    world.note(`${name} strikes ${request.call}`, fault);
    return fault;
  });

  async function mendAll() {
    if (leftWhenMended === left) return;
    leftWhenMended = left;
    for (const mend of toMend.splice(0)) mend();
    await world.sleep(AFTERMATH_MS);
    await connection.checkNetwork();
    // Even the lost reply of a token's renewal can end a sign-in.
    const token = standIn.addToken([standIn.main, standIn.second].map((it) => [it, 'write']));
    await session.signInWithToken({ token, replaces: session.state.identities[0].id });
  }

  return {
    /** Puts everything right, and keeps it so while `work` goes on. */
    async calmly(work) {
      if (calms++ === 0) mending = mendAll();
      await mending;
      return work().finally(() => calms--);
    },
  };
}
