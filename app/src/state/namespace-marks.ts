// What the user has said of a namespace: its label, and whether it is hidden or locked.

import { ENVIRONMENTS, guessEnvironment, type Environment, type Namespace } from '@cloud-kv/core';
import { useCallback } from 'react';
import { useSnapshot } from 'valtio';
import { z } from 'zod';
import { rememberedByAccount } from './remembered';
import { useAccess } from './session';

const chosenSchema = z.object({
  /** `null` is "no label". Left out, the label is guessed. */
  environment: z.enum(ENVIRONMENTS).nullable().optional(),
  hidden: z.boolean().optional(),
  locked: z.boolean().optional(),
});

type Chosen = z.infer<typeof chosenSchema>;

export type Marks = {
  environment: Environment | null;
  isGuessed: boolean;
  hidden: boolean;
  locked: boolean;
};

/** By account, then by namespace. */
const chosen = rememberedByAccount('namespace-marks', z.record(z.string(), chosenSchema));

/** All that a label is guessed from. */
const guessFor = ({ title }: Namespace) => guessEnvironment(title);

function marksIn(all: typeof chosen, namespace: Namespace): Marks {
  const own = all[namespace.account.id]?.[namespace.id] ?? {};
  const { environment = guessFor(namespace), hidden = false, locked = false } = own;
  return { environment, isGuessed: own.environment === undefined, hidden, locked };
}

export const marksOf = (namespace: Namespace) => marksIn(chosen, namespace);

/** `marksOf`, for a component that is to follow changes. */
export function useMarks(): typeof marksOf {
  const all = useSnapshot(chosen);
  return useCallback((namespace) => marksIn(all, namespace), [all]);
}

export function setMarks({ id, account }: Namespace, changed: Chosen): void {
  const inAccount = chosen[account.id];
  chosen[account.id] = { ...inAccount, [id]: { ...inAccount?.[id], ...changed } };
}

export const lockedIdsIn = (accountId: string) =>
  Object.entries(chosen[accountId] ?? {}).flatMap(([id, marks]) => (marks.locked ? id : []));

/** Whether to show write controls. Being offline disables them, and does not hide them. */
export function useCanWrite(namespace: Namespace | undefined): boolean {
  const access = useAccess(namespace?.account.id);
  const marks = useMarks();
  return namespace !== undefined && access === 'write' && !marks(namespace).locked;
}
