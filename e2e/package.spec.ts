import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa, execaNode } from 'execa';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from '../scripts/paths';
import {
  button,
  expect,
  field,
  namespaceRow,
  openProUnlock,
  pasteToken,
  test,
  treeRow,
} from './support';

test('the packed app installs in an empty folder, and edits a key without Go', async ({
  page,
  standIn,
  standInServer,
  scratchDir,
}) => {
  test.slow();
  const folder = join(scratchDir, 'installed');
  await mkdir(folder);
  await writeFile(join(folder, 'package.json'), '{}');
  await execa({ cwd: ROOT })`npm pack --pack-destination ${folder}`;
  const tarball = join(folder, `${manifest.name}-${manifest.version}.tgz`);
  await execa({ cwd: folder })`npm install --offline --no-audit ${tarball}`;

  const installed = join(folder, 'node_modules', manifest.name);
  expect((await stat(tarball)).size).toBeLessThan(2_000_000);
  // A checkout that has been started holds a signing key there.
  expect(await readdir(join(installed, 'server'))).not.toContain('data');

  const inFolder = execa({ cwd: folder, preferLocal: true });
  expect((await inFolder`cloud-kv-editor --version`).stdout).toBe(manifest.version);
  expect((await inFolder`cloud-kv-editor --help`).stdout).toContain('--port');

  const command = execaNode(join(installed, manifest.bin['cloud-kv-editor']), ['--port', '0'], {
    extendEnv: false,
    env: {
      PATH: folder,
      LICENCE_DATA_DIR: folder,
      CLOUDFLARE_API_BASE_URL: standInServer.apiBaseUrl,
    },
    reject: false,
  });
  let printed = '';
  for (const stream of [command.stdout, command.stderr])
    stream.on('data', (text) => (printed += text));
  await expect.poll(() => printed).toContain('Press Ctrl+C');
  expect(printed).toContain('needs Go');

  const namespace = standIn.main.addNamespace('CONFIG', { keys: [['flag', 'off']] });
  await page.goto(/http:\S+/.exec(printed)[0]);
  await pasteToken(page, standIn.tokens.readWrite);
  await openProUnlock(page);
  await expect(page.getByText('needs Go')).toBeVisible();

  await page.reload();
  await pasteToken(page, standIn.tokens.readWrite);
  await namespaceRow(page, 'CONFIG').click();
  await treeRow(page, 'flag').click();
  await button(page, 'Edit').click();
  await field(page, 'Value').fill('on');
  await button(page, 'Review').click();
  await button(page, /^Confirm/).click();
  await expect.poll(() => Buffer.from(namespace.get('flag').bytes).toString()).toBe('on');

  // It has logged nothing since it started, and leaves quietly.
  expect(printed).toMatch(/to stop\.\s*$/);
  command.kill();
  expect((await command).exitCode).toBe(0);
});
