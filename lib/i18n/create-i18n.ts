import "intl-pluralrules";

import { createInstance } from "i18next";

import { en } from "@/locales/en";
import { es } from "@/locales/es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Creates the translator for a BCP 47 tag such as "es-MX". Any language but Spanish gets English. */
export function createI18n(languageTag: string) {
  const i18n = createInstance();
  void i18n.init({
    lng: /^e[ns]\b/.test(languageTag) ? languageTag : "en",
    resources: { en: { translation: en }, es: { translation: es } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n;
}
