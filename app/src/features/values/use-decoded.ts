import { decodeValue, type Decoder, type InspectedValue } from '@cloud-kv/core';
import { useMemo } from 'react';
import { useFinished } from './use-finished';

/** The value as `decoder` reads it: `undefined` until that is known, and without a decoder. */
export const useDecoded = (value: InspectedValue, decoder: Decoder | undefined) =>
  useFinished(useMemo(() => decoder && (() => decodeValue(value, decoder)), [value, decoder]));
