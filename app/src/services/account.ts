import type { ExportFile } from '@drehpunkt/domain';

/** Who runs this deployment, as named in the imprint and the privacy notice. */
export interface Operator {
  name: string;
  address: string;
  email: string;
}

export interface ExportFiles {
  /** Stores the file on the device and opens the share sheet for it. */
  shareFile(file: ExportFile): Promise<void>;
  /** Deletes every file that `shareFile` has stored. */
  deleteFiles(): Promise<void>;
}

export interface AccountServices {
  operator: Operator;
  appVersion: string;
  exportFiles: ExportFiles;
}
