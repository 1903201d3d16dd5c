import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { TintedView } from "@/components/ui/tinted-view";
import type { ScreenProps } from "@/navigation/routes";

export function LegalScreen({ route }: ScreenProps<"Legal">) {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${route.params.document}`, { returnObjects: true });
  return (
    <ScreenContainer header={<ScreenHeader title={title} />} contentClassName="gap-5">
      <TintedView hue="primary" className="gap-2.5 rounded-card border p-4">
        <AppText role="heading" variant="label" color="primary">
          {t("legal.summaryTitle")}
        </AppText>
        {summary.map((statement) => (
          <View key={statement} className="flex-row gap-2.5">
            <Icon name="checkmark-circle" color="primary" />
            <AppText variant="bodyStrong" className="flex-1">
              {statement}
            </AppText>
          </View>
        ))}
      </TintedView>
      {sections.map(({ heading, body }) => (
        <View key={heading} className="gap-1.5 px-1">
          <AppText role="heading" variant="subheading">
            {heading}
          </AppText>
          <AppText selectable>{body}</AppText>
        </View>
      ))}
    </ScreenContainer>
  );
}
