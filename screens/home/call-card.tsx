import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Luna } from "@/components/luna/luna";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Gradient } from "@/components/ui/gradient";
import { useUser } from "@/hooks/use-account";
import { useIsOnline } from "@/hooks/use-services";
import type { HomeSummary } from "@/lib/progress/home-summary";
import { MAX_SUGGESTED_WORD_COUNT } from "@/lib/review/suggest-call-words";

const MAX_AVATAR_SIZE = 128;
const AVATAR_WIDTH_FRACTION = 0.32;

type DueWords = Pick<HomeSummary, "dueCount" | "dueTerms">;

export function CallCard({ dueCount, dueTerms }: DueWords) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { width } = useWindowDimensions();
  const suggestedCount = Math.min(dueCount, MAX_SUGGESTED_WORD_COUNT);
  const invitation =
    dueCount > 0 ? t("home.callWithDueWords", { count: suggestedCount }) : t("home.callWithoutDueWords");

  return (
    <View className="gap-3.5 overflow-hidden rounded-card p-5">
      <Gradient name="hero" />
      <View className="flex-row items-start">
        <View className="flex-1 gap-1.5">
          <AppText role="heading" variant="heading" color="on-fill">
            {t(isOnline ? "home.callTitle" : "home.offlineCallTitle")}
          </AppText>
          <AppText color="on-fill">{isOnline ? invitation : t("home.offlineCallMessage")}</AppText>
        </View>
        <View className="-mr-3 -mt-3">
          <Luna size={Math.min(width * AVATAR_WIDTH_FRACTION, MAX_AVATAR_SIZE)} />
        </View>
      </View>
      {dueCount > 0 && <DueTermChips dueCount={suggestedCount} dueTerms={dueTerms} />}
      <Button
        label={t("home.startCall")}
        icon="call"
        variant="white"
        onPress={() => navigation.navigate("CallSetup")}
      />
    </View>
  );
}

function DueTermChips({ dueCount, dueTerms }: DueWords) {
  const { targetLang } = useUser();
  const hiddenCount = dueCount - dueTerms.length;
  const labels = hiddenCount > 0 ? [...dueTerms, `+${hiddenCount}`] : dueTerms;
  return (
    <View
      accessible
      accessibilityLabel={dueTerms.join(", ")}
      accessibilityLanguage={targetLang}
      className="flex-row flex-wrap gap-1.5"
    >
      {labels.map((label, index) => (
        <View key={index} className="max-w-full rounded-full border border-white/25 bg-white/10 px-3 py-[5px]">
          <AppText variant="captionStrong" color="on-fill" numberOfLines={1}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
