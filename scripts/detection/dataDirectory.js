import { existsSync } from 'node:fs';
import path from 'node:path';

const DATA_FILE_NAMES = [
  'links.tsv',
  'everyday-links.tsv',
  'messages.jsonl',
  'everyday-messages.jsonl',
];

function exitWithMessage(message) {
  console.error(message);
  process.exit(2);
}

/** Returns the data directory named on the command line, or exits with the reason. */
export function requireDataDirectory(scriptName) {
  const [argument] = process.argv.slice(2);
  if (!argument) exitWithMessage(`Usage: npm run ${scriptName} -- DATA_DIRECTORY`);

  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  const dataDirectory = path.resolve(process.env.INIT_CWD ?? '', argument);
  const missingFileNames = DATA_FILE_NAMES.filter(
    (name) => !existsSync(path.join(dataDirectory, name)),
  );
  if (missingFileNames.length > 0) {
    exitWithMessage(`Missing from ${dataDirectory}: ${missingFileNames.join(', ')}`);
  }
  return dataDirectory;
}
