import { expect, getButton, getHeading, getText } from './fixtures.js';

export function openTool(page, name) {
  return page.getByRole('button', { name }).click();
}

export async function submitInput(page, input) {
  await page.getByRole('textbox').fill(input);
  await getButton(page, 'Check').click();
}

/** Goes from Home to the Result of `input`. `toolName` is 'URL Check' or 'SMS Check'. */
export async function runCheck(page, toolName, input) {
  await openTool(page, toolName);
  await submitInput(page, input);
  await expect(getHeading(page, 'Result')).toBeVisible();
}

/** Goes from a Result back through its tool to Home. */
export async function returnHome(page) {
  await getButton(page, 'Go back').click();
  await expect(getHeading(page, 'Result')).toBeHidden();
  await getButton(page, 'Back').click();
}

export function expectUsage(page, count, limit = 10) {
  return expect(getText(page, `${count} of ${limit} checks used`, { exact: true })).toBeVisible();
}

/** Launches the app with `count` checks already used today. */
export async function launchWithUsage(page, count) {
  await page.addInitScript((usedCount) => {
    const date = new Date().toLocaleDateString('sv');
    localStorage['hookless.usage'] ??= JSON.stringify({
      version: 1,
      data: { date, count: usedCount },
    });
  }, count);
  await page.goto('/');
}

/** Replaces the in-app browser, and returns a live array of the URLs that it is asked to open. */
export async function captureOpenedUrls(page) {
  const openedUrls = [];
  await page.exposeFunction('recordOpenedUrl', (url) => openedUrls.push(url));
  await page.evaluate(() => {
    window.open = window.recordOpenedUrl;
  });
  return openedUrls;
}
