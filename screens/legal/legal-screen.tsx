import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { TintedView } from "@/components/ui/tinted-view";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { ScreenProps } from "@/navigation/routes";

export function LegalScreen({ route }: ScreenProps<"Legal">) {
  const { t } = useTranslation();
  const { apiUrl } = useServices().network;
  const lang = useInterfaceLang();
  const toast = useToast();
  // The contact address is a setting of the server, so only the public page has it.
  const contactUrl = `${apiUrl}/${route.params.document}?lang=${lang}#contact`;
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
      <Button
        label={t("legal.contact.title")}
        icon="open-outline"
        variant="plain"
        onPress={() => void Linking.openURL(contactUrl).catch(toast.showError)}
      />
    </ScreenContainer>
  );
}
