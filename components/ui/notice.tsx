import { compact } from "es-toolkit";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import type { Hue } from "@/theme.config";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { TintedView } from "./tinted-view";

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  hue?: Hue;
  icon?: IconName;
}

/** An inline status or error message, announced to screen readers when it appears. Children are its actions. */
export function Notice({ message, title, hue = "error", icon = "alert-circle", children }: NoticeProps) {
  useAnnouncement(compact([title, message]).join(". "));
  return (
    <TintedView hue={hue} className="flex-row gap-2.5 rounded-option border p-3.5">
      <Icon name={icon} color={hue} />
      <View className="flex-1 items-start gap-2">
        <View accessible role="alert" className="w-full">
          {title ? (
            <AppText variant="bodyStrong" color={hue}>
              {title}
            </AppText>
          ) : null}
          <AppText>{message}</AppText>
        </View>
        {children}
      </View>
    </TintedView>
  );
}
