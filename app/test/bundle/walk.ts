// Walks through the demo in the phone's bundle that it is given, and fails at the first error.
// Jest and the browser resolve modules in other ways, so only this shows a fault of the bundle itself.
import { readFileSync } from 'node:fs';
import { startApp } from './start-app';

const { see, tap, type } = startApp(readFileSync(process.argv[2], 'utf8'));

async function taps(...names) {
  for (const name of names) await tap(name);
}

async function walk() {
  await taps('Try the demo', 'flags: newCheckout');
  await see('Added: "newCheckout": true,');
  await taps(/^Confirm/, 'Activity', /^Undo/);
  await see('Added: "newCheckout": false,');
  await tap(/^Confirm/);
  await see('Undone');
  await taps('Back', 'Settings');
  await see('About privacy');

  await taps('Back', 'CONFIG, Production', /^motd/, 'Edit');
  await type('Value', 'Grüße');
  await tap('Review');
  await see('Added: Grüße');
  await tap(/^Confirm/);
  await see('Key actions');

  await taps('Back', 'Search');
  await type('Search for', 'payments');
  await see(/^checkout:payments/);
  await taps('Back', 'More', /^Overview/);
  await see(/^Reads/);
  await taps('Back', 'More', /^Compare/, /^Target:/, /^CONFIG_STAGING/);
  await see(/^checkout:payments, Differs in value/);

  await taps('Back', /^checkout,/);
  await see(/^checkout:payments/);
  await taps('Bulk actions', 'Delete prefix', /^Confirm: delete 3 keys/, 'Undo');
  await tap(/^Confirm: undo 3 keys/);
  await see('Done');
}

// A session that is signed in always has a timer running.
void walk().then(() => process.exit());
