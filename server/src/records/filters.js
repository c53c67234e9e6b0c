import { getPeriodRange, parseSearch } from '@swagat/rules';
import { raw, sql } from '../database/sql.js';

function matchSubstring(column, text) {
  return sql`strpos(${raw(column)}, ${text}) > 0`;
}

/** The SQL form of `matchesSearch` in @swagat/rules. Returns null for blank `searchText`. */
export function matchSearch(table, searchText) {
  const search = parseSearch(searchText);
  if (!search) return null;
  const matchesName = matchSubstring(`${table}.search_name`, search.nameText);
  if (!search.digits) return matchesName;
  return sql`(${matchesName} OR ${matchSubstring(`${table}.mobile`, search.digits)})`;
}

/** Returns the current `period` in the bank's time zone, or undefined without a `period`. */
export function getCurrentRange({ clock, config }, period) {
  return period && getPeriodRange(period, clock.now(), config.timeZone);
}

export function matchRange(column, { start, end }) {
  return sql`${raw(column)} >= ${start} AND ${raw(column)} < ${end}`;
}
