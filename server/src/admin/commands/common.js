export const DRY_RUN_OPTION = ['--dry-run', 'show what would change, and change nothing'];
export const CHANGE_BRANCH_OPTION = ['--change-branch', 'allow --to to be in another branch'];

const LABELS_BY_RESOURCE = { instakits: 'kits', followUps: 'follow-ups' };

/** Returns, for example, "leads 2, drafts 0". */
export function formatCounts(countsByName) {
  return Object.entries(countsByName)
    .map(([name, count]) => `${LABELS_BY_RESOURCE[name] ?? name} ${count}`)
    .join(', ');
}

/** @param rows Arrays of strings, the first being the headings. */
export function formatTable(rows) {
  const widths = rows[0].map((heading, index) =>
    rows.reduce((width, cells) => Math.max(width, cells[index].length), 0),
  );
  const formatRow = (cells) => cells.map((cell, index) => cell.padEnd(widths[index])).join('  ');
  return rows.map((cells) => formatRow(cells).trimEnd()).join('\n');
}

export function printOutcome({ print }, isDryRun, text) {
  print(isDryRun ? `Dry run, nothing was changed. ${text}` : text);
}
