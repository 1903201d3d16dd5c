import { useMutation } from "@tanstack/react-query";
import { upperFirst } from "es-toolkit";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorNotice } from "@/components/error-notice";
import { MicrophoneControl } from "@/components/speaking/microphone-control";
import { SpokenSentence } from "@/components/speaking/spoken-sentence";
import { CorrectionText } from "@/components/transcript/correction-text";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";
import { useSpeaking } from "@/hooks/use-speaking";
import type { Call, Correction, TargetLanguage } from "@/lib/api/schema.gen";
import { listCallMistakes } from "@/lib/mistakes/mistakes";
import { formatLocalDate } from "@/lib/review/local-date";
import { recordWordAction } from "@/lib/review/record-review";

export function CorrectionsSection({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { corrections, lang } = call;
  const [openIndex, setOpenIndex] = useState(-1);
  const [acceptedIndexes, setAcceptedIndexes] = useState<number[]>([]);
  const { data: mistakes = [] } = useDatabaseQuery(["callMistakes", corrections], (database) =>
    listCallMistakes(database, call),
  );
  const isToday = call.localDate === formatLocalDate(useCurrentTime());
  const keptCount = mistakes.filter((mistake) => !mistake.isRemoved).length;
  const openCorrection = corrections[openIndex];
  const findMistake = ({ mistakeId }: Correction) => mistakes.find(({ id }) => id === mistakeId);

  return (
    <Section title={t("call.summary.sayItBetter")}>
      <ListCard>
        {corrections.map((correction, index) => {
          const isAccepted = acceptedIndexes.includes(index);
          return (
            <View key={index} className="flex-row items-center gap-3 py-3">
              <View className="flex-1">
                <CorrectionText correction={correction} lang={lang} />
                {findMistake(correction)?.isRemoved && (
                  <AppText variant="captionStrong" color="muted">
                    {t("mistakes.removed")}
                  </AppText>
                )}
              </View>
              <IconButton
                accessibilityLabel={t(isAccepted ? "mistakes.sayAgain" : "mistakes.say", {
                  text: correction.correctedText,
                })}
                icon={isAccepted ? "checkmark" : "mic"}
                iconSize={20}
                color={isAccepted ? "background" : "on-fill"}
                className={isAccepted ? "bg-success" : "bg-primary-fill"}
                onPress={() => setOpenIndex(index)}
              />
            </View>
          );
        })}
        {keptCount > 0 && (
          <View className="flex-row items-center gap-2 py-3">
            <Icon name="repeat" size={16} color="muted" />
            <AppText variant="caption" color="muted" className="flex-1">
              {t(isToday ? "mistakes.dueTomorrow" : "mistakes.inReview", { count: keptCount })}
            </AppText>
          </View>
        )}
      </ListCard>
      {openCorrection && (
        <Sheet title={t("call.summary.sayItBetter")} onClose={() => setOpenIndex(-1)}>
          <CorrectionPractice
            correction={openCorrection}
            lang={lang}
            mistake={findMistake(openCorrection)}
            onAccept={() => setAcceptedIndexes([...acceptedIndexes, openIndex])}
            onClose={() => setOpenIndex(-1)}
          />
        </Sheet>
      )}
    </Section>
  );
}

interface CorrectionPracticeProps {
  correction: Correction;
  lang: TargetLanguage;
  /** Undefined for a correction that cannot be reviewed. */
  mistake: { id: string; isRemoved: boolean } | undefined;
  onAccept: () => void;
  onClose: () => void;
}

function CorrectionPractice({ correction, lang, mistake, onAccept, onClose }: CorrectionPracticeProps) {
  const { t } = useTranslation();
  const { haptics, microphone } = useServices();
  const { database } = useAccount();
  const { originalText, correctedText, explanation } = correction;
  const speaking = useSpeaking({ lang, sentence: correctedText, incorrectSentence: originalText });
  const { controller, status } = speaking;
  const removal = useMutation({
    mutationFn: (id: string) => recordWordAction(database, id, mistake?.isRemoved ? "resume" : "pause"),
  });

  useEffect(
    () =>
      controller.state.subscribe((state) => {
        if (state.status !== "accepted") return;
        haptics.play("success");
        onAccept();
      }),
    [controller, haptics, onAccept],
  );

  return (
    <>
      <SpokenSentence speaking={speaking} text={upperFirst(correctedText)} caption={explanation} />
      <MicrophoneControl speaking={speaking} />
      <ErrorNotice error={removal.error} />
      {status === "accepted" && <Button label={t("common.continue")} variant="success" onPress={onClose} />}
      {status === "denied" && (
        <Button label={t("speaking.openSettings")} variant="tinted" onPress={microphone.openSystemSettings} />
      )}
      {mistake && status !== "accepted" && (
        <Button
          label={t(mistake.isRemoved ? "mistakes.restore" : "mistakes.remove")}
          variant="plain"
          onPress={() => removal.mutate(mistake.id)}
        />
      )}
    </>
  );
}
