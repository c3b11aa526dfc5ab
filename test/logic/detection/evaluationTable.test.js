import { formatEvaluationTable } from '../../../scripts/detection/evaluationTable.js';

test('a group’s shares weigh each source by its row count', () => {
  const counts = { group: 'Scams', dangerousCount: 1, refusedCount: 0, baseRulesFlaggedCount: 2 };
  const table = formatEvaluationTable([
    { ...counts, source: 'small', rowCount: 10, flaggedCount: 10 },
    { ...counts, source: 'large', rowCount: 40, flaggedCount: 20 },
  ]);
  expect(
    table
      .split('\n')
      .slice(1)
      .map((line) => line.trim().split(/ +/)),
  ).toEqual([
    ['Scams', '50', '60.00%', '4.00%', '0.00%', '8.00%'],
    ['large', '40', '50.00%', '2.50%', '0.00%', '5.00%'],
    ['small', '10', '100.00%', '10.00%', '0.00%', '20.00%'],
  ]);
});
