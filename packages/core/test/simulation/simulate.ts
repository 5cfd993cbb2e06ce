import { createJudge } from './judge/judge';
import { MISCHIEF_NAMES, startMischief } from './mischief';
import { createRandom } from './random';
import { openScreens } from './screens';
import { startSecondWriter } from './second-writer';
import { act, actTwiceAtOnce } from './user';
import { BULK_KINDS, KEY_KINDS, NAMESPACE_KINDS } from './wishes';
import { createWorld } from './world';

/** Pauses that end within a write's minute, around its end, and well after it. */
const PAUSES_MS = [0, 0, 0, 500, 2500, 12_000, 30_000, 59_000, 75_000, 140_000];
const ALL_SETTLED_MS = 150_000;
const LONGEST_STORY_MS = 12 * 3_600_000;

/** What a seed chooses. A test may fix any of it. */
function randomSetting(random) {
  // Past 100 keys lost writes and lag are handled in bulk, past 500 the fast reader is the rule,
  // and past 1,000 there is a second page, a second chunk and a spent budget.
  const size = random.chance(0.01)
    ? random.between(600, 1300)
    : random.between(0, random.pick(random.chance(0.06) ? [250] : [6, 20, 40]));
  const isLarge = size > 100;
  const kinds = isLarge ? BULK_KINDS : random.chance(0.06) ? NAMESPACE_KINDS : KEY_KINDS;
  const share = random.pick([0, 0.15, 0.3]);
  return {
    size,
    kinds,
    acts: isLarge ? 1 : random.between(1, 3),
    /** How often two changes are made at once. */
    rivalry: kinds === NAMESPACE_KINDS ? 0 : 0.25,
    mischiefs: MISCHIEF_NAMES.filter(() => random.chance(share)),
    faultRate: random.pick(isLarge ? [0.01, 0.1] : [0.03, 0.1, 0.4]),
    /** How often a request is followed by a write of someone else's. */
    eagerness: random.pick(isLarge ? [0, 0.01, 0.05] : [0, 0.02, 0.1]),
    switches: {},
  };
}

async function tellStory(world, setting) {
  const { random, judge } = world;
  const screens = await openScreens(world);
  const secondWriter = startSecondWriter(world, setting.eagerness);
  world.mischief = startMischief(world, setting.mischiefs, setting.faultRate);
  world.pause = async () => {
    const ms = random.pick(PAUSES_MS);
    secondWriter.usePause(ms);
    await world.sleep(ms);
    screens.glance();
  };

  for (let acts = 0; acts < setting.acts; acts++) {
    await world.pause();
    const kinds = [random.pick(setting.kinds), random.pick(setting.kinds)];
    await (random.chance(setting.rivalry) ? actTwiceAtOnce(world, kinds) : act(world, kinds[0]));
  }

  secondWriter.stop();
  await world.mischief.calmly(async () => {
    const runs = world.changes.filter(({ run }) => run);
    await Promise.all(runs.map(({ run }) => run.certain()));
    await world.sleep(ALL_SETTLED_MS);
    runs.forEach(judge.settled);
    await screens.reloadAll({ hadFaults: setting.mischiefs.length > 0 });
    judge.requests();
  });
}

/**
 * Runs one seed, and throws where a promise is broken. `setting` overrides what the seed chooses,
 * `plant` wraps what core is given, and `trace` is told of all that happens.
 */
export async function simulate(seed: number, { setting = {}, plant = {}, trace = undefined } = {}) {
  const random = createRandom(seed);
  const chosen = { ...randomSetting(random), ...setting };
  const world: any = await createWorld(random, { ...chosen, plant, trace });
  world.judge = createJudge(world);
  const story = Promise.race([world.judge.objection, tellStory(world, chosen)]);
  await world.clock.run(story, LONGEST_STORY_MS);
}

/** The seeds from `first` on that break a promise, each with the promise that it broke. */
export async function* failures(first: number, count: number, options = {}) {
  for (let seed = first; seed < first + count; seed++) {
    const problem = await simulate(seed, options).then(
      () => null,
      (error) => String(error.isObjection ? error.message : error.stack),
    );
    if (problem !== null) yield { seed, problem };
  }
}
