// What the user has said of a namespace: its label, and whether it is hidden or locked.

import {
  ENVIRONMENTS,
  guessEnvironment,
  type Binding,
  type Environment,
  type Namespace,
} from '@cloud-kv/core';
import { useCallback } from 'react';
import { useSnapshot } from 'valtio';
import { z } from 'zod';
import { rememberedByAccount } from './remembered';
import { currentSession, useAccess } from './session';
import { useUsage } from './usage';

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
  /** Those found so far. They count towards the guess. */
  bindings: readonly Binding[];
};

type Found = Readonly<Record<string, readonly Binding[]>>;

/** By account, then by namespace. */
const chosen = rememberedByAccount('namespace-marks', z.record(z.string(), chosenSchema));

/** Every Pages project has a production environment, also one that is itself named as staging. */
const isLive = ({ kind, owner }: Binding) =>
  kind === 'pages-production' && (guessEnvironment(owner) ?? 'production') === 'production';

/** All that a label is guessed from. What a live site reads is production, whatever its title. */
const guessFor = ({ title }: Namespace, bindings: readonly Binding[]) =>
  bindings.some(isLive) ? 'production' : guessEnvironment(title);

function marksIn(all: typeof chosen, found: Found, namespace: Namespace): Marks {
  const own = all[namespace.account.id]?.[namespace.id] ?? {};
  const bindings = found[namespace.id] ?? [];
  const { environment = guessFor(namespace, bindings), hidden = false, locked = false } = own;
  return { environment, isGuessed: own.environment === undefined, hidden, locked, bindings };
}

export const marksOf = (namespace: Namespace) =>
  marksIn(chosen, currentSession().usage.state.bindings, namespace);

/** `marksOf`, for a component that is to follow changes. */
export function useMarks(): typeof marksOf {
  const all = useSnapshot(chosen);
  const { bindings } = useUsage();
  return useCallback((namespace) => marksIn(all, bindings, namespace), [all, bindings]);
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
