import type { KeyRecord, KeyWrite } from '../model/key-record';
import type { Account, Namespace } from '../model/namespace';
import type { Forecast } from '../store/forecast';
import type { Reader } from '../store/reader';
import type { Work } from './runner/work';

export type PlanKind =
  | 'write-key'
  | 'delete-key'
  | 'rename-key'
  | 'copy-key'
  | 'undo'
  | 'create-namespace'
  | 'rename-namespace'
  | 'delete-namespace'
  | 'export'
  | 'import'
  | 'delete-keys'
  | 'copy'
  | 'rename'
  | 'expiration'
  | 'sync';

export type Operation =
  'put' | 'overwrite' | 'delete' | 'export' | 'ns_create' | 'ns_rename' | 'ns_delete';

export type KeySnapshot = {
  /** `null` where the value has not been read: listings carry no size. */
  size: number | null;
  expiration: number | null;
  /** Counts from the write, in place of `expiration`. */
  ttl?: number;
  metadata: string | null;
};

export type PlanRow = {
  op: Operation;
  /** The key that is touched, or the title that a namespace will have. */
  name: string;
  /** The name or title that it comes from, where that is another. */
  from?: string;
  before: KeySnapshot | null;
  after: KeySnapshot | null;
  /** Why the row will be left alone. */
  skip?: string | null;
};

/** One key, whole, before and after. */
export type KeyChange = {
  namespace: Namespace;
  name: string;
  before: KeyRecord | null;
  after: KeyWrite | null;
};

export type PlanWarning = { level: 'note' | 'danger'; message: string };

/** A row of an import file that is left out. `row` counts from 1. */
export type InvalidRow = { row: number; name: string | null; problem: string };

export type PlanningProgress = {
  step: 'listing' | 'reading-file' | 'checking-target';
  /** Keys, or for a file, bytes. */
  count: number;
  total?: number;
};

export type OnProgress = (progress: PlanningProgress) => void;

/** A frozen list of what will happen. Making one changes nothing; `startRun` carries it out. */
export type Plan = {
  kind: PlanKind;
  /** Where the change lands, or for an export, what is read. */
  account: Account;
  /** `null` only for a namespace that is yet to be created. */
  namespace: Namespace | null;
  /** Where the values come from, if that is another namespace. */
  source: Namespace | null;
  /** A bulk run waits out a lost network. Any other stops, since the user is there to decide. */
  bulk: boolean;

  size: number;
  /** Derived on demand: a million row objects would not fit. */
  row(index: number): PlanRow;
  /** Rows that will be carried out, by operation. */
  totals: ReadonlyMap<Operation, number>;
  /** How many of those lose something, by what they lose. */
  drops: ReadonlyMap<string, number>;
  /** Rows that will be left alone, by reason. */
  skips: ReadonlyMap<string, readonly number[]>;
  invalid: readonly InvalidRow[];
  warnings: readonly PlanWarning[];
  /** For a single-key plan, each row with its values. Empty otherwise. */
  changes: readonly KeyChange[];

  /** What the user must type before Confirm. */
  typedConfirmation: string | null;
  /** Where there are two, the user must choose one. */
  readers: readonly Reader[];
  forecast(reader: Reader): Forecast;
  /** Where keys exist at the target: the choice made for them, and the plan with the other. */
  existing: { count: number; skipped: boolean; toggle(): Promise<Plan> } | null;

  /** The runner's to call: only it can make a `Work`. */
  carryOut(work: Work): Promise<void>;
};
