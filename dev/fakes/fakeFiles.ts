import type { FileService } from '../../src/services/files';

export interface FakeFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeFiles extends FileService {
  /** The export files that currently exist, by name. */
  storedFiles: Map<string, FakeFile>;
  /** Every file that was passed to the share sheet, oldest first. */
  sharedFiles: FakeFile[];
  /** While true, writes reject. */
  isStorageFull: boolean;
  onShare?(file: FakeFile): void;
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    storedFiles: new Map(),
    sharedFiles: [],
    isStorageFull: false,
    async writeExportFile(name, content) {
      if (files.isStorageFull) throw new Error(`Cannot write ${name}: no space left on device`);
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : Uint8Array.from(content);
      files.storedFiles.set(name, { name, bytes });
      return { name, uri: `memory:///exports/${name}` };
    },
    async shareExportFile({ name }) {
      const file = files.storedFiles.get(name);
      if (!file) throw new Error(`Cannot share ${name}: the file does not exist`);
      files.sharedFiles.push(file);
      files.onShare?.(file);
    },
    deleteExportFiles: () => files.storedFiles.clear(),
  };
  return files;
}
