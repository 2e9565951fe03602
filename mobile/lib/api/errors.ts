import { UPDATE_REQUIRED_MESSAGE, UserFacingError } from '../feedback/errors';

/** An error response with the body `{code, message, ...details}`. */
export class ApiError extends UserFacingError {
  readonly status: number;
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor(status: number, { code, message, ...details }: { code: string; message: string }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No response came from the server: no network, a timeout, or a response from a proxy or captive portal. */
export class NetworkError extends UserFacingError {
  constructor(cause?: unknown) {
    super('Can’t reach Saltbush. Check your connection and try again.', { cause });
  }
}

/** The response has a format that this release cannot parse. Callers fall back as they do offline. */
export class UpdateRequiredError extends NetworkError {
  override message = UPDATE_REQUIRED_MESSAGE;
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && (error.status >= 500 || error.status === 429))
  );
}
