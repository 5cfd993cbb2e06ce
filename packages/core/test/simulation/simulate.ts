import { KvError, startRun } from '../../src';
import { signedInApp } from '../support/app';
import { confirm, memoryFile } from '../support/runs';
import { randomKeys, toSeeds } from './data';
import { createJudge, insist } from './invariants';
import { BULK_JOB_NAMES, JOB_NAMES, prepareJob } from './jobs';
import { LONGEST_DELAY_MS, randomSwitches, startMischief } from './mischief';
import { createRandom } from './random';
import { createSecondWriter } from './second-writer';

const ROUNDS_UNDER_FAULTS = 3;
const SIMULATED_START = Date.UTC(2027, 0, 15, 12) / 1000;

async function createWorld(random, size, trace) {
  const lasting = ['lasting', 'value'];
  const app = await signedInApp({
    keys: [
      lasting,
      ...toSeeds(randomKeys(random, size, SIMULATED_START, random.pick([0.5, 0.01]))),
    ],
    otherKeys: toSeeds(randomKeys(random, random.between(0, size), SIMULATED_START)),
    oauth: random.chance(),
    switches: randomSwitches(random),
    latency: { perRequestMs: random.pick([1, 80, 400]) },
    deviceAheadMs: random.pick([0, 0, -7_200_000, -90_000, 90_000, 7_200_000]),
  });
  const spareStore = app.standIn.main.addNamespace('SPARE', { keys: [lasting] });
  await app.settle(app.session.refresh());

  const note = (event, details?) =>
    trace?.(
      `${(app.clock.now() / 1000 - SIMULATED_START).toFixed(2).padStart(9)}  ${event} ${JSON.stringify(details) ?? ''}`,
    );
  app.standIn.intercept(
    (request) => void app.clock.setTimer(0, () => note(request.call, request.keys.slice(0, 5))),
  );
  return { ...app, random, note, slackSeconds: 0, spare: app.namespaceOf(spareStore) };
}

/** Leaves writes of the app's own that Cloudflare does not show yet, or starts to show any moment. */
async function doEarlierJob(world) {
  const { random, clock, standIn } = world;
  const job = await prepareJob(
    random.pick(['edit', 'renameKey', 'import', 'copy', 'expiration']),
    world,
  );
  await confirm(world, job.plan());
  // Until Cloudflare shows it, the app can only estimate an expiration that it set by TTL.
  world.slackSeconds = 3;
  await clock.advance(
    random.pick([0, Math.max(0, standIn.switches.readLagMs - random.between(0, 1500))]),
  );
}

/** Plans under faults. A planner may fail, but only with an error meant for the user. */
async function review(world, job, rate) {
  const mischief = startMischief(world, rate);
  const plan = await world.settle(job.plan()).catch((error) => {
    insist(error instanceof KvError, 'A planner fails with a KvError', { error: error.stack });
  });
  if (plan) return { plan, mischief };
  await mischief.end();
  return { plan: await world.settle(job.plan()), mischief: startMischief(world, rate) };
}

/** Runs one seed, and throws where a promise is broken. `trace` is told of all that happens. */
export async function simulate(seed: number, trace?: (line: string) => void) {
  const random = createRandom(seed);
  // Past 500 keys there is a fast reader, and past 1,000 a second chunk and a spent budget.
  const isLarge = random.chance(0.08);
  const jobName = random.pick(isLarge ? BULK_JOB_NAMES : [...JOB_NAMES, ...BULK_JOB_NAMES]);
  const world = await createWorld(
    random,
    isLarge ? random.between(600, 1300) : random.between(0, 30),
    trace,
  );
  const { standIn, clock, settle, store, note } = world;
  if (!isLarge && jobName !== 'undo' && random.chance(0.3)) await doEarlierJob(world);
  const job = await prepareJob(jobName, world);
  const writer = createSecondWriter(world);
  note(jobName, standIn.switches);

  standIn.clearLog();
  const { plan, mischief } = await review(
    world,
    job,
    random.pick(isLarge ? [0.01, 0.1] : [0.1, 0.3, 0.6]),
  );
  const victims = [
    ...[...job.effects].flatMap(([name, { from = name }]) => [
      [job.target, name],
      [store, from],
    ]),
    [store, 'a:bystander'],
  ];
  const meddle = () => writer.strike(...random.pick(victims));
  const hasSecondWriter = random.chance(0.4);
  if (hasSecondWriter && random.chance()) meddle();
  await clock.advance(random.pick([0, 20_000, 130_000]));
  insist(standIn.requests('write').length === 0, 'Nothing is written before Confirm');

  const file = memoryFile();
  const reader = random.chance(0.8) ? plan.readers.at(-1) : 'exact';
  const run = startRun(world.api, plan, {
    reader,
    typed: plan.typedConfirmation,
    file: job.exports ? file.writer : undefined,
  });
  const judge = createJudge(world, job, writer, run, { file, reader });
  const stopRate = random.pick([0, 0.02, 0.2]);
  standIn.intercept(() => {
    if (hasSecondWriter && random.chance(0.05)) meddle();
    if (random.chance(stopRate)) clock.setTimer(random.between(0, 100), run.stop);
  });

  async function comeToRest() {
    await settle(run.settled());
    note(run.progress.state, { ...run.progress.counts, error: run.progress.error?.kind });
    const sent = standIn.requests('write').length;
    judge.check();
    await clock.advance(random.pick([0, LONGEST_DELAY_MS, 130_000]));
    insist(standIn.requests('write').length === sent, 'A run at rest sends nothing');
  }

  await comeToRest();
  for (let round = 1; round < ROUNDS_UNDER_FAULTS && run.progress.state !== 'done'; round++) {
    random.pick([run.resume, run.retryFailed])();
    await comeToRest();
  }
  await mischief.end();
  run.retryFailed();
  await comeToRest();
  judge.checkFinished();
}

/** The seeds from `first` on that break a promise, each with the promise that it broke. */
export async function* failures(first: number, count: number) {
  for (let seed = first; seed < first + count; seed++) {
    const problem = await simulate(seed).then(
      () => null,
      (error) => String(error.message),
    );
    if (problem !== null) yield { seed, problem };
  }
}
