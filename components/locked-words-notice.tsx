import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useEntitlement } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { isSubscribedStatus } from "@/lib/entitlement/has-subscription";
import { countLockedWords } from "@/lib/study/study-availability";

import { Button } from "./ui/button";
import { Notice } from "./ui/notice";

/** Explains why some words of `collectionId`, or of all collections, are no longer studied. */
export function LockedWordsNotice({ collectionId }: { collectionId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isSubscribed } = useEntitlement();
  const { data: count } = useDatabaseQuery(["lockedWordCount", collectionId], (database, scope) =>
    countLockedWords(database, scope, collectionId),
  );
  if (isSubscribed || !count) return null;

  if (isSubscribedStatus(status)) {
    const textKey = "settings.statuses.unconfirmed";
    return (
      <Notice hue="warning" icon="cloud-offline" title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />
    );
  }
  return (
    <Notice
      hue="secondary"
      icon="lock-closed"
      title={t("paywall.lockedWords", { count })}
      message={t("paywall.lockedWordsMessage")}
    >
      <Button label={t("settings.seePlans")} size="compact" onPress={() => navigation.navigate("Paywall")} />
    </Notice>
  );
}
