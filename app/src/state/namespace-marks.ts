// What the user has said of a namespace: its label, and whether it is hidden or locked.

import {
  ENVIRONMENTS,
  guessEnvironment,
  type Binding,
  type Environment,
  type Namespace,
} from '@cloud-kv/core';
import { useCallback } from 'react';
import { subscribe, useSnapshot } from 'valtio';
import { z } from 'zod';
import { rememberedByAccount } from './remembered';
import { currentSession, isDemo, realSession, useAccess } from './session';
import { useUsage } from './usage';

const chosenSchema = z.object({
  /** `null` is "no label". Left out, the label is guessed. */
  environment: z.enum(ENVIRONMENTS).nullable().optional(),
  hidden: z.boolean().optional(),
  locked: z.boolean().optional(),
  /** A live site read it when bindings were last checked, which a new start does not do. */
  wasLive: z.boolean().optional(),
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
const guessFor = ({ title }: Namespace, bindings: readonly Binding[], { wasLive }: Chosen) =>
  wasLive || bindings.some(isLive) ? 'production' : guessEnvironment(title);

function marksIn(all: typeof chosen, found: Found, namespace: Namespace): Marks {
  const own = all[namespace.account.id]?.[namespace.id] ?? {};
  const bindings = found[namespace.id] ?? [];
  const { environment = guessFor(namespace, bindings, own), hidden = false, locked = false } = own;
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

/** A namespace stops counting as live only once every Pages project has been read without it. */
function noteLiveNamespaces(): void {
  const { checks, bindings } = realSession.usage.state;
  for (const { id, namespaces } of isDemo() ? [] : realSession.state.accounts) {
    const check = checks[id]?.state;
    const isWhole = check?.status === 'done' && !check.progress.gaps.pages;
    for (const namespace of namespaces ?? []) {
      const wasLive = bindings[namespace.id]?.some(isLive) ?? false;
      const isNews = wasLive !== (chosen[id]?.[namespace.id]?.wasLive ?? false);
      if (isNews && (wasLive || isWhole)) setMarks(namespace, { wasLive });
    }
  }
}

/** A check finds bindings hundreds of times, and each of its turns is waited for once. */
const awaited = new WeakSet<Promise<void>>();

subscribe(realSession.usage.state, () => {
  noteLiveNamespaces();
  for (const check of Object.values(realSession.usage.state.checks)) {
    const turn = check.rested();
    if (!awaited.has(turn)) void turn.then(noteLiveNamespaces);
    awaited.add(turn);
  }
});

export const lockedIdsIn = (accountId: string) =>
  Object.entries(chosen[accountId] ?? {}).flatMap(([id, marks]) => (marks.locked ? id : []));

/** Whether to show write controls. Being offline disables them, and does not hide them. */
export function useCanWrite(namespace: Namespace | undefined): boolean {
  const access = useAccess(namespace?.account.id);
  const marks = useMarks();
  return namespace !== undefined && access === 'write' && !marks(namespace).locked;
}
