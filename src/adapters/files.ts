import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { FileService } from '../services/files';

const SHARING_OPTIONS_BY_EXTENSION: Record<string, SharingOptions> = {
  '.csv': { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  '.zip': { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Returns the location of the export file `name`, at which no file exists. */
export function prepareExportFile(name: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  if (file.exists) file.delete();
  return file;
}

export const files: FileService = {
  async writeExportFile(name, content) {
    const file = prepareExportFile(name);
    file.create();
    file.write(content);
    return { name, uri: file.uri };
  },
  shareExportFile: ({ name, uri }) =>
    shareAsync(uri, { ...SHARING_OPTIONS_BY_EXTENSION[Paths.extname(name)], dialogTitle: name }),
  deleteExportFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
