import { useTranslation } from "react-i18next";

import { getErrorKey } from "@/lib/api/api-error";

import { Notice } from "./ui/notice";

/** Shows the translated message of `error`, or nothing without one. */
export function ErrorNotice({ error }: { error: Error | null | undefined }) {
  const { t } = useTranslation();
  return error ? <Notice message={t(getErrorKey(error))} /> : null;
}
