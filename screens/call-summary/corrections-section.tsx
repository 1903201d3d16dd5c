import { upperFirst } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SpeakButton } from "@/components/speak-button";
import { AppText } from "@/components/ui/app-text";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import type { Call } from "@/lib/api/schema.gen";

export function CorrectionsSection({ call: { corrections, lang } }: { call: Call }) {
  const { t } = useTranslation();
  return (
    <Section title={t("call.summary.sayItBetter")}>
      <ListCard>
        {corrections.map(({ turnId, originalText, correctedText, explanation }) => (
          <View key={turnId} className="flex-row items-center gap-3 py-3">
            <View className="flex-1">
              <AppText
                color="muted"
                accessibilityLabel={t("call.summary.originalText", { text: originalText })}
                accessibilityLanguage={lang}
                className="line-through"
              >
                {upperFirst(originalText)}
              </AppText>
              <AppText variant="strong" color="success" accessibilityLanguage={lang}>
                {upperFirst(correctedText)}
              </AppText>
              {explanation ? (
                <AppText variant="caption" color="muted" className="mt-0.5">
                  {explanation}
                </AppText>
              ) : null}
            </View>
            <SpeakButton text={correctedText} lang={lang} />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
