import type { Level, LocalizedText, TargetLanguage, ThemeHue } from "@/lib/api/schema.gen";
import { collections } from "@/lib/database/schema";

/** The theme of a collection that the learner created. */
export const CUSTOM_THEME = "custom";
/** The theme of "From my calls". */
export const CALLS_THEME = "calls";

export interface Collection {
  id: string;
  lang: TargetLanguage;
  /** Screens show `getCollectionTitle` instead. */
  title: string;
  titles: LocalizedText | null;
  theme: string;
  isBuiltin: boolean;
  // The remaining fields are null for an own collection. Screens show `getCollectionStyle`.
  level: Level | null;
  picture: string | null;
  hue: ThemeHue | null;
  /** The call scene in which the words fit, if any. */
  scene: string | null;
}

export const collectionColumns = {
  id: collections.id,
  lang: collections.lang,
  title: collections.title,
  titles: collections.titles,
  theme: collections.theme,
  isBuiltin: collections.isBuiltin,
  level: collections.level,
  picture: collections.picture,
  hue: collections.hue,
  scene: collections.scene,
};

export function getCollectionTitle(collection: Collection, interfaceLang: keyof LocalizedText): string {
  return collection.titles?.[interfaceLang] ?? collection.title;
}
