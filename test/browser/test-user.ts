import { randomUUID } from "node:crypto";

import { subDays } from "date-fns";
import { invariant } from "es-toolkit";

import { createApiClient, getBody, type ApiClient } from "@/lib/api/api-client";
import type { Credentials, EntitlementStatus, ReviewState, TargetLanguage } from "@/lib/api/schema.gen";

import { apiUrl } from "./environment";

const password = "dilo-password";

/** The logins that server/dev seeds with a month of history. Tests that change data use createTestUser. */
export const seededUsers: Record<TargetLanguage, Credentials> = {
  es: { email: "spanish@dilo.test", password },
  en: { email: "english@dilo.test", password },
};

interface TestUserOptions {
  targetLang?: TargetLanguage;
  status?: EntitlementStatus;
  /** The built-in collections to enroll in. */
  themes?: string[];
  /** Built-in terms that are due, oldest first. */
  dueTerms?: string[];
}

/** Creates an onboarded account through the API. */
export async function createTestUser({
  targetLang = "es",
  status = "active",
  themes = [],
  dueTerms = [],
}: TestUserOptions = {}) {
  const credentials = { email: `${randomUUID().slice(0, 8)}@dilo.test`, password };
  const { token } = await getBody(createClient().POST("/auth/sign-up", { body: credentials }));
  const api = createClient(token);
  const nativeLang = targetLang === "es" ? "en" : "es";
  await api.PATCH("/me", { body: { targetLang, nativeLang, level: "A2", isOnboarded: true } });
  if (status !== "none") await api.POST("/entitlement/purchases", { body: { store: "dev", receipt: status } });

  const content = await getBody(api.GET("/builtin-collections", { params: { query: { nativeLang } } }));
  const collections = content.collections.filter(({ lang, theme }) => lang === targetLang && themes.includes(theme));
  const updatedAt = new Date().toISOString();
  const enrollments = collections.map(({ id }) => ({ collectionId: id, isEnrolled: true, updatedAt }));
  await api.PUT("/enrollments", { body: { enrollments } });

  const words = collections.flatMap((collection) => collection.words);
  const dueWords = dueTerms.map((term) => {
    const word = words.find((candidate) => candidate.term === term);
    invariant(word, `term "${term}" is in none of the themes ${themes.join(", ")}`);
    return word;
  });
  await api.POST("/reviews/sync", {
    body: { states: dueWords.map(({ id }, index) => buildDueState(id, index)), logs: [] },
  });
  return { ...credentials, api, dueWords };
}

function createClient(token?: string): ApiClient {
  return createApiClient({ baseUrl: apiUrl, sendRequest: fetch, getToken: () => token });
}

function buildDueState(wordId: string, index: number): ReviewState {
  const dueAt = new Date(subDays(Date.now(), 1).getTime() + index * 1000).toISOString();
  return { wordId, stage: "review", ease: 2.5, intervalDays: 2.5, reps: 2, lapses: 0, dueAt, updatedAt: dueAt };
}
