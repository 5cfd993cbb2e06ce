// A plan is data: a list of operations, each with what it expects to find. Making one changes
// nothing, and it can be trimmed, joined to another or reversed. The executor carries it out.

import type { BulkFile, Keeps } from '../files/bulk-file';
import type { KeyRecord, KeyWrite } from '../model/key-record';
import type { NameScope } from '../model/key-scope';
import type { Expiry } from '../model/limits';
import type { Account, Jurisdiction, Namespace } from '../model/namespace';
import type { Version } from '../model/version';
import type { Clash } from '../values/merge/clash';
import type { Picks } from '../values/merge/merge-records';
import type { TextTransform } from '../values/transforms/text-transform';

/** A run writes up to this many keys in one request, which a forecast needs to know too. */
export const MAX_CHUNK_KEYS = 1000;

/** A key, and what it held when it was reviewed. `null` is a name that was free. */
export type KeyPlace = {
  namespace: Namespace;
  name: string;
  expects: Version | null;
  /** Whatever it holds will do, and `expects` is only what was last seen of it. */
  anyVersion?: boolean;
  /** Cloudflare could not say whether the key exists. A preview reads it. */
  inDoubt?: boolean;
  /**
   * What a listing shows of it now, where `expects` is older. It spares the key a read of its own.
   */
  listed?: Version | null;
  /** Where `expects` is a pending write of the app's own: what Cloudflare answered instead. */
  answered?: KeyRecord | null;
};

export type Rewrite = { name: 'rewrite'; part: 'value' | 'metadata'; edit: TextTransform };

/** A named change to a key's own record. */
export type Transform = { name: 'expiry'; expiry: Expiry } | Rewrite;

/** What is known of a row of the plan's file, whose value is read when its turn comes. */
export type FileValue = Expiry & {
  from: 'file';
  row: number;
  size: number;
  metadata: string | null;
  /** The parts that the file does not mention, which an existing key keeps. */
  keeps?: Keeps;
  /** How the value begins. */
  start?: string | null;
};

export type ValueSource =
  | { from: 'hand'; record: KeyWrite }
  | { from: 'source' }
  /** With `only`, any other version is left alone: it may be this transform's own result. */
  | { from: 'itself'; transform: Transform; only?: Version }
  | FileValue;

export type Operation = KeyPlace & {
  /** A move puts the source's record here, and then deletes the source. */
  action: 'put' | 'move' | 'delete' | 'export';
  value?: ValueSource;
  /** The key that the value comes from, or that must be as expected for this to go ahead. */
  source?: KeyPlace;
  /** What must succeed first: one row, or every put of the plan. */
  needs?: number | 'puts';
  /** What a run that was cut off was writing here. A preview that finds it leaves the key alone. */
  isDoneIf?: Version | null;
  /** Why it is left alone on purpose. */
  skip?: string | null;
  /** Why it was held back already in the preview. */
  heldBack?: string;
};

export type NamespaceOperation =
  | { action: 'create'; account: Account; title: string; jurisdiction?: Jurisdiction }
  | { action: 'rename'; namespace: Namespace; title: string }
  /** It goes ahead only if the namespace holds no more than `atMostKeys`. */
  | { action: 'delete'; namespace: Namespace; atMostKeys: number | null };

/** A key has changed from `base` while the user was making `mine` of it. */
export type Conflict = {
  base: KeyRecord;
  mine: KeyWrite;
  /** The parts that the user edited, over the key as it is now. */
  overwrite: KeyWrite;
  /** The other change was this app's too. */
  isOwn: boolean;
  /** With these, the plan merges the two changes. With `null`, it overwrites. */
  picks: Picks | null;
  clashes: readonly Clash[];
};

export type PlanWarning = { level: 'note' | 'danger'; message: string };

/** A row of an import file that is left out. `row` counts from 1. */
export type InvalidRow = { row: number; name: string | null; problem: string };

type PlanBase = {
  /** Where the change lands, or for an export, what is read. */
  account: Account;
  size: number;
  warnings: readonly PlanWarning[];
  /** What the user must type before Confirm. */
  typedConfirmation: string | null;
};

export type KeyPlanKind =
  | 'write-key'
  | 'delete-key'
  | 'rename-key'
  | 'copy-key'
  | 'staged'
  | 'undo'
  | 'export'
  | 'import'
  | 'delete-keys'
  | 'copy'
  | 'rename'
  | 'expiration'
  | 'replace'
  | 'set-field'
  | 'sync';

export type KeyPlan = PlanBase & {
  kind: KeyPlanKind;
  namespace: Namespace;
  /** Where the values come from, if that is another namespace. */
  source: Namespace | null;
  /**
   * A bulk plan has a preview, and its run goes key by key and waits out a lost network.
   * Any other is shown whole, is held back whole, and stops, since the user is there to decide.
   */
  bulk: boolean;
  /** Derived on demand: a million operation objects would not fit. */
  operation(row: number): Operation;
  file?: BulkFile;
  invalid: readonly InvalidRow[];
  /** An import of all its file's rows, so that a key which it lacks is not in the file. */
  isWholeFile?: boolean;
  /**
   * It is `imported`, and then the deletes of those keys of `scope` that the file does not name.
   */
  mirrors?: { scope: NameScope; imported: KeyPlan };
  /** Set where the user may choose to skip keys that exist, to the choice that is made at first. */
  skipsExisting?: boolean;
  /** What the rows expect has been seen before, so the preview holds back a key that differs. */
  wasCompared?: boolean;
  /** The time, by the server's clock, after which its writes would be refused. */
  finishBy?: number;
  conflict?: Conflict;
  /** Why it cannot be confirmed as it stands. */
  problem?: string;
  /** For staged changes: the plans that were joined, one a row. */
  parts?: readonly KeyPlan[];
};

export type NamespacePlan = PlanBase & {
  kind: 'create-namespace' | 'rename-namespace' | 'delete-namespace';
  /** `null` for one that is yet to be created. */
  namespace: Namespace | null;
  source: null;
  bulk: false;
  change: NamespaceOperation;
};

export type Plan = KeyPlan | NamespacePlan;
export type PlanKind = Plan['kind'];

export const isKeyPlan = (plan: Plan): plan is KeyPlan => 'operation' in plan;

/** The accounts that a plan writes to or reads from. Staged changes can be in any number. */
export function accountIdsOf(plan: Plan): string[] {
  const parts = (isKeyPlan(plan) && plan.parts) || [plan];
  const ids = parts.flatMap(({ account, source }) => [account.id, (source?.account ?? account).id]);
  return [...new Set(ids)];
}

/** It edits what keys hold. Every other byte must stay, so its run reads them exactly. */
export const rewrites = ({ kind }: Plan) => kind === 'replace' || kind === 'set-field';

export type PlanningProgress = {
  step: 'listing' | 'reading-file' | 'checking-target';
  /** Keys, or for a file, bytes. */
  count: number;
  total?: number;
};

export type OnProgress = (progress: PlanningProgress) => void;
