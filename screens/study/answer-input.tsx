import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useIsScreenReaderEnabled } from "@/hooks/use-services";
import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";
import type { TargetLanguage } from "@/lib/api/schema.gen";

const SPANISH_LETTERS = ["á", "é", "í", "ó", "ú", "ü", "ñ"];

interface Selection {
  start: number;
  end: number;
}

interface AnswerInputProps {
  text: string;
  lang: TargetLanguage;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Two rows high, so that the prompt stays visible above the keyboard of a small phone. */
export function AnswerInput({ text, lang, onChangeText, onSubmit }: AnswerInputProps) {
  const { t } = useTranslation();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection>({ start: text.length, end: text.length });
  // The selection is controlled only from an insertion to the next input event. Otherwise it would lag behind typing.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();
  const isBlank = text.trim() === "";

  function insertLetter(letter: string) {
    const { start, end } = selectionRef.current;
    onChangeText(text.slice(0, start) + letter + text.slice(end));
    selectionRef.current = { start: start + 1, end: start + 1 };
    setRequestedSelection(selectionRef.current);
    inputRef.current?.focus();
  }

  return (
    <View className="gap-1">
      <TextField
        ref={inputRef}
        label={t("study.type.answer")}
        isLabelHidden
        placeholder={t("study.type.answer")}
        value={text}
        selection={requestedSelection}
        maxLength={2 * MAX_LENGTHS.term}
        // Focusing the input would interrupt the announcement of the prompt.
        autoFocus={!isScreenReaderEnabled}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
        onSubmitEditing={isBlank ? undefined : () => onSubmit()}
        trailing={
          <Button
            label={t("study.type.check")}
            size="compact"
            isDisabled={isBlank}
            className="rounded-[11px]"
            onPress={onSubmit}
          />
        }
      />
      {lang === "es" && <AccentKeys onPress={insertLetter} />}
    </View>
  );
}

/** The row extends into the gutters, because seven 44-point targets need 308 points. */
function AccentKeys({ onPress }: { onPress: (letter: string) => void }) {
  return (
    <View className="-mx-2.5 flex-row justify-center">
      {SPANISH_LETTERS.map((letter) => (
        <Touchable
          key={letter}
          accessibilityLabel={letter}
          accessibilityLanguage="es"
          isRepeatable
          onPress={() => onPress(letter)}
          className="max-w-[51px] flex-1 px-[3px] pt-1"
        >
          <View className="grow items-center justify-center rounded-[10px] bg-neutral-fill">
            <AppText variant="subheading" maxFontSizeMultiplier={1.3} className="font-inter-semibold">
              {letter}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
