import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FadeInView } from "@/components/ui/fade-in-view";
import { Icon } from "@/components/ui/icon";
import { TintedView } from "@/components/ui/tinted-view";
import type { Hint, TargetLanguage } from "@/lib/api/schema.gen";

export function HintCard({ hint, lang }: { hint: Hint | undefined; lang: TargetLanguage }) {
  const { t } = useTranslation();
  return (
    <FadeInView>
      <TintedView hue="warning" className="flex-row items-center gap-3 rounded-option border px-3.5 py-2.5">
        <Icon name="bulb" color="warning" />
        <View className="flex-1">
          <AppText variant="bodyStrong" accessibilityLanguage={hint && lang}>
            {hint?.text ?? t("call.noHint")}
          </AppText>
          {hint?.translation ? (
            <AppText variant="caption" color="muted">
              {hint.translation}
            </AppText>
          ) : null}
        </View>
      </TintedView>
    </FadeInView>
  );
}
