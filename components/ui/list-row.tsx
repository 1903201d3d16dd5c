import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { ColorName } from "@/theme.config";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface ListRowProps {
  title: string;
  onPress: () => void;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  onPress,
  titleColor,
  subtitle,
  value,
  leading,
  trailing = <Icon name="chevron-forward" size={18} color="muted" />,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={compact([title, subtitle, value]).join(", ")}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-2.5"
    >
      {leading}
      <View className="flex-1">
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {value && isLargeText ? <AppText color="muted">{value}</AppText> : null}
      </View>
      {value && !isLargeText ? (
        <AppText color="muted" numberOfLines={2} className="max-w-[40%] text-right">
          {value}
        </AppText>
      ) : null}
      {trailing}
    </Touchable>
  );
}
