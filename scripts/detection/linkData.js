import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseLink } from '../../src/lib/detection/link/parseLink.js';
import { getSplit } from './split.js';

function readRows(dataDirectory, fileName, groupByLabel) {
  const lines = readFileSync(path.join(dataDirectory, fileName), 'utf8').trim().split(/\r?\n/);
  return lines.slice(1).map((line, index) => {
    const [label, source, url] = line.split('\t');
    if (!Object.hasOwn(groupByLabel, label) || url === undefined) {
      throw new Error(`${fileName}:${index + 2}: expected the columns label, source and url.`);
    }
    const link = parseLink(url).link ?? null;
    const site = link?.siteDomain ?? url;
    return { group: groupByLabel[label], source, url, link, site, split: getSplit(site) };
  });
}

/** Returns `{ group, source, url, link, site, split }` per row. `link` is null if it is refused. */
export function readLinkRows(dataDirectory) {
  return [
    ...readRows(dataDirectory, 'links.tsv', { phish: 'phishing', legit: 'legitimate' }),
    ...readRows(dataDirectory, 'everyday-links.tsv', { legit: 'everyday' }),
  ];
}
