import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsOnline, useServices } from "@/hooks/use-services";

import type { TabParams } from "./routes";

const tabs = {
  Home: { icon: "home", labelKey: "common.homeTab" },
  Collections: { icon: "albums", labelKey: "common.collectionsTab" },
  Progress: { icon: "stats-chart", labelKey: "common.progressTab" },
  Settings: { icon: "settings", labelKey: "common.settingsTab" },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();

  function renderTab(name: keyof TabParams) {
    const { icon, labelKey } = tabs[name];
    const isSelected = state.routeNames[state.index] === name;
    const color = isSelected ? "primary" : "muted";
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        accessibilityLabel={t(labelKey)}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={t(labelKey)}
        onPress={() => {
          haptics.play("light");
          navigation.navigate(name);
        }}
        className="flex-1 items-center justify-center"
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <AppText
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={1}
          className="text-[11px] leading-4 tracking-[-0.2px]"
        >
          {t(labelKey)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View className="bg-background" style={{ paddingBottom: Math.max(insets.bottom - 6, 6) }}>
      {!isOnline && <OfflineBanner />}
      <View role="tablist" className="flex-row items-center border-t border-border pt-2">
        {renderTab("Home")}
        {renderTab("Collections")}
        <IconButton
          accessibilityLabel={t("common.newCall")}
          icon="call"
          color="on-fill"
          onPress={() => navigation.navigate("CallSetup")}
          className="mx-[1.5%] h-12 w-12 bg-primary-fill"
        />
        {renderTab("Progress")}
        {renderTab("Settings")}
      </View>
    </View>
  );
}

function OfflineBanner() {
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
