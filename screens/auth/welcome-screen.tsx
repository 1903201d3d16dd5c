import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Luna } from "@/components/luna/luna";
import { ScreenContainer } from "@/components/screen-container";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import { Notice } from "@/components/ui/notice";
import { WordChip } from "@/components/word-chip";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { useSessionStore } from "@/hooks/use-session";
import type { ScreenProps } from "@/navigation/routes";

const illustrationChips = [
  { term: "la cuenta", isUsed: true, className: "left-2 top-0 -rotate-6" },
  { term: "layover", isUsed: false, className: "right-1 top-[15%] rotate-6" },
  { term: "quisiera", isUsed: false, className: "bottom-[9%] left-3 rotate-6" },
  { term: "boarding pass", isUsed: true, className: "-bottom-[6%] right-2 -rotate-6" },
];

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const endReason = useStore(useSessionStore(), (state) => state.endReason);
  const isShortWindow = useIsShortWindow();

  return (
    <ScreenContainer
      isAlwaysDark
      footer={
        <>
          {endReason === "expired" && <Notice hue="primary" icon="lock-closed" message={t("errors.unauthorized")} />}
          {endReason === "deleted" && (
            <Notice hue="success" icon="checkmark-circle" message={t("settings.deletion.done")} />
          )}
          <Button label={t("auth.createAccount")} onPress={() => navigation.navigate("SignUp")} />
          <Button label={t("auth.signIn")} variant="neutral" onPress={() => navigation.navigate("SignIn")} />
        </>
      }
    >
      <View aria-hidden className="grow justify-center py-2">
        <View className="items-center">
          <Luna size={isShortWindow ? 150 : 264} expression="happy" />
          {illustrationChips.map(({ term, isUsed, className }) => (
            <View key={term} className={`absolute ${className}`}>
              <WordChip term={term} isUsed={isUsed} />
            </View>
          ))}
        </View>
      </View>
      <FadeInView>
        <View className={isShortWindow ? "items-center gap-1.5" : "items-center gap-2.5 pb-7"}>
          <AppText variant="heading" color="primary">
            Dilo
          </AppText>
          <AppText role="heading" variant={isShortWindow ? "title" : "display"} className="text-center">
            {t("auth.tagline")}
          </AppText>
          <AppText color="muted" className="text-center">
            {t("auth.introduction")}
          </AppText>
        </View>
      </FadeInView>
    </ScreenContainer>
  );
}
