const REPORT_INTERVAL_MS = 1000;

/** Returns `reportProgress(label, doneCount, totalCount?)`, which prints at most once a second. */
export function createProgressReporter(print, getTimeMs = Date.now) {
  let lastReportMs = getTimeMs();
  return (label, doneCount, totalCount) => {
    if (getTimeMs() - lastReportMs < REPORT_INTERVAL_MS) return;
    lastReportMs = getTimeMs();
    print(`${label}: ${doneCount}${totalCount === undefined ? '' : ` of ${totalCount}`}`);
  };
}
