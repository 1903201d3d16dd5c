import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CorrectionText } from "@/components/transcript/correction-text";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import { Icon } from "@/components/ui/icon";
import { Picture } from "@/components/ui/picture";
import { TintedView } from "@/components/ui/tinted-view";
import { Touchable } from "@/components/ui/touchable";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { useServices } from "@/hooks/use-services";
import { formatTimeUntilDue } from "@/lib/i18n/format-duration";
import { isMistake } from "@/lib/mistakes/mistake";
import { GRADES } from "@/lib/review/schedule-review";
import { canAcceptAnswer, type Feedback } from "@/lib/study/evaluate-response";
import type { Answer } from "@/lib/study/session-state";

import { formatMistake } from "./card-text";
import { useStudySession } from "./use-study-session";
import { VERDICT_STYLES } from "./verdict";

export function FeedbackPanel({ answer: { card, grade, review }, feedback }: { answer: Answer; feedback: Feedback }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { session } = useStudySession();
  const now = useCurrentTime();
  const isNarrow = useIsNarrowWindow();
  const { word } = card;
  const { hue, icon } = VERDICT_STYLES[feedback.verdict];
  // Cloze and speak exercises have their own picture.
  const hasPicture = !isNarrow && card.mechanic !== "cloze" && card.mechanic !== "speak";
  const mistake = formatMistake(t, card, feedback);
  // The background continues under the bottom padding of ScreenContainer.
  const backgroundStyle = { bottom: -Math.max(useSafeAreaInsets().bottom, 8) };

  useEffect(() => {
    haptics.play(grade === GRADES.again ? "error" : "success");
  }, [grade, haptics]);

  return (
    <FadeInView riseDistance={32} style={{ maxHeight: "60%" }}>
      <TintedView hue={hue} className="absolute inset-x-0 top-0 rounded-t-sheet" style={backgroundStyle} />
      <View className="shrink px-4 py-2">
        <View className="flex-row items-center gap-2">
          <Icon name={icon} size={26} color={hue} />
          <AppText role="heading" variant="subheading" color={hue} className="flex-1">
            {t(`study.verdicts.${feedback.verdict}`)}
          </AppText>
          <Touchable
            accessibilityLabel={t("study.undo")}
            onPress={() => void session.undoAnswer()}
            className="flex-row items-center gap-1.5"
          >
            <Icon name="arrow-undo" size={16} color="muted" />
            <AppText variant="captionStrong" color="muted">
              {t("study.undo")}
            </AppText>
          </Touchable>
        </View>
        <ScrollView
          className="mb-3.5 grow-0"
          contentContainerClassName="flex-row items-center gap-3"
          alwaysBounceVertical={false}
        >
          <View className="flex-1">
            {mistake ? (
              <AppText variant="bodyStrong" color={hue}>
                {mistake}
              </AppText>
            ) : null}
            {isMistake(word) ? (
              <CorrectionText
                correction={{
                  originalText: word.incorrectText,
                  correctedText: word.term,
                  explanation: word.translation,
                }}
                lang={word.collection.lang}
              />
            ) : (
              <AppText>
                <AppText variant="bodyStrong" accessibilityLanguage={word.collection.lang}>
                  {word.term}
                </AppText>{" "}
                {t("study.means", { translation: word.translation })}
              </AppText>
            )}
            {review && (
              <AppText color="muted">
                {isMistake(word) && grade === GRADES.again
                  ? t("mistakes.returnsTomorrow")
                  : t("study.feedback.nextDue", { duration: formatTimeUntilDue(t, review.state, now) })}
              </AppText>
            )}
          </View>
          {word.picture && hasPicture ? <Picture name={word.picture} size={44} /> : null}
        </ScrollView>
        <View className="flex-row gap-2.5">
          {canAcceptAnswer(feedback) && (
            <Button
              label={t("study.feedback.accept")}
              variant="neutral"
              className="shrink"
              onPress={session.acceptAnswer}
            />
          )}
          <Button
            label={t("common.continue")}
            variant={grade === GRADES.good ? "success" : "primary"}
            className="shrink grow"
            onPress={session.dismissFeedback}
          />
        </View>
      </View>
    </FadeInView>
  );
}
