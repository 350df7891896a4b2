import type { ExportFile } from './files';

export type PageOrientation = 'portrait' | 'landscape';

export const A4_SIZE_POINTS: Record<PageOrientation, { width: number; height: number }> = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};

/** `html` is self-contained and draws its own page margins. */
export interface PrintDocument {
  html: string;
  orientation: PageOrientation;
}

export interface PrintService {
  /** Prints `document` on A4 pages into the export file `name`. */
  printToExportFile(name: string, document: PrintDocument): Promise<ExportFile>;
}
