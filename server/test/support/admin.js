import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { createProgram } from '../../src/admin/program.js';
import { dumpTables } from './database-dump.js';

export const OPERATOR_NAME = 'test-operator';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'swagat-files-'));
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true }));

/** Returns an unused path in a directory that is deleted when the process ends. */
export function createTemporaryPath() {
  return join(temporaryDirectory, randomUUID());
}

export function writeTemporaryFile(content) {
  const filePath = createTemporaryPath();
  writeFileSync(filePath, content);
  return filePath;
}

export function getSamplePath(name) {
  return fileURLToPath(new URL(`../../src/admin/samples/${name}.csv`, import.meta.url));
}

export function readCsvRecords(filePath) {
  return Papa.parse(readFileSync(filePath, 'utf8'), { header: true, skipEmptyLines: true }).data;
}

/** Runs an operator command in this process, with `context`, and returns what it printed. */
export async function runAdminCommand({ context }, ...commandArguments) {
  const lines = [];
  const operator = {
    operatorName: OPERATOR_NAME,
    print: (text) => lines.push(text),
    reportProgress: () => {},
  };
  const program = createProgram((run) => run({ ...context, ...operator }));
  await program.parseAsync(commandArguments, { from: 'user' });
  return lines.join('\n');
}

/** Runs `import-<kind>` on a file of `lines`. */
export function importLines(server, kind, lines, ...options) {
  return runAdminCommand(
    server,
    `import-${kind}`,
    writeTemporaryFile(lines.join('\n')),
    ...options,
  );
}

/** Returns the names of the tables in which any of `texts` occurs, in any case. */
export async function listTablesContaining(pool, texts) {
  const searchTexts = texts.flatMap((text) => [
    text.toLowerCase(),
    Buffer.from(text).toString('hex'),
  ]);
  return Object.entries(await dumpTables(pool))
    .filter(([, dump]) => searchTexts.some((searchText) => dump.toLowerCase().includes(searchText)))
    .map(([table]) => table);
}

/** Returns `dumpTables` without the job queue, whose hourly job writes at any time. */
export async function dumpDataTables(pool) {
  const entries = Object.entries(await dumpTables(pool));
  return Object.fromEntries(entries.filter(([table]) => table.startsWith('public.')));
}

export async function assertChangesNothing({ pool }, run) {
  const dumpBefore = await dumpDataTables(pool);
  await run();
  assert.deepEqual(await dumpDataTables(pool), dumpBefore);
}

/** Asserts that `run` fails with an OperatorError that matches `message`, and writes nothing. */
export function assertRefused(server, run, message) {
  return assertChangesNothing(server, () =>
    assert.rejects(run, { name: 'OperatorError', message }),
  );
}
