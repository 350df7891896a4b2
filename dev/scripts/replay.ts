import sumBy from 'lodash/sumBy';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Trip } from '../../src/domain/trip';
import { recordFixes } from '../drives/recordFixes';
import { parseTrace } from '../drives/traceFile';

const USAGE = 'Usage: npm run replay -- FILE… | --manifest FILE';

const manifestSchema = z.array(
  z.object({
    file: z.string(),
    expected_trip_count: z.number(),
    reference_km: z.number().nullable(),
    max_error_percent: z.number().nullable(),
  }),
);

type ManifestEntry = z.infer<typeof manifestSchema>[number];

function reportFailure(filePath: string, error: unknown): void {
  const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
  console.error(`${filePath}: ${reason}`);
  process.exitCode = 1;
}

async function replayFile(filePath: string): Promise<Trip[]> {
  const trips = await recordFixes(parseTrace(readFileSync(filePath, 'utf8')));
  const summaries = trips.map(({ startAt, endAt, gpsKm }) => ({
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(endAt).toISOString(),
    gpsKm,
  }));
  console.log(JSON.stringify({ filePath, trips: summaries }));
  return trips;
}

function checkTrips(trips: Trip[], entry: ManifestEntry): void {
  const { expected_trip_count: expectedCount, reference_km: referenceKm, max_error_percent: maxErrorPercent } = entry;
  if (trips.length !== expectedCount) throw new Error(`found ${trips.length} trips; expected ${expectedCount}`);
  if (referenceKm === null || maxErrorPercent === null) return;
  const totalKm = sumBy(trips, ({ gpsKm }) => gpsKm);
  if (Math.abs(totalKm / referenceKm - 1) * 100 > maxErrorPercent) {
    throw new Error(`measured ${totalKm.toFixed(1)} km; expected ${referenceKm} km within ${maxErrorPercent} %`);
  }
}

async function replayManifest(manifestPath: string): Promise<void> {
  for (const entry of manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')))) {
    const filePath = path.join(path.dirname(manifestPath), entry.file);
    await replayFile(filePath)
      .then((trips) => checkTrips(trips, entry))
      .catch((error) => reportFailure(filePath, error));
  }
}

async function runReplay(): Promise<void> {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { manifest: { type: 'string' } } });
  const { manifest } = values;
  if (!manifest && positionals.length === 0) throw new Error('No file given');
  if (manifest) await replayManifest(manifest).catch((error) => reportFailure(manifest, error));
  for (const filePath of positionals) await replayFile(filePath).catch((error) => reportFailure(filePath, error));
}

runReplay().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
