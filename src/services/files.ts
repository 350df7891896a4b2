/** A file in the cache that exists to be shared. */
export interface ExportFile {
  /** Ends in `.csv`, `.pdf` or `.zip`, which determines the type that the share sheet offers. */
  name: string;
  uri: string;
}

export interface FileService {
  /** Replaces an export file of the same `name`. A string is written as UTF-8. */
  writeExportFile(name: string, content: string | Uint8Array): Promise<ExportFile>;
  /** Opens the share sheet. Also resolves if the user cancels; Android rejects a concurrent call. */
  shareExportFile(file: ExportFile): Promise<void>;
  /** The receiving app may read a file after the share sheet has closed, so this must not follow a share directly. */
  deleteExportFiles(): void;
}
