/** The one shape of a failed call. `status` is 0 when the server gave no answer. */
export class ApiError extends Error {
  constructor({ status = 0, code, message = code, details = {}, retryAfterMs }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
    this.issues = details.issues ?? [];
    this.retryAfterMs = retryAfterMs;
  }
}

export const noAnswer = (details) =>
  new ApiError({ code: 'network', message: 'The server could not be reached.', details });

export const sessionEnded = () =>
  new ApiError({ status: 401, code: 'session_ended', message: 'Sign in again.' });

/** The thing asked for is gone, or no longer this person's to see. */
export const isUnavailable = (error) => error?.status === 403 || error?.status === 404;
