import { createComparison, listPagedItems } from '../../queries/listItems';
import { indexRecords } from '../../sync/records';

const createLead = (day, fields) => ({ id: `day-${day}`, createdAt: `2030-01-0${day}`, ...fields });
const PAGE_ITEMS = [createLead(5), createLead(3)];

/** Returns the ids of the list of leads that are not lost, given the leads that the phone knows. */
function listIds(leads, options) {
  return listPagedItems({
    records: indexRecords({ leads }),
    resources: ['leads'],
    matches: ({ status }) => status !== 'lost',
    compare: createComparison(({ createdAt }) => createdAt, 'newestFirst'),
    pageItems: PAGE_ITEMS,
    hasNextPage: true,
    canInsert: ({ syncState }) => Boolean(syncState),
    ...options,
  }).map(({ id }) => id);
}

test("an unsent record is inserted in the server's order", () => {
  const leads = [...PAGE_ITEMS, createLead(4, { syncState: 'unsent' })];

  expect(listIds(leads)).toEqual(['day-5', 'day-4', 'day-3']);
});

test('an unsent record past the loaded pages is listed only after the last page', () => {
  const leads = [...PAGE_ITEMS, createLead(1, { syncState: 'unsent' })];

  expect(listIds(leads)).not.toContain('day-1');
  expect(listIds(leads, { hasNextPage: false })).toContain('day-1');
});

test("a stored record that the server's page lacks is left out", () => {
  expect(listIds([...PAGE_ITEMS, createLead(4)])).toEqual(['day-5', 'day-3']);
});

test('a row that no longer matches after a change on the phone is removed', () => {
  expect(listIds([createLead(5, { status: 'lost' }), PAGE_ITEMS[1]])).toEqual(['day-3']);
});

test('a row that was deleted on the phone is removed', () => {
  expect(listIds([PAGE_ITEMS[0]])).toEqual(['day-5']);
});
