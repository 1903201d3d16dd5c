import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HighlightedText } from "@/components/transcript/highlighted-text";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import type { TargetLanguage, TutorTextEvent } from "@/lib/api/schema.gen";
import { mergeClasses } from "@/lib/theme/merge-classes";

const MAX_LARGE_TEXT_LENGTH = 70;

interface CurrentTutorLineProps {
  line: TutorTextEvent;
  lang: TargetLanguage;
  promptedTerm: string | undefined;
  hasCaptions: boolean;
  canReplay: boolean;
  onReplay: () => void;
}

export function CurrentTutorLine({
  line,
  lang,
  promptedTerm,
  hasCaptions,
  canReplay,
  onReplay,
}: CurrentTutorLineProps) {
  const { t } = useTranslation();
  const [isTranslated, setIsTranslated] = useState(false);
  const { text, translation } = line;
  const sizeClassName = text.length > MAX_LARGE_TEXT_LENGTH && "text-[17px] leading-[23px]";
  const textProps = { variant: "subheading", className: mergeClasses("font-inter-semibold", sizeClassName) } as const;
  return (
    <FadeInView style={{ marginTop: 4 }}>
      {hasCaptions && (
        <AppText {...textProps} accessibilityLanguage={lang} accessibilityLabel={t("call.tutorLine", { text })}>
          <HighlightedText text={text} terms={compact([promptedTerm])} {...textProps} color="warning" />
        </AppText>
      )}
      {isTranslated && (
        <AppText color="muted" className={mergeClasses("mt-0.5", !hasCaptions && "text-center")}>
          {translation}
        </AppText>
      )}
      <View className={mergeClasses("-mx-2 -mb-2 flex-row flex-wrap gap-x-1", !hasCaptions && "justify-center")}>
        {translation !== null && (
          <Button
            label={t(isTranslated ? "call.hideTranslation" : "call.translate")}
            icon="language"
            variant="plain"
            size="compact"
            onPress={() => setIsTranslated(!isTranslated)}
          />
        )}
        <Button
          label={t("call.replay")}
          icon="volume-medium"
          variant="plain"
          size="compact"
          isDisabled={!canReplay}
          onPress={onReplay}
        />
      </View>
    </FadeInView>
  );
}
