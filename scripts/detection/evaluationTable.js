const HEADING_BY_COUNT = {
  flaggedCount: 'Flagged',
  dangerousCount: 'Dangerous',
  refusedCount: 'Refused',
  baseRulesFlaggedCount: 'Base rules',
};
const TITLE_WIDTH = 34;
const COLUMN_WIDTH = 12;

function formatCells(title, cells) {
  return title.padEnd(TITLE_WIDTH) + cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join('');
}

function formatTotals(title, rows) {
  const sumCounts = (name) => rows.reduce((sum, row) => sum + row[name], 0);
  const rowCount = sumCounts('rowCount');
  const shares = Object.keys(HEADING_BY_COUNT).map(
    (name) => `${((100 * sumCounts(name)) / rowCount).toFixed(2)}%`,
  );
  return formatCells(title, [String(rowCount), ...shares]);
}

function groupRows(rows, field) {
  const values = [...new Set(rows.map((row) => row[field]))];
  return values.map((value) => [value, rows.filter((row) => row[field] === value)]);
}

/** Formats outcome counts as a text table, with a line for each group and each of its sources. */
export function formatEvaluationTable(rows) {
  const lines = groupRows(rows, 'group').flatMap(([group, rowsOfGroup]) => [
    formatTotals(group, rowsOfGroup),
    ...groupRows(rowsOfGroup, 'source')
      .map(([source, rowsOfSource]) => formatTotals(`  ${source}`, rowsOfSource))
      .sort(),
  ]);
  return [formatCells('', ['Rows', ...Object.values(HEADING_BY_COUNT)]), ...lines].join('\n');
}
