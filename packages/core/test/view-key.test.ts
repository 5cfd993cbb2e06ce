import { expect, test } from 'vitest';
import { viewKey, withOptions } from '../src';
import { signedInApp } from './support/app';

const MB = 1024 * 1024;
const view = ({ api, namespace, settle }, name, options?) =>
  settle(viewKey(api, namespace, name, options));

test.each([
  '{"success":false,"errors":[{"code":10009,"message":"not found"}],"result":null}',
  '{"a":"12","b":12,"b":1e400}',
  '',
])('%j is shown as stored', async (value) => {
  const app = await signedInApp({
    keys: [['k', value, { metadata: '[9007199254740993]', expiration: 2e9 }]],
  });
  expect((await view(app, 'k')).record).toEqual({
    name: 'k',
    value,
    base64: false,
    metadata: '[9007199254740993]',
    expiration: 2e9,
  });
});

test.each(['envelope', 'bare'])('a 404 (%s) is a missing key, and no error', async (missingKey) => {
  expect(await view(await signedInApp({ switches: { missingKey } }), 'k')).toEqual({
    kind: 'missing',
  });
});

test.each([
  [true, 24 * MB],
  [false, null],
])(
  'a 24 MiB value is left past 5 MB, and loads when asked (Content-Length: %s)',
  async (contentLength, size) => {
    const app = await signedInApp({
      keys: [['k', 'x'.repeat(24 * MB)]],
      switches: { contentLength },
    });
    let received = 0;
    const onProgress = (bytes) => (received = bytes);
    expect(await view(app, 'k', { maxBytes: 5 * MB, onProgress })).toMatchObject({
      kind: 'large',
      size,
    });
    expect(received).toBeLessThanOrEqual(5 * MB);
    expect((await view(app, 'k')).bytes.length).toBe(24 * MB);
  },
);

test('a slow download does not time out, and can be cancelled', async () => {
  const app = await signedInApp({
    keys: [['k', 'x'.repeat(MB)]],
    latency: { bytesPerSecond: 20_000 },
  });
  expect((await view(app, 'k')).bytes.length).toBe(MB);

  const controller = new AbortController();
  app.clock.setTimer(20_000, () => controller.abort());
  const api = withOptions(app.api, { signal: controller.signal });
  await expect(view({ ...app, api }, 'k')).rejects.toMatchObject({ kind: 'cancelled' });
  expect(app.connection.status.online).toBe(true);
});

test('a body that is cut short is never a shorter value', async () => {
  const app = await signedInApp({ keys: [['k', 'whole']] });
  app.standIn.inject({ kind: 'cut' }, { on: 'get-value', times: Infinity });
  await expect(view(app, 'k')).rejects.toMatchObject({ kind: 'no-reply' });
});

test('a failed read of the metadata is never "no metadata"', async () => {
  const app = await signedInApp({ keys: [['k', 'v', { metadata: '1' }]] });
  app.standIn.inject({ kind: 'html', status: 404 }, { on: 'get-metadata' });
  expect((await view(app, 'k')).record.metadata).toBe('1');
});
