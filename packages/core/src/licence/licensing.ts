import pLimit from 'p-limit';
import { proxy } from 'valtio/vanilla';
import { z } from 'zod';
import type { Secrets } from '../session/credential-store';
import { licenceCode, LicenceError, verifyLicence, type Licence } from './licence';
import { checkoutSchema, createLicenceServer, type LicenceServerOptions } from './licence-server';

const LICENCE_KEY = 'licence';
const ORDER_KEY = 'pending-order';

const orderSchema = checkoutSchema.extend({ serverUrl: z.string().nullable() });

type Options = LicenceServerOptions & {
  publicKey: string;
  storage: Secrets;
};

type LicenceState = {
  licence: Licence | null;
  /** A checkout that was opened and may yet be paid. */
  pendingOrder: z.infer<typeof orderSchema> | null;
  /** How the last order ended, if it ended without a licence. */
  failedOrder: 'declined' | 'expired' | null;
};

/**
 * Buying, restoring and keeping the licence. There are two ways to unlock: the server's answer
 * about an order that this device opened, or a code that the user typed. A link is neither.
 */
export function createLicensing({ publicKey, storage, ...serverOptions }: Options) {
  const { serverUrl } = serverOptions;
  const server = createLicenceServer(serverOptions);
  const state = proxy<LicenceState>({ licence: null, pendingOrder: null, failedOrder: null });

  // One step at a time, so that a double tap or a poll cannot replace an order that may be paid.
  const inTurn = pLimit(1);

  const save = (key: string, value: string) =>
    storage.set(key, value).catch(() => {
      throw new LicenceError('not-saved');
    });

  /** Damaged storage reads as empty, and is left as it is. */
  const readStored = <T>(key: string, parse: (stored: string) => T) =>
    storage
      .get(key)
      .then((stored) => (stored === null ? null : parse(stored)))
      .catch(() => null);

  const readOrder = () => readStored(ORDER_KEY, (stored) => orderSchema.parse(JSON.parse(stored)));

  async function load() {
    state.licence = await readStored(LICENCE_KEY, (token) => verifyLicence(token, publicKey));
    state.pendingOrder = state.licence ? null : await readOrder();
  }

  async function forgetOrder() {
    state.pendingOrder = null;
    // An order left behind is harmless: the next start asks about it again.
    await storage.delete(ORDER_KEY).catch(() => {});
  }

  async function unlock(token: string) {
    const licence = verifyLicence(token, publicKey);
    if (!licence) throw new LicenceError('untrusted');
    // The order is the only way back to the licence until that is saved.
    await save(LICENCE_KEY, token);
    state.licence = licence;
    await forgetOrder();
  }

  async function checkOrder() {
    if (!state.pendingOrder) return;
    const order = await server.orderState(state.pendingOrder.orderId);
    if (order.state === 'paid') return unlock(order.token);
    // A local server takes a new port at each start, which strands its old checkout pages.
    if (order.state === 'pending' && state.pendingOrder.serverUrl === serverUrl) return;
    state.failedOrder = order.state === 'declined' ? 'declined' : 'expired';
    await forgetOrder();
  }

  async function buy(returnUrl?: string) {
    // Another tab of the browser build may have bought, or begun to.
    await load();
    await checkOrder();
    if (state.licence) return null;
    if (!state.pendingOrder) {
      const order = { ...(await server.startCheckout(returnUrl)), serverUrl };
      await save(ORDER_KEY, JSON.stringify(order));
      state.pendingOrder = order;
      state.failedOrder = null;
    }
    return state.pendingOrder.checkoutUrl;
  }

  async function redeem(typed: string) {
    const code = licenceCode.safeParse(typed);
    if (!code.success) throw new LicenceError('malformed-code');
    await unlock(await server.tokenFor(code.data));
  }

  return {
    state,
    price: server.price,
    /** Reads what this device has stored, without the network. */
    load: () => inTurn(load),
    /** Asks the server about the pending order, if there is one. */
    checkOrder: () => inTurn(checkOrder),
    /** The checkout page to open, or `null` when an earlier order turns out to be paid. */
    buy: (returnUrl?: string) => inTurn(() => buy(returnUrl)),
    redeem: (typed: string) => inTurn(() => redeem(typed)),
  };
}
