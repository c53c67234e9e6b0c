// Reads a CSV file as a spreadsheet saves it. Row numbers are those that the spreadsheet shows.
import { readFile } from 'node:fs/promises';
import { isBlank, normalizeText } from '@swagat/rules';
import Papa from 'papaparse';
import { OperatorError } from '../../operator-error.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;

async function readText(filePath) {
  const bytes = await readFile(filePath).catch((error) => {
    throw new OperatorError(`Cannot read the file: ${error.message}`);
  });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(`${filePath} is not UTF-8 text. Save it as "CSV UTF-8".`);
  }
}

/** Makes "Branch Code", "branch_code" and "BRANCH-CODE *" equal. */
function normalizeHeading(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function listMissingColumns(cells, columnNames) {
  const headings = cells.map(normalizeHeading);
  return columnNames.filter((name) => !headings.includes(normalizeHeading(name)));
}

/** The header is the first row that, with some delimiter, names every column. */
function findHeader(text, columnNames) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map((cells, index) => ({
      delimiter,
      cells,
      index,
      missingNames: listMissingColumns(cells, columnNames),
    })),
  );
  const [closest] = candidates.sort((a, b) => a.missingNames.length - b.missingNames.length);
  if (closest?.missingNames.length === 0) return closest;

  const expectation = `The header row must name the columns ${columnNames.join(', ')}.`;
  const isPartialMatch = closest?.missingNames.length < columnNames.length;
  throw new OperatorError(
    isPartialMatch
      ? `Row ${closest.index + 1} lacks ${closest.missingNames.join(', ')}. ${expectation}`
      : `No header in the first ${HEADER_SEARCH_ROW_COUNT} rows. ${expectation}`,
  );
}

function findColumnIndex(header, name) {
  const headings = header.cells.map(normalizeHeading);
  const index = headings.indexOf(normalizeHeading(name));
  if (index !== headings.lastIndexOf(normalizeHeading(name))) {
    throw new OperatorError(`Row ${header.index + 1} names the column ${name} twice.`);
  }
  return index;
}

/** Reporting tools write ="0012" to keep a spreadsheet from reading text as a number. */
function readCell(text) {
  return normalizeText(text).replace(/^="(.*)"$/, '$1');
}

function countCells(cells) {
  return cells.findLastIndex((cell) => !isBlank(cell)) + 1;
}

/**
 * Returns `{ rowNumber, cells }` for each data row, with `cells` keyed by `columnNames`. It skips
 * rows above the header, blank rows, repeated headers and other columns.
 */
export async function readTable(filePath, columnNames) {
  const text = (await readText(filePath)).replace(/\r\n?/g, '\n');
  const header = findHeader(text, columnNames);
  const columnIndexes = columnNames.map((name) => [name, findColumnIndex(header, name)]);
  const headerCellCount = countCells(header.cells);

  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter });
  if (errors.length > 0) {
    throw new OperatorError(`Row ${errors[0].row + 1} has an unmatched quotation mark.`);
  }

  const rows = [];
  for (const [index, cells] of data.entries()) {
    const cellCount = countCells(cells);
    if (index <= header.index || cellCount === 0) continue;
    if (listMissingColumns(cells, columnNames).length === 0) continue;
    if (cellCount > headerCellCount) {
      throw new OperatorError(
        `Row ${index + 1} has ${cellCount} cells, but the header has ${headerCellCount}. ` +
          `Put quotation marks around a value that contains ${JSON.stringify(header.delimiter)}.`,
      );
    }
    const entries = columnIndexes.map(([name, cellIndex]) => [name, readCell(cells[cellIndex])]);
    rows.push({ rowNumber: index + 1, cells: Object.fromEntries(entries) });
  }
  if (rows.length === 0) throw new OperatorError('The file has no rows below its header.');
  return rows;
}
