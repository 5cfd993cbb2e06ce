const MAX_FAULTS = 60;
/** Writes are few, and are where the promises can break. */
const WRITE_FAULT_RATE = 0.6;
export const LONGEST_DELAY_MS = 20_000;

export function randomSwitches(random) {
  const lag = () => random.pick([0, 0, 3000, 60_000]);
  return {
    refusalStatus: random.pick([401, 403]),
    bulkGet: random.pick(['served', 'served', 'served', 'served', 'refused', 'absent']),
    bulkGetText: random.pick(['drops-bom', 'drops-bom', 'keeps-bom', 'latin-1']),
    bulkGetExpiration: random.chance(),
    contentLength: random.chance(),
    missingKey: random.pick(['envelope', 'bare']),
    unsuccessfulKeysIn: random.pick(['success', 'error']),
    emptyResult: random.pick(['null', 'object']),
    bulkCounts: random.chance(),
    quotaCrossing: random.pick(['refused', 'partial']),
    burstLimit: true,
    listLagMs: lag(),
    readLagMs: lag(),
    newNamespaceLagMs: random.pick([0, 2000]),
    accessTokenSeconds: random.pick([90, 3600]),
    rotateRefreshTokens: random.chance(),
  };
}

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

  stubbornKeys({ random, standIn }) {
    const digit = String(random.between(0, 3));
    standIn.inject(
      { kind: 'unsuccessful', keys: (name) => name.includes(digit) },
      { times: Infinity },
    );
  },
  outage({ random, standIn, clock }) {
    const mend = standIn.inject({ kind: 'drop', applied: random.chance(0.2) }, { times: Infinity });
    clock.setTimer(random.between(1000, 200_000), mend);
  },
  background({ random, connection, clock }) {
    connection.status.foreground = false;
    clock.setTimer(random.between(1000, 200_000), () => (connection.status.foreground = true));
  },
  quota({ random, standIn }) {
    const account = random.pick([standIn.main, standIn.second]);
    account.plan = 'free';
    account.quotaLeft()[random.pick(['reads', 'writes', 'deletes', 'lists'])] = random.between(
      0,
      8,
    );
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

/** Lets a few kinds of mischief loose on the requests. `end` puts everything right again. */
export function startMischief(world, rate) {
  const { random, standIn, session, settle } = world;
  const chosen = Object.entries(MISCHIEFS).filter(() => random.chance(0.3));
  let left = chosen.length > 0 ? MAX_FAULTS : 0;

  standIn.intercept((request) => {
    const isWrite = request.method !== 'GET' && request.call !== 'bulk-get';
    if (left === 0 || !random.chance(isWrite ? WRITE_FAULT_RATE : rate)) return undefined;
    left--;
    const [name, strike] = random.pick(chosen);
    const fault = strike(world, request) || undefined;
    world.note(`${name} strikes ${request.call}`, fault);
    return fault;
  });

  return {
    async end() {
      left = 0;
      standIn.clearFaults();
      await world.clock.advance(310_000);
      standIn.main.plan = standIn.second.plan = 'paid';
      for (const { id } of session.state.identities) await settle(session.signOut(id));
      await world.signIn(
        standIn.addToken([standIn.main, standIn.second].map((it) => [it, 'write'])),
      );
    },
  };
}
