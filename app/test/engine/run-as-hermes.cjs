// Runs the script on standard input, after taking away what a phone's JavaScript lacks.
const { readFileSync } = require('node:fs');
const { runInNewContext, runInThisContext } = require('node:vm');

const script = readFileSync(0, 'utf8');

const LANGUAGE = Object.getOwnPropertyNames(runInNewContext('globalThis'));
const NOT_IN_HERMES = ['Atomics', 'SharedArrayBuffer', 'WebAssembly'];

// Hermes, React Native and Expo add more than these. Core and the stand-in are given their fetch.
const ON_A_PHONE = `AbortController AbortSignal atob btoa clearInterval clearTimeout DOMException
  performance queueMicrotask setInterval setTimeout structuredClone TextDecoder TextEncoder URL
  URLSearchParams`.split(/\s+/);

for (const name of Object.getOwnPropertyNames(globalThis)) {
  const stays =
    ON_A_PHONE.includes(name) || (LANGUAGE.includes(name) && !NOT_IN_HERMES.includes(name));
  if (!stays) delete globalThis[name];
}

for (const [owner, names] of [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [JSON, ['isRawJSON', 'rawJSON']],
  [Uint8Array, ['fromBase64', 'fromHex']],
  [Uint8Array.prototype, ['setFromBase64', 'setFromHex', 'toBase64', 'toHex']],
]) {
  for (const name of names) delete owner[name];
}

runInThisContext(script);
