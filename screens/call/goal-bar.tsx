import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { GoalList } from "@/components/missions/goal-list";
import { StepBar } from "@/components/missions/step-bar";
import { AppText } from "@/components/ui/app-text";
import { FadeInView } from "@/components/ui/fade-in-view";
import { Icon } from "@/components/ui/icon";
import { PopView } from "@/components/ui/pop-view";
import { Touchable } from "@/components/ui/touchable";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import type { Mission } from "@/lib/api/schema.gen";
import type { CallSession } from "@/lib/call/call-session";
import { mergeClasses } from "@/lib/theme/merge-classes";

import { useRecentEntries } from "./use-recent-entries";

/** The current goal. A completed goal stays briefly before the next replaces it. Pressing the bar lists all goals. */
export function GoalBar({ session, mission: { goals, situation } }: { session: CallSession; mission: Mission }) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const completedGoalIds = useStore(session.state, (state) => state.completedGoalIds);
  const [newlyCompletedId] = useRecentEntries(completedGoalIds);
  const [isExpanded, setIsExpanded] = useState(false);

  const goal = goals.find(({ id }) => (newlyCompletedId ? id === newlyCompletedId : !completedGoalIds.includes(id)));
  const title = goal?.title[interfaceLang] ?? t("call.goals.allCompleted");
  const isCompleted = !goal || newlyCompletedId !== undefined;
  const completedIcon = goal ? "checkmark-circle" : "trophy";
  return (
    <Touchable
      accessibilityLabel={t("call.goals.progress", {
        title,
        completedCount: completedGoalIds.length,
        goalCount: goals.length,
      })}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className={mergeClasses(
        "mx-4 mb-1 mt-0.5 justify-center gap-2 rounded-option border px-3.5 py-2",
        isCompleted ? "border-success-outline bg-success-tint" : "border-white/20 bg-neutral-fill",
      )}
    >
      <View className="flex-row items-center gap-2.5">
        <PopView key={`${goal?.id} ${isCompleted}`} isActive={isCompleted} maxScale={1.6}>
          <Icon name={isCompleted ? completedIcon : "flag"} color={isCompleted ? "success" : "warning"} />
        </PopView>
        <FadeInView key={title} riseDistance={8} style={{ flex: 1 }}>
          <AppText variant="bodyStrong" color={isCompleted ? "success" : "foreground"} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </FadeInView>
        <StepBar steps={goals.map((_, index) => index < completedGoalIds.length)} hue="success" className="w-12" />
      </View>
      {isExpanded && (
        <View className="gap-2 border-t border-white/10 pb-1 pt-2">
          <AppText variant="caption">{situation[interfaceLang]}</AppText>
          <GoalList goals={goals} completedGoalIds={completedGoalIds} />
        </View>
      )}
    </Touchable>
  );
}
