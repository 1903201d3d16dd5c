import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import type { Goal } from "@/lib/api/schema.gen";

export function GoalList({ goals, completedGoalIds = [] }: { goals: Goal[]; completedGoalIds?: string[] }) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  return (
    <View className="gap-1.5">
      {goals.map((goal) => {
        const isCompleted = completedGoalIds.includes(goal.id);
        const title = goal.title[interfaceLang];
        return (
          <View key={goal.id} className="flex-row items-center gap-2">
            <Icon
              name={isCompleted ? "checkmark-circle" : "ellipse-outline"}
              size={21}
              color={isCompleted ? "success-vivid" : "muted"}
            />
            <AppText
              accessibilityLabel={t(isCompleted ? "call.goals.completed" : "call.goals.open", { title })}
              className="flex-1"
            >
              {title}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
