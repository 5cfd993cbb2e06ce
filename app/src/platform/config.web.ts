import type { AppConfig } from '@cloud-kv/settings';

const embedded = document.getElementById('app-config')?.textContent;
if (!embedded) throw new Error('This page needs its local server. Start it with `npm start`.');

/** Written into the page by the local server, so that a new setting needs no rebuild. */
export const config = JSON.parse(embedded) as AppConfig;
