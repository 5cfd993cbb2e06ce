import { z } from 'zod';
import { LicenceError } from './licence-error';

const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

/** A code as someone types or pastes it. The server forgives case and look-alike letters. */
export const licenceCode = z
  .string()
  .overwrite((typed) => typed.replace(SEPARATORS, ''))
  .regex(/^[0-9A-TV-Z]{20}$/i, new LicenceError('malformed-code').message);
