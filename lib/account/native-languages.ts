import type { TargetLanguage } from "@/lib/api/schema.gen";
import { languages } from "@/locales/en/languages";

type NativeLanguage = keyof typeof languages;

export const NATIVE_LANGUAGES = Object.keys(languages) as NativeLanguage[];

const TRANSLATED_LANGUAGES: string[] = ["en", "es", "fr", "de", "it", "pt"] satisfies NativeLanguage[];

/** Returns the listed language of a BCP 47 tag such as "pt-BR". */
export function findNativeLanguage(languageTag: string): NativeLanguage | undefined {
  return NATIVE_LANGUAGES.find((lang) => lang === languageTag.split("-")[0]);
}

/** Without translations, a built-in word shows its definition. */
export function hasBuiltinTranslations(nativeLang: string, targetLang: TargetLanguage): boolean {
  return nativeLang !== targetLang && TRANSLATED_LANGUAGES.includes(nativeLang);
}
