import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { createExportFiles } from '../../src/exports/createExportFiles';
import { DEFAULT_EXPORT_SWITCHES, type ExportOptions } from '../../src/exports/exportOptions';
import { getCalendarPeriod } from '../../src/domain/periods';
import { createI18n } from '../../src/i18n/createI18n';
import { getToday, openLogbook } from '../../src/logbook/logbook';
import { listPlainRecords } from '../../src/logbook/records/records';
import { addDemoRecords } from '../demo/addDemoRecords';
import { createChromiumPrint } from '../fakes/chromiumPrint';
import { createNodeServices } from '../fakes/createNodeServices';
import { findChromiumPath } from './environment';

/** Writes the last full calendar year of the demo data in German, with one DATEV file per demo company. */
async function exportSamples(outputDirectory: string): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  const { clock, createId, databases, device, files } = await createNodeServices();
  const database = databases.openDatabase('samples', 'default');
  const logbook = openLogbook({ database, clock, createId, device: { id: createId(), name: device.name } });
  addDemoRecords(logbook, clock);

  const companyIds = listPlainRecords(logbook, 'companies').map(({ id }) => id);
  const range = getCalendarPeriod('year', getToday(logbook), -1);
  const samples: Pick<ExportOptions, 'format' | 'companyId'>[] = [
    { format: 'logbook', companyId: null },
    { format: 'csv', companyId: null },
    ...companyIds.map((companyId) => ({ format: 'datev' as const, companyId })),
    { format: 'receipt', companyId: companyIds[0] ?? null },
  ];

  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const services = { files, print: createChromiumPrint(browser, files) };
    const dependencies = { logbook, i18n: createI18n('de'), services };
    for (const sample of samples) {
      await createExportFiles(dependencies, { ...DEFAULT_EXPORT_SWITCHES, ...sample, range, language: 'de' });
    }
  } finally {
    await browser.close();
  }

  for (const { name, bytes } of files.storedFiles.values()) {
    writeFileSync(path.join(outputDirectory, name), bytes);
    console.log(path.join(outputDirectory, name));
  }
}

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument) {
  // npm runs scripts in the project root; INIT_CWD is the directory that the command was typed in.
  exportSamples(path.resolve(process.env.INIT_CWD ?? '.', directoryArgument)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
} else {
  console.error('Usage: npm run export:samples -- DIRECTORY');
  process.exitCode = 2;
}
