import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { LookupResult, TargetLanguage } from "@/lib/api/schema.gen";

const LOOKUP_FIELD_NAMES = ["translation", "example", "definition"] as const;

type LookupFieldName = (typeof LOOKUP_FIELD_NAMES)[number];
export type LookupFields = Partial<Record<LookupFieldName, string | null>>;

export function lookUpTerm(api: ApiClient, query: { term: string; lang: TargetLanguage; to: string }) {
  return getBody(api.GET("/lookup", { params: { query } }));
}

/** Reports whether a field is empty or has its value from one of `results`. Otherwise it holds the learner's own input. */
function isReplaceable(name: LookupFieldName, current: LookupFields, results: LookupResult[]): boolean {
  const value = current[name]?.trim();
  const senses = results.flatMap((result) => [result, ...result.senses]);
  // A definition can stand in for a missing translation.
  return !value || senses.some((sense) => sense[name] === value || sense.definition === value);
}

/** Lists the fields that `sense` may write, given the `results` of the look-ups so far. */
export function listLookupChanges(sense: LookupFields, current: LookupFields, results: LookupResult[]) {
  return LOOKUP_FIELD_NAMES.filter((name) => isReplaceable(name, current, results)).map((name) => ({
    name,
    value: sense[name] ?? "",
  }));
}

/** Returns the translation that the learner typed, if any. */
export function getTypedTranslation(current: LookupFields, results: LookupResult[]): string | undefined {
  return isReplaceable("translation", current, results) ? undefined : current.translation?.trim();
}

/** Returns the sense of `result` that has `translation`, ignoring case. */
export function findSense(result: LookupResult, translation: string | undefined) {
  return result.senses.find((sense) => sense.translation.toLowerCase() === translation?.toLowerCase());
}
