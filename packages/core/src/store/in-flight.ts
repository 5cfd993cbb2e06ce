// The most that one job has under way at a time, so that memory stays flat and Stop is prompt.
export const MAX_REQUESTS_IN_FLIGHT = 8;
export const MAX_BYTES_IN_FLIGHT = 32 * 1024 * 1024;
