import { applyRules } from '../../src/lib/detection/link/analyzeLink.js';
import { extractLinkFeatures } from '../../src/lib/detection/link/features.js';
import { isInModelScope } from '../../src/lib/detection/link/learnedRules.js';
import { parseLink } from '../../src/lib/detection/link/parseLink.js';
import { selectRules } from '../../src/lib/detection/link/rules.js';
import {
  extractSpellingFeatures,
  listRatableWords,
} from '../../src/lib/detection/link/spelling.js';
import { hashText } from '../../src/lib/detection/model/featureHashing.js';
import { computeLogOdds } from '../../src/lib/detection/model/linearModel.js';
import { SUSPICIOUS_MIN_SCORE, sumWeights } from '../../src/lib/detection/verdict.js';
import {
  fillTemplate,
  generateBusinessLink,
  generatePlatformLink,
  generateServiceLink,
  generateShortLink,
  generateSiteBuilderLink,
} from './genuineLinks.js';
import { readLinkRows } from './linkData.js';
import { trainLogisticRegression } from './logisticRegression.js';
import { createRandom, pickItem } from './random.js';
import { writeWeightsFile } from './weightsFile.js';

const WEIGHTS_URL = new URL('../../src/lib/detection/link/weights.generated.js', import.meta.url);

const SEED = 7;
const SPELLING_OPTIONS = { bucketCount: 16_381, epochCount: 3, learningRate: 0.25 };
const RANDOM_WORDS_PER_WORD = 5;
const LINK_OPTIONS = {
  bucketCount: 196_613,
  epochCount: 14,
  learningRate: 0.045,
  dropoutRate: 0.15,
};
// Less than 1, because the model is used where false alarms are rare.
const PHISHING_SAMPLE_WEIGHT = 0.4;

const SERVICE_LINK_SHARE = 0.3;
const BUSINESS_LINK_COUNT = 3000;
const PLATFORM_LINK_COUNT = 1200;
const SHORT_LINK_COUNT = 300;
const SITE_BUILDER_LINK_COUNT = 2000;
const WORD_LIKE_LABEL = /^[a-z-]{11,}$/;
const SHORT_PATH = /^\/[a-z-]+(?:\.html|\/)?$/;

const FOLD_COUNT = 5;
// Below the 1% limit, because the rate rises on links from other sources.
const FALSE_ALARM_RATE = 0.007;

function trainSpellingModel(legitimateRows, random) {
  const words = new Set(legitimateRows.flatMap(({ link }) => listRatableWords(link.siteLabel)));
  const examples = [...words].flatMap((word) => [
    { features: extractSpellingFeatures(word), isPositive: false },
    ...Array.from({ length: RANDOM_WORDS_PER_WORD }, () => ({
      features: extractSpellingFeatures(fillTemplate(`{a${word.length}}`, random)),
      isPositive: true,
      sampleWeight: 1 / RANDOM_WORDS_PER_WORD,
    })),
  ]);
  return trainLogisticRegression(examples, SPELLING_OPTIONS);
}

// Without these rows the model learns that any sign-in path, token or platform means phishing.
function generateGenuineRows(legitimateRows, random) {
  const labels = legitimateRows
    .map(({ link }) => link.siteLabel)
    .filter((label) => WORD_LIKE_LABEL.test(label));
  const paths = legitimateRows.map(({ link }) => link.path).filter((path) => SHORT_PATH.test(path));
  const urls = [
    ...legitimateRows
      .filter(
        ({ link }) => link.path === '/' && !link.isUserContent && random() < SERVICE_LINK_SHARE,
      )
      .map(({ site }) => generateServiceLink(site, random)),
    ...Array.from({ length: BUSINESS_LINK_COUNT }, () => generateBusinessLink(random)),
    ...Array.from({ length: PLATFORM_LINK_COUNT }, () => generatePlatformLink(random)),
    ...Array.from({ length: SHORT_LINK_COUNT }, () => generateShortLink(random)),
    ...Array.from({ length: SITE_BUILDER_LINK_COUNT }, () =>
      generateSiteBuilderLink(pickItem(labels, random), pickItem(paths, random), random),
    ),
  ];
  return urls.map((url) => ({ group: 'generated', link: parseLink(url).link }));
}

function createExample({ group, link }, spellingModel) {
  const rules = selectRules(link);
  const { findings } = applyRules(
    rules.filter((rule) => !rule.isLearned),
    link,
  );
  const isScored = rules.some((rule) => rule.isLearned) && isInModelScope(link);
  return {
    group,
    fold: hashText(0, link.siteDomain) % FOLD_COUNT,
    isFlaggedByRules: sumWeights(findings) >= SUSPICIOUS_MIN_SCORE,
    features: isScored ? extractLinkFeatures(link, findings, spellingModel) : null,
    isPositive: group === 'phishing',
    sampleWeight: group === 'phishing' ? PHISHING_SAMPLE_WEIGHT : 1,
  };
}

function fitLinkModel(examples) {
  return trainLogisticRegression(
    examples.filter(({ features }) => features !== null),
    LINK_OPTIONS,
  );
}

/** Returns the log-odds at which rules and model reach FALSE_ALARM_RATE in cross-validation. */
function findThreshold(examples) {
  const scores = Array.from({ length: FOLD_COUNT }, (_, fold) => {
    const model = fitLinkModel(examples.filter((example) => example.fold !== fold));
    return examples
      .filter((example) => example.fold === fold && example.group === 'legitimate')
      .map(({ isFlaggedByRules, features }) => {
        if (isFlaggedByRules) return Infinity;
        return features === null ? -Infinity : computeLogOdds(model, features);
      });
  }).flat();

  const threshold =
    Float64Array.from(scores).sort()[Math.floor(scores.length * (1 - FALSE_ALARM_RATE))];
  if (!Number.isFinite(threshold)) {
    throw new Error(`No threshold gives a false alarm rate of ${FALSE_ALARM_RATE} on this data.`);
  }
  return Number(threshold.toFixed(3));
}

/** Rebuilds the link weights from links.tsv without its test split. Returns the size in bytes. */
export function trainLinkModel(dataDirectory) {
  const random = createRandom(SEED);
  const rows = readLinkRows(dataDirectory).filter(
    ({ group, link, split }) => group !== 'everyday' && link !== null && split !== 'test',
  );
  const legitimateRows = rows.filter(({ group }) => group === 'legitimate');

  const spellingModel = trainSpellingModel(legitimateRows, random);
  const examples = [...rows, ...generateGenuineRows(legitimateRows, random)].map((row) =>
    createExample(row, spellingModel),
  );
  const linkModel = { threshold: findThreshold(examples), ...fitLinkModel(examples) };
  return writeWeightsFile(WEIGHTS_URL, { LINK_MODEL: linkModel, SPELLING_MODEL: spellingModel });
}
