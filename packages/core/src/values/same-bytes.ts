const WORD_BYTES = 4;

export function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  const words = Math.floor(a.length / WORD_BYTES);
  // The copies are aligned, which a view into a larger buffer need not be.
  const left = new Uint32Array(new Uint8Array(a).buffer, 0, words);
  const right = new Uint32Array(new Uint8Array(b).buffer, 0, words);
  for (let i = 0; i < words; i++) if (left[i] !== right[i]) return false;
  for (let i = words * WORD_BYTES; i < a.length; i++) if (a[i] !== b[i]) return false;
  return true;
}
