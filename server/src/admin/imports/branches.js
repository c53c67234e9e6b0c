import { parseBranchCodeCell, parseNameCell } from './cells.js';
import { getBranchesByCode, upsertRecords } from './queries.js';
import { chooseAction } from './run-import.js';

/** Returns the error for an unknown `code` that is a known one without its leading zeros. */
export function describeLostZeros(code, branchesByCode) {
  if (!/^\d+$/.test(code)) return undefined;
  const paddedCode = new RegExp(`^0+${code}$`);
  const knownCode = [...branchesByCode.keys()].find((candidate) => paddedCode.test(candidate));
  return (
    knownCode && `looks like ${knownCode} without its leading zeros. Format the column as Text`
  );
}

export const branchImporter = {
  resource: 'branches',
  columns: { code: parseBranchCodeCell, name: parseNameCell, city: parseNameCell },
  getKey: ({ code }) => code,

  async plan(client, rows) {
    const branchesByCode = await getBranchesByCode(client);
    return rows.map(({ values: { code, name, city } }) => {
      const existing = branchesByCode.get(code);
      const error = !existing && describeLostZeros(code, branchesByCode);
      if (error) return { column: 'code', error };
      const isEqual = (branch) => branch.name === name && branch.city === city;
      return { action: chooseAction(existing, isEqual) };
    });
  },

  async write(client, rows) {
    const records = rows.map(({ values }) => values);
    const branches = await upsertRecords(client, 'branches', records, { keyColumn: 'code' });
    return branches.map(({ id }) => ({ resource: 'branches', id, fields: ['name', 'city'] }));
  },
};
