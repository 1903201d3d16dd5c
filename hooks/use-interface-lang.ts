import { useTranslation } from "react-i18next";

import type { TargetLanguage } from "@/lib/api/schema.gen";

export function useInterfaceLang(): TargetLanguage {
  return useTranslation().i18n.resolvedLanguage === "es" ? "es" : "en";
}
