/** Returns the result for refused input. `code` is a key of the inputErrors namespace. */
export function createErrorResult(code, params = {}) {
  return { error: { code, params } };
}
