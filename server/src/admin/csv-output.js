import { open, rm } from 'node:fs/promises';
import Papa from 'papaparse';
import { OperatorError } from '../operator-error.js';

export const BYTE_ORDER_MARK = '\ufeff';
const OWNER_ONLY_MODE = 0o600;
// Papa's default pattern misses a value of several lines, and the full-width signs.
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;

/** Returns CSV lines. A value that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsvRows(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: '\r\n' })}\r\n`;
}

/**
 * Runs `run(writeText)`. The first `writeText` creates `filePath`, readable by its owner alone.
 * The file is deleted if `run` fails, and an existing file is never overwritten.
 */
export async function withOutputFile(filePath, run) {
  let file;
  async function writeText(text) {
    file ??= await open(filePath, 'wx', OWNER_ONLY_MODE).catch((error) => {
      throw new OperatorError(`Cannot create the output file: ${error.message}`);
    });
    await file.appendFile(text);
  }
  try {
    return await run(writeText);
  } catch (error) {
    if (file) await rm(filePath);
    throw error;
  } finally {
    await file?.close();
  }
}
