import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import type { TargetLanguage } from "@/lib/api/schema.gen";
import { findLengthError, MAX_TYPED_TURN_LENGTH } from "@/lib/call/text-limits";

interface TurnComposerProps {
  draft: string;
  lang: TargetLanguage;
  termToType: string | undefined;
  canSubmit: boolean;
  isKeyboardVisible: boolean;
  onChange: (draft: string) => void;
  onSubmit: () => void;
}

export function TurnComposer(props: TurnComposerProps) {
  const { t } = useTranslation();
  const { draft, termToType: term } = props;
  const lengthError = findLengthError(draft, MAX_TYPED_TURN_LENGTH);
  const canSubmit = props.canSubmit && !lengthError;
  return (
    <View className="flex-row items-start gap-2">
      {props.isKeyboardVisible && (
        <IconButton
          accessibilityLabel={t("call.composer.hideKeyboard")}
          icon="chevron-down"
          className="-mx-2 h-[52px]"
          onPress={Keyboard.dismiss}
        />
      )}
      <View className="flex-1">
        <TextField
          label={t("call.composer.label")}
          isLabelHidden
          placeholder={term ? t("call.composer.wordPlaceholder", { term }) : t("call.composer.placeholder")}
          error={
            lengthError === "tooLong" ? t("call.composer.tooLong", { maxLength: MAX_TYPED_TURN_LENGTH }) : undefined
          }
          accessibilityLanguage={props.lang}
          value={draft}
          onChangeText={props.onChange}
          autoFocus
          // The keyboard would correct towards the learner's native language.
          autoCorrect={false}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={canSubmit ? props.onSubmit : undefined}
        />
      </View>
      <IconButton
        accessibilityLabel={t("call.composer.send")}
        icon="arrow-up"
        color="on-fill"
        className="h-[52px] w-[52px] rounded-control bg-primary-fill"
        disabled={!canSubmit}
        onPress={props.onSubmit}
      />
    </View>
  );
}
