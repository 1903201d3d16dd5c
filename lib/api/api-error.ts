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
