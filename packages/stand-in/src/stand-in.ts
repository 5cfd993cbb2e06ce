import { ApiError, failure, malformed, throttled } from './api/envelope';
import { serveApi } from './api/serve-api';
import { systemClock, type Clock } from './clock';
import { createFaults, type Fault } from './faults';
import { createNetwork, NO_LATENCY, type Latency } from './network';
import { createGrants } from './oauth/grants';
import { createOAuthServer } from './oauth/oauth-server';
import { createRateLimit } from './rate-limit';
import { matches, type LoggedRequest, type Matcher } from './request-log';
import { route, type Route } from './route';
import type { Namespace } from './store/namespace';
import { addStandardTokens } from './store/standard-tokens';
import { createWorld } from './store/world';
import { DEFAULT_SWITCHES, type Switches } from './switches';
import { decode } from './wire/bytes';
import { parseForm } from './wire/form';
import { inProcessFetch } from './wire/in-process-fetch';
import { textReply, withHeaders, type Handler, type Reply, type Request } from './wire/messages';

export type StandInOptions = {
  clock?: Clock;
  switches?: Partial<Switches>;
  latency?: Partial<Latency>;
  /** Off for a server that lives long. */
  keepLog?: boolean;
};

/** Told of each change that a request makes: to the key of that name, or to the namespace itself. */
type Watcher = (request: LoggedRequest, namespace: Namespace, name?: string) => void;

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': '*, authorization',
  'access-control-expose-headers': '*',
};

/** Cloudflare's KV API and OAuth, in memory: two empty accounts and a token of each kind. */
export function createStandIn(options: StandInOptions = {}) {
  const { clock = systemClock, keepLog = true } = options;
  const switches = { ...DEFAULT_SWITCHES, ...options.switches };
  const latency = { ...NO_LATENCY, ...options.latency };
  const world = createWorld(clock, switches);
  const main = world.addAccount('Fernway Outdoor');
  const second = world.addAccount('Fernway Wholesale');
  const grants = createGrants(world);
  const serveOAuth = createOAuthServer(world, grants);
  const { admit, ...rateLimit } = createRateLimit(clock, switches);
  const { faultFor, ...faults } = createFaults();
  const carry = createNetwork(clock, latency);
  const log: LoggedRequest[] = [];
  const watchers: Watcher[] = [];

  async function serve(request: Request, to: Route, logged: LoggedRequest, fault?: Fault) {
    if (request.method === 'OPTIONS' && switches.cors) return textReply(200, 'text/plain', '');
    const query = () => parseForm(/\?(.*)/.exec(request.target)?.[1] ?? '');
    if (to.call.startsWith('oauth-')) return orFailure(() => serveOAuth(to.call, request, query()));

    // A call with no credential is no user's, so it uses up nobody's limit.
    const { admitted, headers } = request.headers.authorization
      ? admit(to)
      : { admitted: true, headers: {} };
    const noteKeys = (names: string[]) => void (logged.keys = names);
    const noteChange = (namespace: Namespace, name?: string) =>
      watchers.forEach((watcher) => watcher(logged, namespace, name));
    const reply = await orFailure(() => {
      if (!admitted) throw throttled();
      const call = { ...world, request, query: query(), fault, noteKeys, noteChange };
      return serveApi(call, to, logged.isProbe);
    });
    return withHeaders(reply, headers);
  }

  const finish = (reply: Reply) =>
    withHeaders(reply, {
      date: new Date(clock.now()).toUTCString(),
      ...(switches.contentLength && { 'content-length': String(reply.body.length) }),
      ...(switches.cors && CORS_HEADERS),
    });

  const handle: Handler = async (request) => {
    const { body, ...head } = request;
    const to = route(request.method, request.target.replace(/\?.*/, ''));
    const logged: LoggedRequest = {
      ...head,
      at: clock.now(),
      call: to.call,
      namespaceId: to.namespaceId,
      bodySize: body.length,
      isProbe: to.call === 'bulk-put' && body.length === 2 && decode(body) === '[]',
      keys: [],
      status: null,
    };
    if (keepLog) log.push(logged);
    const fault = faultFor(logged);
    return carry(logged, fault, () => serve(request, to, logged, fault), finish);
  };

  return {
    handle,
    fetch: inProcessFetch(handle),
    /** For the in-process `fetch`. No such hosts exist. */
    apiBaseUrl: 'https://api.stand-in.invalid/client/v4',
    oauthBaseUrl: 'https://dash.stand-in.invalid',

    clock,
    switches,
    latency,
    rateLimit,
    oauth: grants.controls,
    ...faults,

    main,
    second,
    tokens: addStandardTokens(world, main, second),
    credentials: world.credentials,
    device: world.device,
    addAccount: world.addAccount,
    addToken: world.addToken,

    requests: (matcher: Matcher = () => true) => log.filter((request) => matches(request, matcher)),
    clearLog: () => void log.splice(0),
    watch: (watcher: Watcher) => void watchers.push(watcher),
  };
}

export type StandIn = ReturnType<typeof createStandIn>;

async function orFailure(answer: () => Reply | Promise<Reply>) {
  try {
    return await answer();
  } catch (error) {
    if (error instanceof URIError) return failure(malformed('invalid percent-encoding'));
    if (error instanceof ApiError) return failure(error);
    throw error;
  }
}
