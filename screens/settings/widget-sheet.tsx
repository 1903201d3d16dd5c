import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";

import { WidgetCollectionOptions } from "./widget-collection-options";
import { WidgetInstructions, type WidgetPlacement } from "./widget-instructions";
import { WidgetPreview } from "./widget-preview";

interface WidgetSheetProps {
  /** Null for all collections. */
  collectionId: string | null;
  collectionTitle: string;
  onClose: () => void;
}

export function WidgetSheet({ collectionId, collectionTitle, onClose }: WidgetSheetProps) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const isAndroid = Platform.OS === "android";
  const [placement, setPlacement] = useState<WidgetPlacement>(isAndroid ? "androidHomeScreen" : "iosLockScreen");
  const [isChoosingCollection, setIsChoosingCollection] = useState(false);

  function selectCollection(widgetCollectionId: string | null) {
    profile.update({ widgetCollectionId });
    setIsChoosingCollection(false);
  }

  if (isChoosingCollection) {
    return (
      <Sheet title={t("widget.collection")} onClose={() => setIsChoosingCollection(false)}>
        <WidgetCollectionOptions selectedId={collectionId} onSelect={selectCollection} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t("widget.title")} onClose={onClose}>
      <WidgetPreview collectionId={collectionId} isLockScreen={placement === "iosLockScreen"} />
      {!isAndroid && (
        <SegmentedControl<WidgetPlacement>
          accessibilityLabel={t("widget.placement")}
          options={[
            { value: "iosLockScreen", label: t("widget.lockScreen") },
            { value: "iosHomeScreen", label: t("widget.homeScreen") },
          ]}
          value={placement}
          onChange={setPlacement}
        />
      )}
      <ListCard>
        <ListRow
          title={t("widget.collection")}
          subtitle={collectionTitle}
          onPress={() => setIsChoosingCollection(true)}
        />
      </ListCard>
      <WidgetInstructions placement={placement} />
    </Sheet>
  );
}
