import type { TFunction } from "i18next";

import type { ErrorCode } from "./schema.gen";

/** The server's error codes, plus those of a request that got no response. */
export type ApiErrorCode = ErrorCode | "network_error" | "timeout";

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: { isAccountDeleted?: boolean; retryDelaySeconds?: number } = {},
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the translation key for the code of `error`. */
export function getErrorKey(error: unknown) {
  return `errors.${error instanceof ApiError ? error.code : "unknown"}` as const;
}

/** Returns the message that a learner sees for `error`. */
export function formatError(t: TFunction, error: unknown): string {
  const seconds = error instanceof ApiError && error.code === "rate_limited" && error.details.retryDelaySeconds;
  if (!seconds) return t(getErrorKey(error));
  return seconds < 60
    ? t("errors.retryInSeconds", { count: seconds })
    : t("errors.retryInMinutes", { count: Math.ceil(seconds / 60) });
}
