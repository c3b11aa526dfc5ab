import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

export const CHROMIUM_OPTIONS = { executablePath: process.env.CHROMIUM_PATH || findChromium() };

export const PHONE_VIEWPORT = { width: 390, height: 844 };
