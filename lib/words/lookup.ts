import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { TargetLanguage } from "@/lib/api/schema.gen";

const LOOKUP_FIELD_NAMES = ["translation", "example", "definition"] as const;

export type LookupFieldName = (typeof LOOKUP_FIELD_NAMES)[number];
export type LookupFields = Partial<Record<LookupFieldName, string | null>>;

export function lookUpTerm(api: ApiClient, query: { term: string; lang: TargetLanguage; to: string }) {
  return getBody(api.GET("/lookup", { params: { query } }));
}

/**
 * Lists the fields that `result` may write: those that are empty, or that still have their value from `autofilled`.
 * Every other field holds the learner's own input.
 */
export function listLookupChanges(result: LookupFields, current: LookupFields, autofilled: LookupFields) {
  return LOOKUP_FIELD_NAMES.filter((name) => !current[name]?.trim() || current[name] === autofilled[name]).map(
    (name) => ({ name, value: result[name] ?? "" }),
  );
}
