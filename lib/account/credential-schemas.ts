import type { TFunction } from "i18next";
import { z } from "zod";

const MIN_PASSWORD_CHARACTERS = 8;
// bcrypt reads no further.
const MAX_PASSWORD_BYTES = 72;

/** Returns the field rules of the account forms, with translated messages. */
export function createCredentialSchemas(t: TFunction) {
  return {
    email: z
      .string()
      .trim()
      .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t("errors.invalid_email")),
    password: z.string().min(1, t("auth.passwordRequired")),
    newPassword: z
      .string()
      .refine((value) => [...value].length >= MIN_PASSWORD_CHARACTERS, t("errors.password_too_short"))
      .refine((value) => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES, t("errors.password_too_long")),
    resetCode: z
      .string()
      .trim()
      .regex(/^\d{6}$/, t("auth.codeFormat")),
  };
}
