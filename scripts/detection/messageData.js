import { readFileSync } from 'node:fs';
import path from 'node:path';

import { assignTemplateKeys } from './messageTemplates.js';
import { getSplit } from './split.js';

const DATA_FILES = ['messages.jsonl', 'everyday-messages.jsonl'];
const EXAMPLE_FILES = [
  { name: 'genuine-marketing', label: 'legit', split: 'train' },
  { name: 'genuine-notices', label: 'legit', split: 'train' },
  { name: 'genuine-personal', label: 'legit', split: 'train' },
  { name: 'scams', label: 'scam', split: 'train' },
  { name: 'test-genuine', label: 'legit', split: 'test' },
  { name: 'test-scams', label: 'scam', split: 'test' },
];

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
  const exampleRows = EXAMPLE_FILES.flatMap(({ name, label, split }) =>
    readLines(new URL(`messageExamples/${name}.txt`, import.meta.url)).map((text) => ({
      label,
      source: `examples-${name}`,
      text,
      split,
    })),
  );
  return [...assignSplits(dataRows), ...exampleRows];
}
