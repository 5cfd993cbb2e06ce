import { createHistory, createVault } from '../../src';
import { review } from './runs';
import { createDevice } from './vault-device';

/** Gives an app a history on `device`, as one start of the app has it. */
export async function withHistory(app, device = createDevice(), whenGone = async (_) => {}) {
  const vault = createVault(device);
  await vault.turnOn();
  const history = createHistory({ vault, clock: app.clock, writer: crypto.randomUUID(), whenGone });
  await history.load();
  const flush = () => app.clock.advance(0);
  await flush();
  let runs = history.state.changes.length;

  const kept = {
    ...app,
    device,
    vault,
    history,
    flush,

    /** Reviews and confirms. The runs' IDs are `run-1`, `run-2` and so on. */
    async begin(planning, choices = {}) {
      const reviewed = planning.confirm ? planning : await review(kept, planning, choices);
      const { plan, options } = reviewed.confirm?.() ?? { plan: reviewed };
      return history.startRun(
        app.api,
        plan,
        { typed: plan.typedConfirmation, reader: plan.bulk ? 'fast' : 'exact', ...options },
        { id: `run-${++runs}`, summarize: () => plan.kind },
      );
    },

    async carryOut(planning, choices = {}) {
      const run = await kept.begin(planning, choices);
      await app.settle(run.rested());
      await flush();
      return run;
    },

    /** The next start, which finds on the device what is there at this moment. */
    async restart(left = device.copy()) {
      return withHistory({ ...app, ...(await app.restart()) }, left);
    },

    /** Kills the app as its `nth` write reaches Cloudflare, which applies it. */
    async killAtWrite(nth, planning, choices = {}) {
      let writes = 0;
      const { promise: killed, resolve } = withResolvers();
      const stop = app.standIn.intercept(({ call }) => {
        if (!/^bulk-(put|delete)/.test(call) || ++writes < nth) return;
        if (writes > nth) return { kind: 'drop' };
        resolve(device.copy());
        return { kind: 'stall', applied: true };
      });
      const run = await kept.begin(planning, choices);
      const left = await app.settle(killed);
      run.close();
      await app.settle(run.rested());
      stop();
      return kept.restart(left);
    },
  };
  return kept;
}

function withResolvers() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}
