const UNSAFE = /[^\p{L}\p{N}._-]+/gu;
// File systems allow 255 bytes, and a letter may take four.
const MAX_LETTERS = 60;

/** A name that is one harmless path segment on any system, whatever key or title it came from. */
export function safeFileName(name: string): string {
  const letters = [...name.replace(UNSAFE, '-').replace(/^[.-]+|[.-]+$/g, '')];
  // The end holds the extension, and the word that marks an export as incomplete.
  const kept =
    letters.length > MAX_LETTERS
      ? [...letters.slice(0, MAX_LETTERS / 3), ...letters.slice((-2 * MAX_LETTERS) / 3)]
      : letters;
  return kept.join('') || 'file';
}
