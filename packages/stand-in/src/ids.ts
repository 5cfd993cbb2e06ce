import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { encode } from './wire/bytes';

/** Hex IDs that look random and repeat from run to run, so that any failure replays. */
export function createIds() {
  let issued = 0;
  return (length = 32) => bytesToHex(sha256(encode(`id ${issued++}`))).slice(0, length);
}

export type NewId = ReturnType<typeof createIds>;
