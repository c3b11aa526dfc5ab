import { readFileSync } from 'node:fs';
import path from 'node:path';

import { assignTemplateKeys } from './messageTemplates.js';
import { getSplit } from './split.js';

const DATA_FILES = ['messages.jsonl', 'everyday-messages.jsonl'];
const LABELS_BY_EXAMPLE_FILE = {
  'genuine-marketing': 'legit',
  'genuine-notices': 'legit',
  scams: 'scam',
};

function readLines(filePath) {
  return readFileSync(filePath, 'utf8').trim().split('\n');
}

function assignSplits(rows) {
  const templateKeys = assignTemplateKeys(rows.map(({ text }) => text));
  return rows.map((row, index) => ({ ...row, split: getSplit(templateKeys[index]) }));
}

/**
 * Returns the labelled messages in `dataDirectory` and the model-written examples in this
 * repository, as `{ label, source, text, split }`.
 */
export function loadMessages(dataDirectory) {
  const dataRows = DATA_FILES.flatMap((fileName) =>
    readLines(path.join(dataDirectory, fileName)).map((line) => JSON.parse(line)),
  );
  const exampleRows = Object.entries(LABELS_BY_EXAMPLE_FILE).flatMap(([name, label]) =>
    readLines(new URL(`messageExamples/${name}.txt`, import.meta.url)).map((text) => ({
      label,
      source: `examples-${name}`,
      text,
    })),
  );
  // Split apart, so that editing an example never moves a row of the data to another split.
  return [...assignSplits(dataRows), ...assignSplits(exampleRows)];
}
