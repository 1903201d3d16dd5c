import { useTranslation } from "react-i18next";

import { listLevelOptions, listNativeLanguageOptions, listTargetLanguageOptions } from "@/components/profile-options";
import { useUser } from "@/hooks/use-account";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useServices } from "@/hooks/use-services";
import { findNativeLanguage } from "@/lib/account/native-languages";
import type { OnboardingProgress } from "@/lib/account/onboarding-progress";

import { CallPreview } from "./call-preview";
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
      renderPreview={(lang) => <CallPreview key={lang} lang={lang} />}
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
