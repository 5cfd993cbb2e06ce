import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planCopy, planExport, planImport } from '../src';
import { signedInApp } from './support/app';
import { anyKeys } from './support/arbitraries';
import { confirm, EVERYTHING, fileOf, memoryFile, numberedKeys } from './support/runs';

const JOURNEYS = {
  copy: (app, reader) =>
    confirm(
      app,
      planCopy(app.api, { namespace: app.namespace, scope: EVERYTHING, target: app.other }),
      { reader },
    ),
  async 'export and import'(app, reader) {
    const file = memoryFile();
    const run = await confirm(
      app,
      planExport(app.api, { namespace: app.namespace, scope: EVERYTHING }),
      { reader, file: file.writer },
    );
    await confirm(app, planImport(app.api, { namespace: app.other, file: fileOf(file.text()) }));
    return run;
  },
};

/** Comparing as text is much quicker than comparing hundreds of arrays. */
const lines = (store) =>
  [...store.snapshot()].map(([name, { bytes, ...rest }]) =>
    JSON.stringify({ name, ...rest, hex: Buffer.from(bytes).toString('hex') }),
  );

describe.each(Object.keys(JOURNEYS))('%s', (journey) => {
  test('with the exact reader, any keys arrive identical', async () => {
    await fc.assert(
      fc.asyncProperty(anyKeys, async (keys) => {
        const app = await signedInApp({ keys });
        await JOURNEYS[journey](app, 'exact');
        expect(lines(app.otherStore)).toEqual(lines(app.store));
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test.each([
    [{ bulkGetText: 'drops-bom' }, true],
    [{ bulkGetText: 'drops-bom', bulkGetExpiration: true }, true],
    [{ bulkGetText: 'keeps-bom' }, false],
    [{ bulkGetText: 'keeps-bom', bulkGetExpiration: true }, false],
    [{ bulkGetText: 'latin-1' }, false],
    [{ bulkGet: 'refused' }, false],
    [{ bulkGet: 'absent' }, false],
  ])(
    'with the fast reader and %j, at most a leading byte-order mark is lost',
    async (switches, losesMarks) => {
      await fc.assert(
        fc.asyncProperty(anyKeys, async (keys) => {
          // The fast reader is offered only above 500 keys.
          const app = await signedInApp({ keys: [...keys, ...numberedKeys(501)], switches });
          const run = await JOURNEYS[journey](app, 'fast');
          const arrived = lines(app.otherStore);
          const expected = lines(app.store).map((line, i) =>
            losesMarks && run.state.progress.mayHaveLostMarks && line !== arrived[i]
              ? line.replace('"hex":"efbbbf', '"hex":"')
              : line,
          );
          expect(arrived).toEqual(expected);
          expect(app.access()).toEqual(['write', 'write']);
        }),
        { seed: 1, numRuns: 8 },
      );
    },
  );
});
