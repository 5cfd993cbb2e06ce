import { wait, type Clock } from './clock';
import { faultReply, type Fault } from './faults';
import type { LoggedRequest } from './request-log';
import type { Reply, StreamedReply } from './wire/messages';

/** A model, not a measurement of Cloudflare. */
export type Latency = {
  perRequestMs: number;
  /** For each key in a bulk put, delete or get. */
  perKeyMs: number;
  /** For each body, both ways. */
  bytesPerSecond: number;
};

export const NO_LATENCY: Latency = { perRequestMs: 0, perKeyMs: 0, bytesPerSecond: Infinity };

const PIECE_BYTES = 256 * 1024;

const connectionLost = () => new TypeError('Network request failed');

/** Carries one exchange, slowly or badly as the latency and the fault say. */
export function createNetwork(clock: Clock, latency: Latency) {
  const transferMs = (bytes: number) => (bytes / latency.bytesPerSecond) * 1000;

  function stream({ status, headers, body }: Reply, cut: boolean): StreamedReply {
    const end = cut ? body.length >> 1 : body.length;
    let sent = 0;
    async function read() {
      if (sent === end && cut) throw connectionLost();
      if (sent === end) return null;
      const size = Math.min(PIECE_BYTES, latency.bytesPerSecond, end - sent);
      await wait(clock, transferMs(size));
      // A copy, so that no client can change what is stored.
      return body.slice(sent, (sent += size));
    }
    return { status, headers, read };
  }

  return async (
    request: LoggedRequest,
    fault: Fault | undefined,
    serve: () => Promise<Reply>,
    finish: (reply: Reply) => Reply,
  ) => {
    await wait(clock, transferMs(request.bodySize) + (fault?.kind === 'delay' ? fault.ms : 0));
    const arrivedAt = clock.now();

    let reply = fault && faultReply(fault);
    const lost = fault?.kind === 'drop' || fault?.kind === 'stall';
    if (!reply && !lost) reply = await serve();
    else if (fault && 'applied' in fault && fault.applied) await serve();

    const keys = request.call.startsWith('bulk-') ? request.keys.length : 0;
    await wait(clock, arrivedAt + latency.perRequestMs + keys * latency.perKeyMs - clock.now());
    if (fault?.kind === 'hold') await fault.until();
    if (fault?.kind === 'stall') await new Promise(() => {});
    if (!reply) throw connectionLost();
    request.status = reply.status;
    return stream(finish(reply), fault?.kind === 'cut');
  };
}
