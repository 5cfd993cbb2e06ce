import { decodeValue, type Decoded, type Decoder, type InspectedValue } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { finish } from './finish';

/** The value as `decoder` reads it: `undefined` until that is known, and without a decoder. */
export function useDecoded(
  value: InspectedValue,
  decoder: Decoder | undefined,
): Decoded | undefined {
  const [last, setLast] = useState<{
    value: InspectedValue;
    decoder: Decoder;
    decoded?: Decoded;
  }>();

  useEffect(() => {
    if (!decoder) return;
    const stop = new AbortController();
    void finish(decodeValue(value, decoder), stop.signal).then((decoded) => {
      if (decoded) setLast({ value, decoder, decoded });
    });
    return () => stop.abort();
  }, [value, decoder]);

  return last?.value === value && last.decoder === decoder ? last.decoded : undefined;
}
