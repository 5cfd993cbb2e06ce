import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  buildLicenceServer,
  readBrowserConfig,
  startLicenceServer,
  startLocalServer,
  type LicenceServer,
  type LocalServer,
} from '@cloud-kv/local-server';
import type { AppConfig } from '@cloud-kv/settings';
import { createStandIn, type StandIn } from '@cloud-kv/stand-in';
import { serve } from '@cloud-kv/stand-in/node';
import { test as base, expect } from '@playwright/test';
import { SERVER_DIR, WEB_DIR } from '../../scripts/paths';
import { TEST_PUBLIC_KEY } from './unlock-pro';

type TestFixtures = {
  /** This test's own Cloudflare: seed it, break it, and check what it holds. */
  standIn: StandIn;
  /** The stand-in on loopback. Close it to make Cloudflare unreachable. */
  standInServer: Awaited<ReturnType<typeof serve>>;
  /** The page's settings. A change shows at the next page load. */
  appConfig: AppConfig;
  localServer: LocalServer;
  /** The real Go server with an empty table. The app has none unless a test names this. */
  licenceServer: LicenceServer;
};

type WorkerFixtures = { scratchDir: string; licenceProgram: string };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  standIn: ({}, use) => use(createStandIn()),

  standInServer: async ({ standIn }, use) => {
    const server = await serve(standIn);
    await use(server);
    await server.close();
  },

  appConfig: ({ standIn, standInServer }, use) =>
    use({
      ...readBrowserConfig({
        CLOUDFLARE_API_BASE_URL: standInServer.apiBaseUrl,
        CLOUDFLARE_OAUTH_BASE_URL: standInServer.oauthBaseUrl,
        CLOUDFLARE_OAUTH_CLIENT_ID: standIn.oauth.clientId,
      }),
      licence: { serverUrl: null, publicKey: TEST_PUBLIC_KEY },
    }),

  localServer: async ({ appConfig }, use) => {
    const webDir = process.env.WEB_DIR ?? WEB_DIR;
    const server = await startLocalServer({ webDir, config: appConfig, port: 0 });
    await use(server);
    await server.close();
  },

  baseURL: ({ localServer }, use) => use(localServer.url),

  page: async ({ page }, use) => {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await use(page);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  licenceServer: async ({ licenceProgram, scratchDir, appConfig }, use) => {
    const server = await startLicenceServer(licenceProgram, {
      LICENCE_DATA_DIR: await mkdtemp(join(scratchDir, 'licences-')),
      LICENCE_RATE_LIMIT: '10000',
    });
    appConfig.licence = { serverUrl: server.serverUrl, publicKey: server.publicKey };
    appConfig.whyNoLicence = null;
    await use(server);
    await server.close();
  },

  scratchDir: [
    async ({}, use) => {
      const dir = await mkdtemp(join(tmpdir(), 'cloud-kv-e2e-'));
      await use(dir);
      await rm(dir, { recursive: true });
    },
    { scope: 'worker' },
  ],

  licenceProgram: [
    async ({ scratchDir }, use) => use(await buildLicenceServer(SERVER_DIR, scratchDir)),
    { scope: 'worker', timeout: 600_000 },
  ],
});
