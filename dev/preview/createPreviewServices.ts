import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createSqlJsDatabases } from '../fakes/sqlJsDatabases';
import { exposeControls } from './exposeControls';
import { presentSharedFile } from './presentSharedFile';
import { createPreviewClock, type PreviewClock } from './previewClock';
import { previewDateTimePicker } from './previewDateTimePicker';

const STORAGE_KEY = 'wegbuch-preview';

export type PreviewServices = FakeServices<PreviewClock>;

interface PreviewSnapshot {
  clockOffsetMs: number;
  databaseFiles: [name: string, content: string][];
  secureItems: [key: string, value: string][];
}

// One character per byte is the most compact form that localStorage holds without a library.
function encodeBytes(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

function decodeBytes(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Builds the fakes of the browser preview. Their data survives a reload in localStorage. */
export async function createPreviewServices(apiUrl: string): Promise<PreviewServices> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  const snapshot: Partial<PreviewSnapshot> = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  const files = new Map(snapshot.databaseFiles?.map(([name, content]) => [name, decodeBytes(content)]));
  const testOptions = window.wegbuchTestOptions;
  const services = createFakeServices({
    apiUrl: testOptions?.apiUrl ?? apiUrl,
    clock: createPreviewClock(snapshot.clockOffsetMs ?? testOptions?.clockOffsetMs ?? 0),
    databases: createSqlJsDatabases(sqlJs, files),
    device: { languageCode: new Intl.Locale(navigator.language).language, ...testOptions?.device },
  });
  services.secureStore.items = new Map(snapshot.secureItems);
  services.files.onShare = presentSharedFile;
  Object.assign(services.dateTimePicker, previewDateTimePicker);

  window.addEventListener('pagehide', () => {
    const nextSnapshot: PreviewSnapshot = {
      clockOffsetMs: services.clock.offsetMs,
      databaseFiles: [...services.databases.exportFiles()].map(([name, bytes]) => [name, encodeBytes(bytes)]),
      secureItems: [...services.secureStore.items],
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(nextSnapshot));
  });
  exposeControls(services);
  return services;
}
