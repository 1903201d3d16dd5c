import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorNotice } from "@/components/error-notice";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { RadioButton } from "@/components/ui/radio-button";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { useAccount } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { getBody } from "@/lib/api/api-client";
import { formatError, hasErrorCode } from "@/lib/api/api-error";
import type { Call, TargetLanguage, WordMeaning } from "@/lib/api/schema.gen";
import { splitLine } from "@/lib/call/split-line";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { isVocabularyError } from "@/lib/words/vocabulary-error";

import { AddWordButton } from "./add-word-button";
import type { WordSelection } from "./tutor-text";

const CARD_HEIGHT = 96;

interface WordMeaningSheetProps {
  call: Call;
  selection: WordSelection;
  onPlay: (text: string) => void;
  onClose: () => void;
}

/** The meaning that a word has in a tutor line, above a full-size control for each word of that line. */
export function WordMeaningSheet({ call, selection, onPlay, onClose }: WordMeaningSheetProps) {
  const { t } = useTranslation();
  const { turn } = selection;
  const [selectedOffset, setSelectedOffset] = useState(selection.offset);
  const words = splitLine(turn.text).filter((token) => token.isWord);
  return (
    <Sheet title={t("call.meaning.title")} onClose={onClose}>
      {selectedOffset === undefined ? (
        <AppText color="muted">{t("call.meaning.choose")}</AppText>
      ) : (
        <MeaningLookup key={selectedOffset} call={call} turnId={turn.id} offset={selectedOffset} onPlay={onPlay} />
      )}
      <View role="radiogroup" accessibilityLabel={t("call.meaning.choose")} className="flex-row flex-wrap gap-1.5">
        {words.map(({ text, offset }) => (
          <RadioButton
            key={offset}
            isSelected={offset === selectedOffset}
            accessibilityLabel={text}
            accessibilityLanguage={call.lang}
            onSelect={() => setSelectedOffset(offset)}
            className={mergeClasses(
              "items-center justify-center rounded-control px-3",
              offset === selectedOffset ? "bg-primary-fill" : "bg-neutral-fill",
            )}
          >
            <AppText variant="bodyStrong" color={offset === selectedOffset ? "on-fill" : "foreground"}>
              {text}
            </AppText>
          </RadioButton>
        ))}
      </View>
    </Sheet>
  );
}

interface MeaningLookupProps extends Pick<WordMeaningSheetProps, "call" | "onPlay"> {
  turnId: string;
  offset: number;
}

function MeaningLookup({ call: { id, lang }, turnId, offset, onPlay }: MeaningLookupProps) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ["wordMeaning", id, turnId, offset],
    queryFn: () => getBody(api.GET("/calls/{id}/meaning", { params: { path: { id }, query: { turnId, offset } } })),
    staleTime: "static",
  });

  if (data) return <MeaningCard meaning={data} lang={lang} onPlay={onPlay} />;
  if (!error) return <Skeleton blockHeights={[CARD_HEIGHT]} />;
  if (hasErrorCode(error, "term_not_found")) {
    return <Notice hue="warning" icon="help-circle" message={t("call.meaning.notFound")} />;
  }
  return (
    <Notice message={formatError(t, error)}>
      <Button label={t("common.retry")} size="compact" onPress={() => void refetch()} />
    </Notice>
  );
}

interface MeaningCardProps extends Pick<WordMeaningSheetProps, "onPlay"> {
  meaning: WordMeaning;
  lang: TargetLanguage;
}

function MeaningCard({ meaning, lang, onPlay }: MeaningCardProps) {
  const { t } = useTranslation();
  const { term, translation, translationLang, example } = meaning;
  const [additionError, setAdditionError] = useState<Error>();
  useAnnouncement(`${term}: ${translation}`);
  return (
    <>
      <Card className="flex-row items-center gap-3" style={{ minHeight: CARD_HEIGHT }}>
        <IconButton
          accessibilityLabel={t("common.playAudio", { text: term })}
          icon="volume-high"
          iconSize={22}
          isTinted
          onPress={() => onPlay(term)}
        />
        <View className="flex-1">
          <AppText variant="subheading" accessibilityLanguage={lang}>
            {term}
          </AppText>
          <AppText color="muted" accessibilityLanguage={translationLang}>
            {translation}
          </AppText>
        </View>
        <AddWordButton word={{ term, translation, example }} lang={lang} onError={(error) => setAdditionError(error)} />
      </Card>
      {/* The Paywall would cover a call that is still running. */}
      {isVocabularyError(additionError, "subscription_required") ? (
        <Notice hue="secondary" icon="lock-closed" message={t("call.meaning.limitReached")} />
      ) : (
        <ErrorNotice error={additionError} />
      )}
    </>
  );
}
