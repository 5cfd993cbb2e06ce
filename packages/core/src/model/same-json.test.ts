import { expect, test } from 'vitest';
import { isJsonAsSent, sameJson } from './same-json';

test.each([
  ['{"b":1,"a":{"d":1,"c":2}}', '{"a":{"c":2,"d":1},"b":1}', true, true],
  ['[1.0,1e2,"\\u00e9\\/"]', '[1,100,"é/"]', true, true],
  ['9007199254740993', '9007199254740992', false, true],
  ['[1e400]', '[null]', false, true],
  ['12345678901234567891', '12345678901234567892', false, false],
  ['12345678901234567891', '"n12345678901234567891"', false, false],
  ['[1,2]', '[2,1]', false, false],
  ['{"__proto__":1}', '{}', false, false],
  ['0', null, false, false],
])('%s beside %s', (a, b, same, sameOnceRounded) => {
  expect([sameJson(a, b), isJsonAsSent(a, b)]).toEqual([same, sameOnceRounded]);
});
