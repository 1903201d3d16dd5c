import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryContent } from "@/components/query-content";
import { AppText } from "@/components/ui/app-text";
import { Gradient } from "@/components/ui/gradient";
import { Icon } from "@/components/ui/icon";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { loadWidgetTimeline } from "@/lib/widget/load-widget-timeline";
import type { WidgetContent } from "@/services/widget/widget-service";

const PREVIEW_HEIGHT = 196;

/** A picture of the widget with its current content. */
export function WidgetPreview({ collectionId, isLockScreen }: { collectionId: string | null; isLockScreen: boolean }) {
  const { t } = useTranslation();
  const timeline = useDatabaseQuery(["widgetTimeline", collectionId], (database, scope) =>
    loadWidgetTimeline(t, database, scope, collectionId),
  );
  return (
    <QueryContent query={timeline} skeletonHeights={[PREVIEW_HEIGHT]}>
      {([{ content }]) => (
        <View
          accessible
          role="img"
          accessibilityLabel={t("widget.preview", { title: content.title, subtitle: content.subtitle })}
          className="items-center justify-center overflow-hidden rounded-card border border-border p-4"
          style={{ minHeight: PREVIEW_HEIGHT }}
        >
          <Gradient name={isLockScreen ? "cover" : "night"} />
          {isLockScreen ? <LockScreen {...content} /> : <HomeScreen {...content} />}
        </View>
      )}
    </QueryContent>
  );
}

function LockScreen({ title, subtitle }: WidgetContent) {
  const { language } = useTranslation().i18n;
  const today = new Date(useCurrentTime());
  return (
    <View className="items-center">
      <AppText variant="captionStrong" color="on-fill" className="text-center">
        {today.toLocaleDateString(language, { weekday: "long", day: "numeric", month: "long" })}
      </AppText>
      <AppText variant="display" color="on-fill" className="font-inter-semibold text-[56px] leading-[64px]">
        9:41
      </AppText>
      <View className="mt-2 w-48 rounded-option bg-white/10 px-3.5 py-2.5">
        <AppText variant="strong" color="on-fill" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="on-fill" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

function HomeScreen({ kind, caption, title, subtitle }: WidgetContent) {
  return (
    <View className="flex-row items-center gap-5">
      <AppIconColumn />
      <View className="min-h-40 w-40 justify-between gap-2 overflow-hidden rounded-sheet p-4">
        <Gradient name="hero" />
        <View className="flex-row items-center gap-1.5">
          <Icon name={kind === "word" ? "albums" : "checkmark-circle"} size={16} color="on-fill" />
          <AppText variant="captionStrong" color="on-fill" numberOfLines={1} className="flex-1">
            {caption}
          </AppText>
        </View>
        <View>
          <AppText variant="subheading" color="on-fill" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="on-fill" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppIconColumn />
    </View>
  );
}

function AppIconColumn() {
  return (
    <View className="gap-8">
      {range(2).map((index) => (
        <View key={index} className="h-16 w-16 rounded-option bg-white/10" />
      ))}
    </View>
  );
}
