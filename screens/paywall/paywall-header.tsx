import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";

/** A row above the scrolling content, so that Close covers none of it. Children are centered in the row. */
export function PaywallHeader({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[52px] items-center">
      <View className="absolute left-2 top-1">
        <IconButton accessibilityLabel={t("common.close")} icon="close" iconSize={26} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}
