/** `1,000`. Grouped here because `toLocaleString` crosses into native code for every row. */
export function formatCount(count: number): string {
  return String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 key`, `2,500 keys`. */
export function formatQuantity(count: number, noun: string, plural = `${noun}s`): string {
  return `${formatCount(count)} ${count === 1 ? noun : plural}`;
}

/** Exact while that is easy to read (`1,025 bytes`), then in multiples of 1,024 (`24 MB`). */
export function formatBytes(bytes: number): string {
  if (bytes < 4096) return formatQuantity(bytes, 'byte');
  let size = bytes / 1024;
  for (const unit of ['KB', 'MB']) {
    if (size < 1023.5) return `${rounded(size)} ${unit}`;
    size /= 1024;
  }
  return `${rounded(size)} GB`;
}

function rounded(size: number): string {
  return size < 100 ? String(Number(size.toFixed(1))) : formatCount(size);
}
