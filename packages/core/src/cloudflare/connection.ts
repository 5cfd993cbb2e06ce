import { proxy } from 'valtio/vanilla';
import { encodeUtf8 } from '../model/bytes';
import { isKind, isPassingFault, KvError, toKvError } from '../model/kv-error';
import { sleep, steadyClock, throwIfCancelled, type Clock } from '../time/clock';
import { sharedWhileRunning } from '../time/promises';
import { createYielder } from '../time/slicing';
import type { ApiRequest } from './api';
import { openExtraReply } from './extras';
import { createHttp, type Fetch, type HttpReply, type HttpRequest } from './http';
import { createPacer, DEFAULT_BUDGET, type RateWindow } from './pacer';
import { GRAPHQL_PATH, USER_VERIFY_PATH } from './paths';
import { openReply, type Reply } from './reply';
import { createRetryPolicy } from './retries';

export type ConnectionOptions = {
  fetch: Fetch;
  clock: Clock;
  apiBaseUrl: string;
  /** `baseUrl` is the origin that serves `/oauth2/token`. */
  oauth?: { baseUrl: string; clientId: string } | null;
  budget?: readonly RateWindow[];
};

export type ConnectionStatus = {
  online: boolean;
  /** Set by the app. Bulk runs pause while it is false. */
  foreground: boolean;
  /** Requests are queued behind a 429 or the rate budget until then, by the connection's clock. */
  waitingUntil: number | null;
};

export type Connection = ReturnType<typeof createConnection>;

/** The `Date` header counts whole seconds, so a smaller gap is no sign of a wrong clock. */
const DATE_PRECISION_MS = 2000;
/** Without it a phone's HTTP stack may keep production values on disk. */
const NO_STORE = { 'Cache-Control': 'no-store' };

const encodeBody = ({ body }: ApiRequest) =>
  typeof body === 'string' ? { type: 'application/json', bytes: encodeUtf8(body) } : body;

/** The app's one way to Cloudflare: pacing, timeouts, retries, and what they say of the network. */
export function createConnection(options: ConnectionOptions) {
  const { budget = DEFAULT_BUDGET, oauth = null } = options;
  const clock = steadyClock(options.clock);
  const apiBaseUrl = options.apiBaseUrl.replace(/\/$/, '');
  const status = proxy<ConnectionStatus>({
    online: true,
    foreground: true,
    waitingUntil: null,
  });
  const pacer = createPacer(clock, budget, (until) => (status.waitingUntil = until));
  const http = createHttp(options.fetch, clock, () => reachability.report(false));
  // Any answer will do, so the probe carries no token and costs the user's budget nothing.
  const reachability = createReachability(clock, status, () =>
    http({ url: apiBaseUrl + USER_VERIFY_PATH, method: 'GET', headers: NO_STORE }),
  );
  let serverAheadMs = 0;
  const serverNow = () => clock.now() + serverAheadMs;

  async function exchange(request: HttpRequest): Promise<HttpReply> {
    try {
      const reply = await http({ ...request, headers: { ...request.headers, ...NO_STORE } });
      reachability.report(true);
      return reply;
    } catch (error) {
      if (isKind(error, 'no-reply') && !(await reachability.check())) throw new KvError('offline');
      throw error;
    }
  }

  /** The server stamped its reply between `sentAt` and now: correct only what that rules out. */
  function learnServerTime({ headers }: HttpReply, sentAt: number): void {
    const stamped = Date.parse(headers.get('date') ?? '');
    if (stamped > serverNow() || stamped < sentAt + serverAheadMs - DATE_PRECISION_MS) {
      serverAheadMs = stamped - clock.now();
    }
  }

  async function sendOnce(
    request: ApiRequest,
    body: ReturnType<typeof encodeBody>,
    token: () => Promise<string>,
  ): Promise<Reply> {
    const { method, path, signal, write, extra, maxBytes, onProgress } = request;
    const release = await pacer.acquire(request.background ? 'background' : 'tap', signal);
    let reply: HttpReply | undefined;
    let sentAt: number | undefined;
    try {
      // Asked for only now: a token can expire while its request waits.
      const headers: Record<string, string> = { Authorization: `Bearer ${await token()}` };
      if (body) headers['Content-Type'] = body.type;
      throwIfCancelled(signal);
      write?.onLeave();
      sentAt = clock.now();
      reply = await exchange({
        url: apiBaseUrl + path,
        method,
        headers,
        body: body?.bytes,
        signal: write ? write.abandon : signal,
        maxBytes,
        onProgress,
        maybeSlow: !!extra,
      });
      learnServerTime(reply, sentAt);
      return extra ? openExtraReply(reply, path) : openReply(reply, request.raw ?? false);
    } catch (error) {
      const lost = isPassingFault(error) || isKind(error, 'offline', 'cancelled');
      if (sentAt !== undefined && !toKvError(error).report) write?.onFailure(lost);
      throw error;
    } finally {
      // GraphQL has a rate limit of its own, which says nothing of KV's calls.
      release(path === GRAPHQL_PATH ? undefined : reply?.headers);
    }
  }

  async function send(request: ApiRequest, token: () => Promise<string>): Promise<Reply> {
    const retryDelay = createRetryPolicy(request);
    // Encoding a large body and handing it to the platform each take a while.
    const yieldToScreen = createYielder(clock);
    const body = encodeBody(request);
    if (body) await yieldToScreen();
    for (;;) {
      const leave = await request.limit?.enter(request.write !== undefined);
      try {
        const reply = await sendOnce(request, body, token);
        leave?.(null);
        return reply;
      } catch (thrown) {
        const error = toKvError(thrown);
        const delay = retryDelay(error);
        if (error.kind === 'throttled' && !request.extra)
          pacer.holdAll(delay ?? error.retryAfterMs ?? 0);
        leave?.(error);
        if (delay === null) throw error;
        if (error.kind !== 'throttled') await sleep(clock, delay, request.signal);
      }
    }
  }

  return {
    clock,
    oauth,
    status,
    /** Milliseconds by Cloudflare's clock, which is the one that expirations answer to. */
    serverNow,
    send,
    waitForRoom: pacer.waitForRoom,
    exchange,
    /** For when the device says that its network changed. */
    checkNetwork: reachability.check,
    close: reachability.close,
  };
}

const FIRST_RECHECK_MS = 1000;
const LONGEST_RECHECK_MS = 8000;

/** Tells one lost reply from a lost network, and keeps looking until the network is back. */
function createReachability(
  clock: Clock,
  status: { online: boolean },
  probe: () => Promise<unknown>,
) {
  let recheckMs = FIRST_RECHECK_MS;
  let cancelRecheck = () => {};
  let closed = false;

  function report(online: boolean): void {
    status.online = online;
    cancelRecheck();
    if (!online && !closed) cancelRecheck = clock.setTimer(recheckMs, () => void check());
    recheckMs = online ? FIRST_RECHECK_MS : Math.min(recheckMs * 2, LONGEST_RECHECK_MS);
  }

  const check = sharedWhileRunning(async (): Promise<boolean> => {
    const online = await probe().then(
      () => true,
      () => false,
    );
    report(online);
    return online;
  });

  return {
    report,
    check,
    close(): void {
      closed = true;
      cancelRecheck();
    },
  };
}
