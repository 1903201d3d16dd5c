import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/confirm-sheet";

/** Asks for confirmation before the back button or gesture removes a screen with unsaved changes. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t("wordEditor.discardTitle")}
      message={t("wordEditor.discardMessage")}
      confirmLabel={t("wordEditor.discard")}
      cancelLabel={t("wordEditor.keepEditing")}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
