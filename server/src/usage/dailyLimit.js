export const DAILY_LIMITS = { free: 10, premium: 100 };

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the UTC day of `date` as YYYY-MM-DD. */
export function getUtcDay(date) {
  return date.toISOString().slice(0, 10);
}

/** Returns the UTC midnight that ends `day`. */
export function getResetTime(day) {
  return new Date(Date.parse(day) + DAY_MS);
}
