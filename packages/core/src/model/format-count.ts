/** `1,000`, for messages. */
export const formatCount = (count: number) => count.toLocaleString('en-US');

/** `1 key`, `2,500 keys`. */
export const formatQuantity = (count: number, noun: string, plural = `${noun}s`) =>
  `${formatCount(count)} ${count === 1 ? noun : plural}`;
