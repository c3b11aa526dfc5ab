import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from './expoCli.js';

/** Exports the production entry for `platforms` into `outputDirectory`. */
export function exportNativeBundles(outputDirectory, platforms, extraArgs = []) {
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  return runExpo(['export', ...platformArgs, ...extraArgs, '--output-dir', outputDirectory, '.']);
}

export async function findBundleFile(outputDirectory, platform, extension) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileNames = await readdir(bundleDirectory);
  return path.join(
    bundleDirectory,
    fileNames.find((fileName) => fileName.endsWith(extension)),
  );
}
