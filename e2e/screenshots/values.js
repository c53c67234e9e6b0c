const DAY_MS = 24 * 60 * 60 * 1000;

export const LONG_NAME = 'Venkata Satya Suryanarayana Subrahmanyam Chakravarthy Krishnamurthy';

export const getRelativeTime = (dayCount) => new Date(Date.now() + dayCount * DAY_MS);
