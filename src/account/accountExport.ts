import { getToday, type Logbook } from '../logbook/logbook';
import type { FileService } from '../services/files';
import type { SyncEngine } from '../sync/syncEngine';
import type { AccountService } from './accountService';

/** Sends the unsent changes if it can, then opens the share sheet with the server's ZIP archive. */
export async function shareAccountExport(
  account: AccountService,
  files: FileService,
  { logbook, syncEngine }: { logbook: Logbook; syncEngine: SyncEngine },
): Promise<void> {
  await syncEngine.requestSync();
  const archive = await account.downloadAccountExport();
  await files.shareExportFile(await files.writeExportFile(`Wegbuch_${getToday(logbook)}.zip`, archive));
}
