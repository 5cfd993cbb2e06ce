import { decodeValue, type Decoded, type Decoder, type InspectedValue } from '@cloud-kv/core';
import { useMemo } from 'react';
import {
  formatBytes,
  formatDateTime,
  formatRelative,
  LoadingState,
  Notice,
  Text,
  useNow,
} from '../../ui';
import { useFinished } from './lazy-work';
import { TYPE_NAMES } from './value-summary';

/** The value as `decoder` reads it: `undefined` until that is known, and without a decoder. */
export const useDecoded = (value: InspectedValue, decoder: Decoder | undefined) =>
  useFinished(useMemo(() => decoder && (() => decodeValue(value, decoder)), [value, decoder]));

function TokenNotice({ expiry }: { expiry: number | null }) {
  const now = useNow(10_000);
  const describe = (time: number) =>
    `It says that it ${time > now ? 'expires' : 'expired'} ${formatRelative(time, now)}, on ${formatDateTime(time)}.`;
  return (
    <Notice tone="warning" title="Signature not verified">
      {expiry === null ? 'It names no expiry.' : describe(expiry * 1000)}
    </Notice>
  );
}

/** What was done to the bytes before the rows below, or why it could not be done. */
export function DecodedNotice({ decoded }: { decoded: Decoded | undefined }) {
  if (!decoded) return <LoadingState label="Decoding" />;
  if ('problem' in decoded) return <Notice tone="danger">{decoded.problem}</Notice>;
  const { layers, value, token } = decoded;
  if (token) return <TokenNotice expiry={token.expiry} />;
  return (
    <Text variant="caption" color="muted">
      {`Decoded: ${[...layers, TYPE_NAMES[value.type]].join(' → ')}, ${formatBytes(value.bytes.length)}`}
    </Text>
  );
}
