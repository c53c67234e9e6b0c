import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTable } from '../src/admin/imports/read-table.js';
import { createProgressReporter } from '../src/admin/progress.js';
import { createTemporaryPath, writeTemporaryFile } from './support/admin.js';

const COLUMN_NAMES = ['branch_code', 'name'];

function readContent(content) {
  return readTable(writeTemporaryFile(content), COLUMN_NAMES);
}

for (const [description, content] of Object.entries({
  'a byte order mark and CRLF': '\ufeffbranch_code,name\r\n0012,"किला, Fort"\r\n',
  'CR line ends': 'branch_code,name\r0012,"किला, Fort"\r',
  semicolons: 'branch_code;name\n0012;किला, Fort',
  tabs: 'branch_code\tname\n0012\tकिला, Fort',
  'a separator hint': 'sep=;\nbranch_code;name\n0012;किला, Fort',
  'headings in another case and order': 'NAME,Branch Code *\n"किला, Fort",0012',
  'title rows': 'Branches, as of March;\n;\nbranch_code;name\n0012;किला, Fort',
  'blank rows': 'branch_code,name\n\n , \n0012,"किला, Fort"\n,,\n',
  'other columns': 'S.No,branch_code,zone,name,,\n1,0012,West,"किला, Fort",,',
  'a repeated header': 'branch_code,name\n0012,"किला, Fort"\nbranch_code,name',
  'padding and invisible characters': 'branch_code,name\n\u00a00012\u200b ," किला, Fort"',
  'a text formula': 'branch_code,name\n"=""0012""","किला, Fort"',
})) {
  test(`a file with ${description} is read`, async () => {
    const rows = await readContent(content);
    assert.deepEqual(
      rows.map(({ cells }) => cells),
      [{ branch_code: '0012', name: 'किला, Fort' }],
    );
  });
}

test("row numbers are the spreadsheet's, across blank rows and multi-line cells", async () => {
  const rows = await readContent('Title\nbranch_code,name\nA,"two\nlines"\n\nB,Fort');
  assert.deepEqual(
    rows.map(({ rowNumber }) => rowNumber),
    [3, 5],
  );
});

for (const [description, content, message] of [
  ['a legacy code page', Buffer.from('branch_code,name\nA,Café', 'latin1'), /"CSV UTF-8"/],
  ['UTF-16', Buffer.from('\ufeffbranch_code,name', 'utf16le'), /"CSV UTF-8"/],
  ['no content', '', /No header/],
  ['only a header', 'branch_code,name\n', /no rows/],
  ['a missing column', 'branch_code,title\nA,Fort', /Row 1 lacks name/],
  ['a repeated column', 'branch_code,name,Name\nA,Fort,Main', /name twice/],
  ['an unquoted comma', 'branch_code,name\nA,Fort, Main', /Row 2 has 3 cells/],
  ['an unclosed quotation mark', 'branch_code,name\nA,Fort\nB,"Main\nC,Park', /Row 3 has an unm/],
]) {
  test(`a file with ${description} is refused with that cause`, async () => {
    await assert.rejects(readContent(content), { name: 'OperatorError', message });
  });
}

test('a missing file is refused with its path', async () => {
  const filePath = createTemporaryPath();
  await assert.rejects(readTable(filePath, COLUMN_NAMES), ({ message }) =>
    message.includes(filePath),
  );
});

test('progress is printed at most once a second', () => {
  const lines = [];
  let nowMs = 0;
  const reportProgress = createProgressReporter(
    (line) => lines.push(line),
    () => nowMs,
  );

  for (nowMs of [500, 1000, 1500, 2000]) reportProgress('Writing kits', nowMs, 3000);

  assert.deepEqual(lines, ['Writing kits: 1000 of 3000', 'Writing kits: 2000 of 3000']);
});
