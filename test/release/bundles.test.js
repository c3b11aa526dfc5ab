import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { exportNativeBundles, findBundleFile } from '../support/nativeExport';

const OUTPUT_DIRECTORY = 'dist';
const EXPORT_TIMEOUT_MS = 900_000;
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

beforeAll(
  () =>
    exportNativeBundles(
      OUTPUT_DIRECTORY,
      ['android', 'ios'],
      ['--source-maps', 'external', ...BYTECODE_ARGS],
    ),
  EXPORT_TIMEOUT_MS,
);

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  let sources;

  beforeAll(async () => {
    const sourceMapPath = await findBundleFile(OUTPUT_DIRECTORY, platform, '.map');
    ({ sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')));
  });

  test('contains the device services', () => {
    expect(sources).toContain('/src/services/deviceServices.js');
  });

  test('contains no development, test or server module', () => {
    expect(sources.filter((source) => /^\/(dev|test|scripts|server)\//.test(source))).toEqual([]);
  });

  test('ships four text fonts and one icon font', async () => {
    const metadata = JSON.parse(
      await readFile(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
    );

    expect(metadata.fileMetadata[platform].assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(
      5,
    );
  });
});
