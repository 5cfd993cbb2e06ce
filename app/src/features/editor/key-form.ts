import { compactJson, keyNameProblem, metadataProblem, type KeyEdit } from '@cloud-kv/core';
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

/** The value is not among these fields: see `useValueEdit`. */
export const keyFormSchema = (serverNow: () => number) =>
  z.object({
    name: z.string().superRefine(by(keyNameProblem)),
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
    expiration: expirationInput(opened?.record.expiration ?? null, now),
    metadata: opened?.record.metadata ?? '',
  };
}

/** Only what the user changed. The planner takes the rest from the key as it then is. */
export function toEdit(
  form: KeyForm,
  opened: LoadedKey | null,
  value: Uint8Array | undefined,
): Omit<KeyEdit, 'namespace'> {
  const basis = opened?.record ?? null;
  const expiry = toExpiry(form.expiration);
  const typed = toMetadata(form.metadata);
  const metadata = typed && compactJson(typed);
  return {
    name: form.name,
    basis,
    value,
    expiry:
      expiry.ttl === undefined && expiry.expiration === basis?.expiration ? undefined : expiry,
    metadata: metadata === basis?.metadata ? undefined : metadata,
  };
}
