/** Whether the text is one JSON value and nothing else, not even a byte-order mark. */
export function isStrictJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}
