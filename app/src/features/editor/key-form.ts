import {
  compactJson,
  encodeUtf8,
  fromEditable,
  hasLoneSurrogate,
  keyNameProblem,
  metadataProblem,
  splitIntoParts,
  toEditable,
  type KeyEdit,
} from '@cloud-kv/core';
import { z } from 'zod';
import type { LoadedKey } from '../../state/open-key';
import { expirationInput, expirationSchema, toExpiry } from '../expiration';

/** Turns one of core's rules into a check of a form field. */
const by =
  <Value>(problemOf: (value: Value) => string | null) =>
  (value: Value, context: z.RefinementCtx) => {
    const message = problemOf(value);
    if (message) context.addIssue({ code: 'custom', message });
  };

const toMetadata = (typed: string) => (typed.trim() === '' ? null : typed);

export const keyFormSchema = (serverNow: () => number) =>
  z.object({
    name: z.string().superRefine(by(keyNameProblem)),
    source: z.enum(['text', 'kept', 'file']),
    /** The text, in as many pieces as it takes for an input to stay quick. */
    parts: z.array(z.string()),
    expiration: expirationSchema(serverNow),
    metadata: z
      .string()
      .superRefine(by((typed) => (toMetadata(typed) === null ? null : metadataProblem(typed)))),
  });

export type KeyForm = z.infer<ReturnType<typeof keyFormSchema>>;

/** The form as the key stands, or empty for a new key whose name starts with `prefix`. */
export function formFor(opened: LoadedKey | null, prefix: string, now: number): KeyForm {
  return {
    name: opened?.record.name ?? prefix,
    source: opened?.value.text === null ? 'kept' : 'text',
    parts: splitIntoParts(toEditable(opened?.value.text ?? '')),
    expiration: expirationInput(opened?.record.expiration ?? null, now),
    metadata: opened?.record.metadata ?? '',
  };
}

/** Text that has no UTF-8 form would be stored as something else. Too slow for each keystroke. */
export const textProblem = ({ source, parts }: KeyForm) =>
  source === 'text' && hasLoneSurrogate(parts.join(''))
    ? 'The value holds half of a Unicode surrogate pair'
    : null;

function changedValue(form: KeyForm, opened: LoadedKey | null, file: Uint8Array | undefined) {
  if (form.source !== 'text') return form.source === 'file' ? file : undefined;
  const stored = opened?.value.text ?? null;
  const typed = form.parts.join('');
  if (stored !== null && typed === toEditable(stored)) return undefined;
  return encodeUtf8(fromEditable(stored ?? '', typed));
}

/** Only what the user changed. The planner takes the rest from the key as it then is. */
export function toEdit(
  form: KeyForm,
  opened: LoadedKey | null,
  file: Uint8Array | undefined,
): Omit<KeyEdit, 'namespace'> {
  const basis = opened?.record ?? null;
  const expiry = toExpiry(form.expiration);
  const typed = toMetadata(form.metadata);
  const metadata = typed && compactJson(typed);
  return {
    name: form.name,
    basis,
    value: changedValue(form, opened, file),
    expiry:
      expiry.ttl === undefined && expiry.expiration === basis?.expiration ? undefined : expiry,
    metadata: metadata === basis?.metadata ? undefined : metadata,
  };
}
