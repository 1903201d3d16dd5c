import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { StudyCard } from "@/lib/study/study-card";

import { formatInstruction } from "./card-text";

/** The heading of a quiz. Children are actions at the end of its row. */
export function QuizInstruction({ card, children }: PropsWithChildren<{ card: StudyCard }>) {
  const { t } = useTranslation();
  return (
    <View className="min-h-7 flex-row items-center justify-between gap-2">
      <AppText role="heading" variant="subheading" className="shrink">
        {formatInstruction(t, card)}
      </AppText>
      {children}
    </View>
  );
}
