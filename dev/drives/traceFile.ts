import { parse, type Info } from 'csv-parse/sync';
import difference from 'lodash/difference';
import { z } from 'zod';
import type { LocationFix } from '../../src/domain/detection/locationFix';

const numberCell = z.string().min(1).pipe(z.coerce.number<string>());
const optionalNumberCell = z.union([z.literal('').transform(() => null), numberCell]);

const rowSchema = z.object({
  timestamp_ms: numberCell.pipe(z.number().min(0).max(8.64e15)),
  latitude: numberCell.pipe(z.number().min(-90).max(90)),
  longitude: numberCell.pipe(z.number().min(-180).max(180)),
  speed_mps: optionalNumberCell,
  accuracy_m: optionalNumberCell,
});

type Column = keyof z.infer<typeof rowSchema>;

const EXPECTED_VALUES: Record<Column, string> = {
  timestamp_ms: 'epoch milliseconds',
  latitude: 'a number from -90 to 90',
  longitude: 'a number from -180 to 180',
  speed_mps: 'a number or an empty cell',
  accuracy_m: 'a number or an empty cell',
};

function parseHeader(cells: string[]): string[] {
  const header = cells.map((cell) => cell.toLowerCase());
  const missingColumns = difference(Object.keys(EXPECTED_VALUES), header);
  if (missingColumns.length > 0) throw new Error(`missing column ${missingColumns.join(', ')} in the header`);
  return header;
}

/** As milliseconds, a ten-digit timestamp would be in early 1970. */
function hasTimestampInSeconds({ t }: LocationFix): boolean {
  return t >= 1e9 && t < 1e10;
}

/** Parses a GPS recording in file order. An error names the line, the column and the value. */
export function parseTrace(text: string): LocationFix[] {
  if (text.trim() === '') throw new Error(`empty file; expected the header ${Object.keys(EXPECTED_VALUES).join(',')}`);
  const rows: { record: Record<Column, string>; info: Info }[] = parse(text, {
    bom: true,
    columns: parseHeader,
    delimiter: [',', ';', '\t'],
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    trim: true,
  });
  const fixes = rows.map(({ record, info }) => {
    const { data: row, error } = rowSchema.safeParse(record);
    if (error) {
      const column = error.issues[0]?.path[0] as Column;
      throw new Error(`line ${info.lines}: ${column} is "${record[column]}"; expected ${EXPECTED_VALUES[column]}`);
    }
    return {
      t: row.timestamp_ms,
      lat: row.latitude,
      lon: row.longitude,
      speed: row.speed_mps,
      accuracy: row.accuracy_m,
    };
  });
  if (fixes.length > 0 && fixes.every(hasTimestampInSeconds)) {
    throw new Error(`timestamp_ms holds epoch seconds, such as ${fixes[0]?.t}; expected epoch milliseconds`);
  }
  return fixes;
}
