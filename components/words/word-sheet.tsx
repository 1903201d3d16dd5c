import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getCollectionStyle } from "@/components/collection-tile";
import { ErrorNotice } from "@/components/error-notice";
import { SpeakButton } from "@/components/speak-button";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { isPictureName, PictureTile } from "@/components/ui/picture";
import { RowText } from "@/components/ui/row-text";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatTimeUntilDue } from "@/lib/i18n/format-duration";
import type { WordAction } from "@/lib/review/derive-state";
import { recordWordAction, undoReview, type RecordedReview } from "@/lib/review/record-review";
import { isDue, type ReviewState } from "@/lib/review/schedule-review";
import type { Word } from "@/lib/words/word";
import type { Hue } from "@/theme.config";

import { ExampleCard } from "./example";

const ACTION_STYLES: Record<WordAction, { icon: IconName; hue: Hue }> = {
  known: { icon: "checkmark-done", hue: "success" },
  pause: { icon: "pause", hue: "warning" },
  resume: { icon: "play", hue: "warning" },
  reset: { icon: "refresh", hue: "cyan" },
};
const ACTION_TILE_SIZE = 36;

interface WordSheetProps {
  word: Word;
  onClose: () => void;
}

export function WordSheet({ word, onClose }: WordSheetProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { lang } = word.collection;
  const { hue } = getCollectionStyle(word.collection);
  // Without a translation in the native language, `translation` already holds the definition.
  const definition = word.definition === word.translation ? null : word.definition;

  return (
    <Sheet title={word.term} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        {isPictureName(word.picture) && <PictureTile name={word.picture} hue={hue} size={56} />}
        <RowText
          title={word.translation}
          subtitle={compact([word.level, formatStatus(t, word.state, now)]).join(" · ")}
        />
        <SpeakButton text={word.term} lang={lang} />
      </View>
      {definition ? (
        <AppText color="muted" accessibilityLanguage={lang}>
          {definition}
        </AppText>
      ) : null}
      <ExampleCard word={word} />
      <WordActions word={word} onClose={onClose} />
    </Sheet>
  );
}

function formatStatus(t: TFunction, state: ReviewState, now: number): string {
  if (state.isPaused) return t("study.status.paused");
  if (state.stage === "new") return t("study.status.new");
  if (isDue(state, now)) return t("study.status.due");
  return t("study.nextReview", { duration: formatTimeUntilDue(t, state, now) });
}

/** Lists the actions that apply to `word`. After one, its result and Undo replace the list. */
function WordActions({ word: { id, state, collection }, onClose }: WordSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const actionMutation = useMutation({ mutationFn: (action: WordAction) => recordWordAction(database, id, action) });
  const undoMutation = useMutation({
    mutationFn: (log: RecordedReview) => undoReview(database, log),
    onSuccess: () => actionMutation.reset(),
  });

  if (actionMutation.isSuccess) {
    const { variables: action, data: log } = actionMutation;
    return (
      <>
        <Notice message={t(`study.actions.${action}.result`)} hue="success" icon="checkmark-circle" />
        <ErrorNotice error={undoMutation.error} />
        <View className="flex-row gap-2.5">
          <Button
            label={t("study.undo")}
            icon="arrow-undo"
            variant="outlined"
            className="flex-1 px-2"
            onPress={() => undoMutation.mutate(log)}
          />
          <Button label={t("common.done")} className="flex-1 px-2" onPress={onClose} />
        </View>
      </>
    );
  }

  const actions = compact([
    state.stage !== "mastered" && "known",
    state.isPaused ? "resume" : "pause",
    state.stage !== "new" && "reset",
  ] as const);

  function openEditor() {
    onClose();
    navigation.navigate("WordEditor", { collectionId: collection.id, wordId: id });
  }

  return (
    <>
      <ErrorNotice error={actionMutation.error} />
      <ListCard>
        {!collection.isBuiltin && (
          <ListRow
            title={t("study.actions.edit")}
            leading={<IconTile icon="pencil" size={ACTION_TILE_SIZE} />}
            onPress={openEditor}
          />
        )}
        {actions.map((action) => (
          <ListRow
            key={action}
            title={t(`study.actions.${action}.label`)}
            subtitle={t(`study.actions.${action}.hint`)}
            leading={<IconTile {...ACTION_STYLES[action]} size={ACTION_TILE_SIZE} />}
            trailing={null}
            onPress={() => actionMutation.mutate(action)}
          />
        ))}
      </ListCard>
    </>
  );
}
