import { gzipSync, zlibSync } from 'fflate';
import type { SeedKey } from '../store/namespace';
import { encode, fromBase64, toBase64Url } from '../wire/bytes';
import { IMAGES } from './images';
import { customer, DAY, hex, json } from './made-up';
import { product } from './shop';

/** `{"cart":"c_8841","items":[{"sku":"TENT-0042","qty":1},{"sku":"LAMP-0007","qty":2}],"total":329.5,"gift":false}` */
const MESSAGE_PACK_CART =
  'hKRjYXJ0pmNfODg0MaVpdGVtc5KCo3NrdalURU5ULTAwNDKjcXR5AYKjc2t1qUxBTVAtMDAwN6NxdHkCpXRvdGFsy0B0mAAAAAAApGdpZnTC';

const ofType = (contentType: string) => ({ metadata: { contentType } });

export function* assetKeys(now: number): Generator<SeedKey> {
  yield ['images/logo.png', fromBase64(IMAGES.png), ofType('image/png')];
  yield ['images/hero.jpg', fromBase64(IMAGES.jpeg), ofType('image/jpeg')];
  yield ['images/spinner.gif', fromBase64(IMAGES.gif), ofType('image/gif')];
  yield ['images/campsite.webp', fromBase64(IMAGES.webp), ofType('image/webp')];
  yield ['robots.txt', 'User-agent: *\nDisallow: /checkout\n', ofType('text/plain')];

  const bestSellers = encode(json({ products: Array.from({ length: 12 }, (_, n) => product(n)) }));
  yield [
    'cache/best-sellers.json.gz',
    gzipSync(bestSellers, { mtime: 0 }),
    { metadata: { contentEncoding: 'gzip' } },
  ];
  yield [
    'cache/home.html.deflate',
    zlibSync(encode('<!DOCTYPE html>\n<h1>Fernway Outdoor</h1>\n')),
  ];
  yield ['cache/cart.msgpack', fromBase64(MESSAGE_PACK_CART)];
  yield ['cache/last-deploy', String(now - DAY)];
  yield ['cache/webhook.base64', btoa(json({ event: 'order.paid', order: 88_412, total: 329.5 }))];

  const claims = { sub: 'user:42', ...customer(42), scope: 'preview', iat: now, exp: now + DAY };
  const parts = [json({ alg: 'HS256', typ: 'JWT' }), json(claims), [1, 2, 3, 4].map(hex).join('')];
  yield [
    'preview-token.jwt',
    parts.map((part) => toBase64Url(encode(part))).join('.'),
    { expiration: now + DAY },
  ];
}

/** Small cases that each show one rule of the tree, the previews or the plans. */
export function* playgroundKeys(now: number): Generator<SeedKey> {
  yield ['user:42:profile', json(customer(42)), { metadata: { v: 2 } }];
  yield ['user:42:prefs', json({ theme: 'dark', newsletter: false })];
  yield ['user/7', json(customer(7))];
  yield ['x.json', fromBase64(IMAGES.png)];
  yield ['small-json', '{"a":1}'];
  yield ['three-bytes', Uint8Array.of(0x9f, 0x00, 0xe3)];
  yield ['every-byte', Uint8Array.from({ length: 256 }, (_, byte) => byte)];
  yield ['expires-soon', 'Gone within the hour', { expiration: now + 45 * 60 }];
  yield ['empty-value', ''];
  yield ['odd::empty segment', 'A name with an empty segment'];
  yield ['odd:trailing space ', 'A name that ends in a space'];
  yield ['odd:windows.csv', '\ufeffsku,qty\r\nTENT-0042,1\r\n'];
  for (let n = 1; n <= 40; n++) yield [`a:${n}`, `Value ${n}`];
}
