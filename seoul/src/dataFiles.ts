import { readFileSync } from 'node:fs';

import { type Info, parse } from 'csv-parse/sync';
import { z } from 'zod';

/** A fault in the data folder, worded for the person who will mend it. */
export class DataError extends Error {}

const featureCollection = z.object({ features: z.array(z.unknown()) });

export function readTable<Row extends z.ZodObject>(file: string, row: Row): z.output<Row>[] {
  const records = blaming(file, () =>
    parse<{ record: unknown; info: Info }>(readText(file), {
      columns: (header: string[]) => columnsOf(header, Object.keys(row.shape)),
      record_delimiter: ['\r\n', '\n', '\r'],
      info: true,
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    }),
  );
  if (records.length === 0) throw new DataError(`${file}: it has no rows`);
  return records.map(({ record, info }) => checked(`${file}, row ${info.lines}`, row, record));
}

export function readFeatures<Feature>(file: string, feature: z.ZodType<Feature>): Feature[] {
  const json: unknown = blaming(file, () => JSON.parse(readText(file)));
  const { features } = checked(file, featureCollection, json);
  return features.map((value, index) => checked(`${file}, feature ${index + 1}`, feature, value));
}

export function readBytes(file: string): Buffer {
  return blaming(file, () => readFileSync(file));
}

function readText(file: string): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)).normalize('NFC');
}

function columnsOf(header: string[], needed: string[]): string[] {
  const columns = header.map((name) => name.toLowerCase());
  const missing = needed.filter((name) => !columns.includes(name));
  if (missing.length > 0) {
    throw new Error(`row 1 must name these columns, with commas between: ${missing.join(', ')}`);
  }
  return columns;
}

function blaming<Result>(file: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw new DataError(`${file}: ${(error as Error).message}`);
  }
}

function checked<Schema extends z.ZodType>(
  where: string,
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;

  const faults = result.error.issues.slice(0, 3).map(({ path, input, message }) => {
    const found = input === undefined ? 'missing' : JSON.stringify(input).slice(0, 60);
    return `${path.join('.') || 'it'} is ${found} (${message})`;
  });
  throw new DataError(`${where}: ${faults.join('; ')}`);
}
