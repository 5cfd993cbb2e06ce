import { z } from 'zod';
import { encodeUtf8 } from '../model/bytes';
import type { Clock } from '../time/clock';
import { LicenceError } from './licence';

const TIMEOUT_MS = 15_000;

export type LicenceServerOptions = {
  /** `null` where the app has no server. A stored licence needs none. */
  serverUrl: string | null;
  clock: Clock;
  fetch(
    url: string,
    request: {
      method: string;
      headers: Record<string, string>;
      body?: Uint8Array;
      signal: AbortSignal;
    },
  ): Promise<{ status: number; text(): Promise<string> }>;
};

export const checkoutSchema = z.object({
  orderId: z.string().regex(/^\w+$/),
  // The app opens this address, so it must be a web page and nothing else.
  checkoutUrl: z.string().regex(/^https?:\/\//),
});

const priceSchema = z.object({ price: z.string() });
const tokenSchema = z.object({ token: z.string() });
const orderStateSchema = z.discriminatedUnion('state', [
  tokenSchema.extend({ state: z.literal('paid') }),
  z.object({ state: z.enum(['pending', 'declined']) }),
]);
const refusalSchema = z.object({ error: z.string() });

/** The licence server's calls. None of them carries anything of the user's Cloudflare account. */
export function createLicenceServer({ serverUrl, clock, fetch }: LicenceServerOptions) {
  async function send(path: string, body?: object) {
    if (serverUrl === null) throw new LicenceError('unavailable');
    const timeout = new AbortController();
    const cancelTimer = clock.setTimer(TIMEOUT_MS, () => timeout.abort());
    try {
      const reply = await fetch(serverUrl + path, {
        method: body ? 'POST' : 'GET',
        headers: body ? { 'Content-Type': 'application/json' } : {},
        body: body && encodeUtf8(JSON.stringify(body)),
        signal: timeout.signal,
      });
      return { status: reply.status, json: JSON.parse(await reply.text()) as unknown };
    } catch {
      throw new LicenceError('unavailable');
    } finally {
      cancelTimer();
    }
  }

  type Reply = Awaited<ReturnType<typeof send>>;

  function read<T>(schema: z.ZodType<T>, { status, json }: Reply): T {
    const parsed = schema.safeParse(json);
    if (parsed.success) return parsed.data;
    throw new LicenceError(status === 429 ? 'too-many-tries' : 'unavailable');
  }

  // A 404 from a proxy or a captive portal says nothing about the order or the code.
  const isUnknown = ({ status, json }: Reply) =>
    status === 404 && refusalSchema.safeParse(json).success;

  return {
    price: async () => read(priceSchema, await send('/price')).price,

    startCheckout: async (returnUrl?: string) =>
      read(checkoutSchema, await send('/licenses/checkout', { returnUrl })),

    async orderState(orderId: string) {
      const reply = await send(`/orders/${orderId}`);
      return isUnknown(reply) ? ({ state: 'expired' } as const) : read(orderStateSchema, reply);
    },

    async tokenFor(code: string) {
      const reply = await send(`/licenses/${code}`);
      if (isUnknown(reply)) throw new LicenceError('unknown-code');
      return read(tokenSchema, reply).token;
    },
  };
}
