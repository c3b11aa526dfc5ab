/** An error that is sent to the client. `message` must not quote the request. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message } };
  }
}

/** The only error with status 429, because the app presents every 429 as the daily limit. */
export class DailyLimitError extends ApiError {
  name = 'DailyLimitError';

  constructor(limit, resetAt) {
    super(429, 'daily_limit', `The daily limit of ${limit} checks is reached.`);
    this.limit = limit;
    this.resetAt = resetAt;
  }

  toJSON() {
    return { ...super.toJSON(), limit: this.limit, resetAt: this.resetAt.toISOString() };
  }
}

export class ProviderError extends ApiError {
  name = 'ProviderError';

  constructor(providerName, reason, providerStatus) {
    super(502, 'provider_failed', `The ${providerName} request failed: ${reason}.`);
    this.providerStatus = providerStatus;
  }
}

export class DatabaseUnavailableError extends ApiError {
  name = 'DatabaseUnavailableError';

  constructor(cause) {
    super(503, 'database_unavailable', 'The database is unavailable.');
    this.cause = cause;
  }
}
