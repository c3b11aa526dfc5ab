import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../support/expoCli';

const PREBUILD_TIMEOUT_MS = 300_000;
const AUTOLINKING_CLI_PATH = 'node_modules/expo/bin/autolinking';

let projectDirectory;
let appManifest;

function runAutolinking(command) {
  const args = [AUTOLINKING_CLI_PATH, command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args));
}

// Gradle merges these into the app's manifest; prebuild does not.
function readLibraryManifests() {
  const expoProjects = runAutolinking('resolve').modules.flatMap((module) => module.projects ?? []);
  const nativeProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    (dependency) => dependency.platforms.android,
  );
  return [...expoProjects, ...nativeProjects]
    .map((project) => path.join(project.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function listEffectivePermissions(manifests) {
  const elements = manifests.join('').match(/<uses-permission[^>]+>/g);
  const getName = (element) => element.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'hookless-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'assets']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
  appManifest = readFileSync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android declares only these permissions, so none for SMS or the microphone', () => {
  expect(listEffectivePermissions([appManifest, ...readLibraryManifests()])).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(appManifest).toContain('android:allowBackup="false"');
});

test('iOS asks only for the camera, Face ID and photos', () => {
  const infoPlist = readFileSync(path.join(projectDirectory, 'ios/Hookless/Info.plist'), 'utf8');

  expect(infoPlist.match(/NS\w+UsageDescription/g).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
