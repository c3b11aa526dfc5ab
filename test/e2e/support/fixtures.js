import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1'];
const MIN_TOUCH_SIZE = 48;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=link], [role=switch], [role=radio], [role=tab]';
// Logged by libraries, in development builds only.
const LIBRARY_WARNINGS =
  /props\.pointerEvents is deprecated|Reduced motion setting|"shadow\*" style/;

function isUnexpectedLog(message) {
  const isNetworkLog = message.text().startsWith('Failed to load resource');
  return (
    ['error', 'warning'].includes(message.type()) &&
    !isNetworkLog &&
    !LIBRARY_WARNINGS.test(message.text())
  );
}

/** Fails any test that sends a request beyond localhost, throws, or logs an error or warning. */
export async function runGuarded(context, runTest) {
  const violations = [];
  await context.route(
    (url) => url.protocol.startsWith('http') && !LOCAL_HOSTNAMES.includes(url.hostname),
    (route) => {
      violations.push(`External request: ${route.request().url()}`);
      return route.abort();
    },
  );
  context.on('weberror', (event) => violations.push(`Uncaught: ${event.error().stack}`));
  context.on('console', (message) => {
    if (isUnexpectedLog(message)) violations.push(`Console: ${message.text()}`);
  });

  await runTest(context);

  expect(violations).toEqual([]);
}

export const test = baseTest.extend({
  context: ({ context }, runTest) => runGuarded(context, runTest),
});

export { expect };

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Matches only on the screen in front; the router keeps the screens beneath it mounted. */
export function getText(page, text, options) {
  return page
    .getByText(text, options)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Returns a live array of the page's API requests, excluding its own static files. */
export function captureRequests(page) {
  const requests = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') requests.push(request);
  });
  return requests;
}

export function dumpStorage(page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({
      id,
      nodes: nodes.map((node) => `${node.html} ${node.failureSummary}`),
    }));
  expect(seriousViolations).toEqual([]);

  const undersizedControls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_SIZE,
    );
  expect(undersizedControls).toEqual([]);
}
