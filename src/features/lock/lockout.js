const ATTEMPTS_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 30_000;

export const NO_FAILURES = { failedPinCount: 0, lockoutUntil: null };

function getLockoutDurationMs(failedPinCount) {
  return FIRST_LOCKOUT_MS * 2 ** (Math.floor(failedPinCount / ATTEMPTS_PER_LOCKOUT) - 1);
}

function getRemainingMs({ lockoutUntil }) {
  return lockoutUntil === null ? 0 : Math.max(0, Date.parse(lockoutUntil) - Date.now());
}

function startLockout(settings) {
  const endMs = Date.now() + getLockoutDurationMs(settings.failedPinCount);
  return { ...settings, lockoutUntil: new Date(endMs).toISOString() };
}

export function addFailedAttempt(settings) {
  const failedPinCount = settings.failedPinCount + 1;
  const nextSettings = { ...settings, failedPinCount, lockoutUntil: null };
  return failedPinCount % ATTEMPTS_PER_LOCKOUT === 0 ? startLockout(nextSettings) : nextSettings;
}

/** Restarts the lockout if the clock was set back, which would otherwise add to the wait. */
export function capLockout(settings) {
  const isTooLong = getRemainingMs(settings) > getLockoutDurationMs(settings.failedPinCount);
  return isTooLong ? startLockout(settings) : settings;
}

export function getLockoutSeconds(settings) {
  return Math.ceil(getRemainingMs(settings) / 1000);
}

export function countAttemptsBeforeLockout({ failedPinCount }) {
  return ATTEMPTS_PER_LOCKOUT - (failedPinCount % ATTEMPTS_PER_LOCKOUT);
}
