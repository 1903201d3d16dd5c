import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listLevelOptions, listNativeLanguageOptions, listTargetLanguageOptions } from "@/components/profile-options";
import { AppText } from "@/components/ui/app-text";
import { Gradient } from "@/components/ui/gradient";
import { PictureTile } from "@/components/ui/picture";
import { WordChip } from "@/components/word-chip";
import { useUser } from "@/hooks/use-account";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useServices } from "@/hooks/use-services";
import { findNativeLanguage } from "@/lib/account/native-languages";
import type { OnboardingProgress } from "@/lib/account/onboarding-progress";
import type { TargetLanguage } from "@/lib/api/schema.gen";

import { IllustrationCard } from "./illustration-card";
import { QuestionStep } from "./question-step";

interface StepProps {
  progress: OnboardingProgress;
}

export function TargetLanguageStep({ progress }: StepProps) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  return (
    <QuestionStep
      field="targetLang"
      nextStep="nativeLang"
      progress={progress}
      title={t("onboarding.targetLang.title")}
      message={t("onboarding.targetLang.message")}
      options={listTargetLanguageOptions(t)}
      defaultValue={interfaceLang === "es" ? "en" : "es"}
      renderPreview={(lang) => <LessonPreview key={lang} lang={lang} />}
    />
  );
}

export function NativeLanguageStep({ progress }: StepProps) {
  const { t } = useTranslation();
  const { targetLang } = useUser();
  const interfaceLang = useInterfaceLang();
  const deviceLang = findNativeLanguage(useServices().languageTag) ?? interfaceLang;
  return (
    <QuestionStep
      field="nativeLang"
      nextStep="level"
      progress={progress}
      title={t("onboarding.nativeLang.title")}
      message={t("onboarding.nativeLang.message")}
      options={listNativeLanguageOptions(t, targetLang, deviceLang)}
      defaultValue={deviceLang}
    />
  );
}

export function LevelStep({ progress }: StepProps) {
  const { t } = useTranslation();
  const { targetLang } = useUser();
  return (
    <QuestionStep
      field="level"
      nextStep="reminder"
      progress={progress}
      title={t(`onboarding.levelTitle.${targetLang}`)}
      options={listLevelOptions(t)}
      defaultValue="A1"
    />
  );
}

/** An illustration of a day's lesson in `lang`: a new word, and the exchange of a mission that uses it. */
function LessonPreview({ lang }: { lang: TargetLanguage }) {
  const { t } = useTranslation();
  const term = t("onboarding.sample.term", { lng: lang });
  return (
    <IllustrationCard>
      <View className="mb-1 flex-row items-center gap-3">
        <PictureTile name="glass-of-milk" hue="cyan" size={52} />
        <View className="flex-1">
          <AppText variant="label" color="warning">
            {t("onboarding.sample.newWord")}
          </AppText>
          <AppText variant="heading">{term}</AppText>
        </View>
      </View>
      <View className="mr-8 self-start rounded-card rounded-bl-md bg-neutral-fill px-4 py-2.5">
        <AppText variant="bodyStrong">{t("onboarding.sample.tutorLine", { lng: lang })}</AppText>
      </View>
      <View className="ml-8 self-end overflow-hidden rounded-card rounded-br-md px-4 py-2.5">
        <Gradient name="hero" />
        <AppText variant="bodyStrong" color="on-fill">
          {t("onboarding.sample.learnerLine", { lng: lang })}
        </AppText>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <WordChip term={t("onboarding.sample.goal")} isUsed />
        <WordChip term={term} isUsed />
      </View>
    </IllustrationCard>
  );
}
