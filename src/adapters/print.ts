import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { A4_SIZE_POINTS, type PrintService } from '../services/print';
import { prepareExportFile } from './files';

export const print: PrintService = {
  async printToExportFile(name, { html, orientation }) {
    // Without textZoom, Android applies the system font scale, and the text no longer fits its pages.
    const printedFile = await printToFileAsync({ html, ...A4_SIZE_POINTS[orientation], textZoom: 100 });
    const file = prepareExportFile(name);
    await new File(printedFile.uri).move(file);
    return { name, uri: file.uri };
  },
};
