import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { ScreenContainer } from "@/components/screen-container";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { StudyCard } from "@/lib/study/study-card";
import type { ScreenProps } from "@/navigation/routes";

import { FlipExercise } from "./flip-exercise";
import { OptionExercise } from "./option-exercise";
import { SessionHeader } from "./session-header";
import { SessionSummary, type SessionSummaryProps } from "./session-summary";
import { TypeExercise } from "./type-exercise";
import { useCardSpeech } from "./use-card-speech";
import { useStudySession } from "./use-study-session";

const exercisesByMechanic = { flip: FlipExercise, choice: OptionExercise, type: TypeExercise, listen: OptionExercise };

export function SessionView(summaryProps: SessionSummaryProps) {
  const { card, cardIndex } = useStudySession().state;
  const navigation = useNavigation<ScreenProps<"Study">["navigation"]>();
  const hasCard = card !== null;
  useEffect(() => navigation.setParams({ hasCard }), [navigation, hasCard]);

  return (
    <ScreenContainer header={<SessionHeader />} isScrollable={false}>
      <SaveFailureNotice />
      {card ? <Exercise key={cardIndex} card={card} /> : <SessionSummary {...summaryProps} />}
    </ScreenContainer>
  );
}

function Exercise({ card }: { card: StudyCard }) {
  useCardSpeech(card);
  const MechanicExercise = exercisesByMechanic[card.mechanic];
  return <MechanicExercise card={card} />;
}

function SaveFailureNotice() {
  const { t } = useTranslation();
  const failure = useStore(useStudySession().session.saveFailure);
  if (!failure) return null;
  return (
    <View className="px-5 pb-2">
      <Notice message={t("study.saveFailed")}>
        <Button label={t("common.retry")} icon="refresh" size="compact" onPress={failure.retry} />
      </Notice>
    </View>
  );
}
