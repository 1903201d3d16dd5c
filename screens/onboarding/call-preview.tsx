import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Gradient } from "@/components/ui/gradient";
import { WordChip } from "@/components/word-chip";
import type { TargetLanguage } from "@/lib/api/schema.gen";

import { IllustrationCard } from "./illustration-card";

/** An illustration of one exchange of a call in `lang`. */
export function CallPreview({ lang }: { lang: TargetLanguage }) {
  const { t } = useTranslation(undefined, { lng: lang });
  return (
    <IllustrationCard>
      <View className="mr-8 self-start rounded-card rounded-bl-md bg-neutral-fill px-4 py-2.5">
        <AppText variant="bodyStrong">{t("onboarding.sample.tutorLine")}</AppText>
      </View>
      <View className="ml-8 self-end overflow-hidden rounded-card rounded-br-md px-4 py-2.5">
        <Gradient name="hero" />
        <AppText variant="bodyStrong" color="on-fill">
          {t("onboarding.sample.learnerLine")}
        </AppText>
      </View>
      <View className="self-end">
        <WordChip term={t("onboarding.sample.term")} isUsed />
      </View>
    </IllustrationCard>
  );
}
