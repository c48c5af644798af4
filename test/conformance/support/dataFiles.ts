import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readDataFile(fileName: string) {
  const directory = process.env.LANGUAGES_DATA_DIRECTORY;
  assert.ok(directory, 'LANGUAGES_DATA_DIRECTORY is not set. Run "npm run test:conformance -- DATA_DIRECTORY".');
  return new TextDecoder().decode(readFileSync(path.join(directory, fileName)));
}

/** Reads the named columns of a TSV file, which has a header line and no quoting. */
export function readTable<Column extends string>(fileName: string, columns: Column[]) {
  const [header = [], ...rows] = readDataFile(fileName)
    .split(/\r?\n/)
    .filter((line) => line !== '')
    .map((line) => line.split('\t'));
  assert.ok(rows.length > 0, `${fileName} has no rows`);
  for (const column of columns) assert.ok(header.includes(column), `${fileName} has no column "${column}"`);
  return rows.map(
    (fields) =>
      Object.fromEntries(columns.map((column) => [column, fields[header.indexOf(column)]])) as Record<Column, string>,
  );
}
