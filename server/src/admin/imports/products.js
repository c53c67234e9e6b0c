import { isDeepStrictEqual } from 'node:util';
import { ACCOUNT_TYPES, PRODUCT_CATEGORIES } from '@swagat/rules';
import { PRODUCT_ID_MAX_LENGTH } from '../../http/schemas.js';
import { listProducts } from '../../products/queries.js';
import { createChoiceParser, describeIdentifierError, parseNameCell } from './cells.js';
import { upsertRecords } from './queries.js';
import { chooseAction } from './run-import.js';

const WITHDRAWN = 'withdrawn';

function parseProductCodeCell(text) {
  const value = text.toLowerCase();
  const isValid = /^[a-z0-9][a-z0-9_-]*$/.test(value) && value.length <= PRODUCT_ID_MAX_LENGTH;
  const rule = `must be 1 to ${PRODUCT_ID_MAX_LENGTH} letters, digits, "-" or "_"`;
  return isValid ? { value } : { error: describeIdentifierError(text, rule) };
}

/** Withdrawal requires a keyword, so that a blank cell cannot withdraw a product. */
function parseAccountTypesCell(text) {
  const list = text.toLowerCase();
  if (list === WITHDRAWN) return { value: [] };
  if (list === 'both') return { value: ACCOUNT_TYPES };
  const words = list.split(/[\s,;|/&+]+/).filter((word) => word && word !== 'and');
  if (words.length > 0 && words.every((word) => ACCOUNT_TYPES.includes(word))) {
    return { value: ACCOUNT_TYPES.filter((type) => words.includes(type)) };
  }
  return { error: `must be ${ACCOUNT_TYPES.join(', ')}, both or ${WITHDRAWN}` };
}

export const productImporter = {
  resource: 'products',
  columns: {
    code: parseProductCodeCell,
    name: parseNameCell,
    category: createChoiceParser(PRODUCT_CATEGORIES),
    account_types: parseAccountTypesCell,
  },
  getKey: ({ code }) => code,

  async plan(client, rows) {
    const productsById = new Map((await listProducts(client)).map((row) => [row.id, row]));
    return rows.map(({ values: { code: id, name, category, account_types: accountTypes } }) => {
      const isEqual = (product) => isDeepStrictEqual(product, { id, name, category, accountTypes });
      const action = chooseAction(productsById.get(id), isEqual);
      const isNewlyWithdrawn = action !== 'unchanged' && accountTypes.length === 0;
      return { action, note: isNewlyWithdrawn ? WITHDRAWN : undefined };
    });
  },

  async write(client, rows) {
    const records = rows.map(({ values: { code, ...columns } }) => ({ id: code, ...columns }));
    await upsertRecords(client, 'products', records, { keyColumn: 'id' });
    const fields = ['name', 'category', 'account_types'];
    return records.map(({ id }) => ({ resource: 'products', id, fields }));
  },
};
