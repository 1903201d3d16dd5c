import { useTranslation } from "react-i18next";

import { formatError } from "@/lib/api/api-error";

import { Notice } from "./ui/notice";

/** Shows the translated message of `error`, or nothing without one. */
export function ErrorNotice({ error }: { error: Error | null | undefined }) {
  const { t } = useTranslation();
  return error ? <Notice message={formatError(t, error)} /> : null;
}
