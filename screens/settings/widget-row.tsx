import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { useEntitlement, useUser } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { findWidgetCollection } from "@/lib/widget/widget-collections";
import { getCollectionTitle } from "@/lib/words/collection";

import { SettingsRow } from "./settings-row";
import { WidgetSheet } from "./widget-sheet";

export function WidgetRow() {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const { widgetCollectionId } = useUser();
  const { isSubscribed } = useEntitlement();
  const requireSubscription = useSubscriptionGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: collection } = useDatabaseQuery(["widgetCollection", widgetCollectionId], (database, scope) =>
    findWidgetCollection(database, scope, widgetCollectionId),
  );
  const collectionTitle = collection ? getCollectionTitle(collection, interfaceLang) : t("widget.allCollections");

  return (
    <>
      <SettingsRow
        icon="grid"
        hue="pink"
        title={t("widget.title")}
        subtitle={isSubscribed ? undefined : t("widget.locked.hint")}
        value={isSubscribed ? collectionTitle : undefined}
        trailing={isSubscribed ? undefined : <Icon name="lock-closed" size={18} color="muted" />}
        onPress={() => requireSubscription(() => setIsSheetOpen(true), "widget")}
      />
      {isSheetOpen && (
        <WidgetSheet
          collectionId={collection?.id ?? null}
          collectionTitle={collectionTitle}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
