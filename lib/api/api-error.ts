import type { ErrorCode } from "./schema.gen";

/** The server's error codes, plus those of a request that got no response. */
export type ApiErrorCode = ErrorCode | "network_error" | "timeout";

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the translation key of the message that a learner sees for `error`. */
export function getErrorKey(error: unknown) {
  return `errors.${error instanceof ApiError ? error.code : "unknown"}` as const;
}
