import type { Callable } from '../common/contract';

export const ACCOUNT_ERROR_CODES = ['export-daily-limit', 'confirmation-mismatch'] as const;

export interface ExportFile {
  fileName: string;
  /** Indented JSON text. */
  content: string;
}

export interface AccountCallables {
  exportAccountData: Callable<object, ExportFile>;
  /** Idempotent: a retry after a lost response succeeds and writes nothing. */
  deleteAccount: Callable<object>;
}
