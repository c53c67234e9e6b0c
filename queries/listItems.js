// Pure parts of `useRecordList`.
import { getPeriodRange } from '@swagat/rules';

function compareText(left, right) {
  return Number(left > right) - Number(left < right);
}

/** Returns a comparison by an ISO timestamp and then by id, as the server sorts. */
export function createComparison(getTimestamp, direction) {
  const sign = direction === 'newestFirst' ? -1 : 1;
  return (left, right) =>
    sign * (compareText(getTimestamp(left), getTimestamp(right)) || compareText(left.id, right.id));
}

/** Returns a test of whether a timestamp is in the current `period`; without one, all pass. */
export function createPeriodTest(period, timeZone) {
  if (!period) return () => true;
  const { start, end } = getPeriodRange(period, new Date(), timeZone);
  return (timestamp) =>
    Boolean(timestamp) && new Date(timestamp) >= start && new Date(timestamp) < end;
}

/** Returns the matching records that are on the phone. */
export function listStoredItems({ records, resources, matches, compare }) {
  return resources
    .flatMap((resource) => [...records[resource].values()])
    .filter(matches)
    .sort(compare);
}

/**
 * Returns the server's pages, corrected by what the phone knows: changed records are updated,
 * removed or inserted. A record past the last page is left for the page that will hold it.
 * @param options.canInsert Tells whether a record that the pages lack may be newer than they are.
 */
export function listPagedItems({
  records,
  resources,
  matches,
  compare,
  pageItems,
  hasNextPage,
  canInsert,
}) {
  const fetchedById = new Map(pageItems.map((item) => [item.id, item]));
  const lastItem = hasNextPage ? pageItems[pageItems.length - 1] : null;

  function isListed(record) {
    const fetched = fetchedById.get(record.id);
    if (fetched) return record === fetched || matches(record);
    return canInsert(record) && matches(record) && (!lastItem || compare(record, lastItem) < 0);
  }

  return listStoredItems({ records, resources, matches: isListed, compare });
}
