import { PERIOD_LABELS } from '../../constants/labels';

/** Returns "today", "this week" or "this month", for the end of a sentence. */
export function getPeriodText(period) {
  return PERIOD_LABELS[period].label.toLowerCase();
}
