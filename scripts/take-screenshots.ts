import { buildWeb } from './build-web';
import { ensureBrowser } from './ensure-browser';
import { run } from './run';

await ensureBrowser();
await buildWeb();
await run`playwright test --config e2e/screenshots`;
