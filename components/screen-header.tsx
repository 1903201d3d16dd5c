import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "./ui/app-text";
import { IconButton } from "./ui/icon-button";

const exitIcons = { back: "chevron-back", close: "close", dismiss: "chevron-down" } as const;

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  exitKind?: keyof typeof exitIcons;
  /** Defaults to going back. */
  onExit?: () => void;
  trailing?: ReactNode;
}

/** The top bar of a stack screen. Children replace the title. */
export function ScreenHeader({ title, exitKind = "back", onExit, trailing, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 px-2">
      <IconButton
        accessibilityLabel={t(exitKind === "back" ? "common.back" : "common.close")}
        icon={exitIcons[exitKind]}
        iconSize={26}
        onPress={() => (onExit ? onExit() : navigation.goBack())}
      />
      <View className="flex-1">
        {title ? (
          <AppText role="heading" variant="strong" numberOfLines={1} className="text-center">
            {title}
          </AppText>
        ) : (
          children
        )}
      </View>
      <View className="min-w-11 flex-row items-center justify-end">{trailing}</View>
    </View>
  );
}
