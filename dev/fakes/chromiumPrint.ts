import type { Browser } from '@playwright/test';
import type { FileService } from '../../src/services/files';
import type { PrintService } from '../../src/services/print';

/** Prints real PDFs with Chromium, the engine of Android's WebView. Like the WebView, it runs no scripts. */
export function createChromiumPrint(browser: Browser, files: FileService): PrintService {
  return {
    async printToExportFile(name, { html }) {
      const page = await browser.newPage({ javaScriptEnabled: false });
      await page.setContent(html);
      const bytes = await page.pdf({ preferCSSPageSize: true });
      await page.close();
      return files.writeExportFile(name, bytes);
    },
  };
}
