const unsafe = /[^\p{L}\p{N}._-]+/gu;
// File systems allow 255 bytes, and a letter may take four.
const maxLetters = 60;

/** A name that is one harmless path segment on any system, whatever key or title it came from. */
export function safeFileName(name: string): string {
  const letters = [...name.replace(unsafe, '-').replace(/^[.-]+|[.-]+$/g, '')];
  // The end holds the extension, and the word that marks an export as incomplete.
  const kept =
    letters.length > maxLetters
      ? [...letters.slice(0, maxLetters / 3), ...letters.slice((-2 * maxLetters) / 3)]
      : letters;
  return kept.join('') || 'file';
}
