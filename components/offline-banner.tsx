import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";

import { AppText } from "./ui/app-text";
import { Icon } from "./ui/icon";

export function OfflineBanner() {
  const { t } = useTranslation();
  useAnnouncement(t("common.offline"));
  return (
    <View accessible role="alert" className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-2">
      <Icon name="cloud-offline" size={16} color="warning" />
      <AppText variant="captionStrong" color="warning" className="shrink">
        {t("common.offline")}
      </AppText>
    </View>
  );
}
