import type { FileService } from '../../src/services/files';
import type { PrintService } from '../../src/services/print';

/** Stores the document's HTML under the requested name, where the phone stores a PDF. */
export function createFakePrint(files: FileService): PrintService {
  return { printToExportFile: (name, { html }) => files.writeExportFile(name, html) };
}
