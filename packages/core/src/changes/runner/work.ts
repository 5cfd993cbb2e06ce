import type { Api } from '../../cloudflare/api';
import type { BulkFileWriter } from '../../files/bulk-file-writer';
import type { ReadNotes } from '../../store/range-reader';
import type { Reader } from '../../store/reader';
import type { SendKeys } from './key-sender';
import type { Ledger } from './ledger';
import type { NamespaceSender } from './namespace-sender';

/**
 * What the runner hands a confirmed plan, and a plan's only way to write.
 * `carryOut` is called again on Resume, so it must take up just the rows that are still open.
 */
export type Work = {
  /** Paced, paused and stopped together with the run. */
  api: Api;
  size: number;
  ledger: Ledger;
  sendKeys: SendKeys;
  namespaces: NamespaceSender;
  reading: { reader: Reader; notes: ReadNotes };
  /** Where an export goes. */
  file: BulkFileWriter | undefined;
  /** Ends the run from work that nothing awaits. Writes in flight still finish. */
  halt(error: unknown): void;
};
