import { useTranslation } from "react-i18next";

import { getCollectionTitle } from "@/lib/words/collection";
import { getFreeCollection } from "@/lib/words/collection-queries";

import { useEntitlement, useUser } from "./use-account";
import { useDatabaseQuery } from "./use-database-query";
import { useInterfaceLang } from "./use-interface-lang";

/** Returns the text that tells a non-subscriber which built-in collection is free, and why the others are locked. */
export function useFreeThemeHint(): string | undefined {
  const { t } = useTranslation();
  const { targetLang } = useUser();
  const { isSubscribed } = useEntitlement();
  const interfaceLang = useInterfaceLang();
  const collection = useDatabaseQuery(["freeCollection"], getFreeCollection).data;

  if (isSubscribed || collection === undefined) return undefined;
  if (collection === null) return t("collections.freeThemeHint");
  const title = getCollectionTitle(collection, interfaceLang);
  return collection.lang === targetLang
    ? t("collections.lockReason", { title })
    : t(`collections.otherLanguageLockReason.${collection.lang}`, { title });
}
