import fc from 'fast-check';

const IN_2030 = 1_900_000_000;

const name = fc
  .oneof(
    fc.string({ unit: 'binary', minLength: 1 }),
    fc.string({ unit: fc.constantFrom(...'./:%+?# \n'), minLength: 1, maxLength: 4 }),
    fc.constantFrom('__proto__', 'constructor', 'toString:2', 'metadata', 'é'.repeat(256)),
  )
  .filter((it) => it !== '.' && it !== '..');

const text = fc.string({ unit: fc.constantFrom(...'a"\\\r\n\0é😀\ufeff\ufffd\u2028') });

export const anyBytes = fc.oneof(
  fc.uint8Array(),
  text.map((it) => new TextEncoder().encode(it)),
);

/** Compact JSON text, or none. */
export const anyMetadata = fc.option(
  fc.oneof(
    fc.constantFrom(
      '{"id":9007199254740993}',
      '{"2":1.0,"1":1e400}',
      '{"metadata":{}}',
      '0',
      'false',
      '""',
    ),
    fc.json({ maxDepth: 1 }).filter((it) => it !== 'null' && Buffer.byteLength(it) <= 1024),
  ),
);

const options = fc.record({
  metadata: anyMetadata,
  expiration: fc.option(fc.integer({ min: IN_2030, max: 2 ** 31 - 1 }), { freq: 2 }),
});

/** Seeds for a namespace of the stand-in. */
export const anyKeys = fc.uniqueArray(fc.tuple(name, anyBytes, options), {
  selector: ([it]) => it,
  maxLength: 30,
  size: 'medium',
});
