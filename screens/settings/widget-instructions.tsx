import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Section } from "@/components/ui/section";

export type WidgetPlacement = "iosLockScreen" | "iosHomeScreen" | "androidHomeScreen";

const steps = ["open", "browse", "add"] as const;

export function WidgetInstructions({ placement }: { placement: WidgetPlacement }) {
  const { t } = useTranslation();
  return (
    <Section title={t("widget.instructionsTitle")}>
      <View className="gap-2.5">
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row items-center gap-3">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-tint">
              <AppText variant="captionStrong" color="primary">
                {index + 1}
              </AppText>
            </View>
            <AppText className="flex-1">{t(`widget.instructions.${placement}.${step}`)}</AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}
