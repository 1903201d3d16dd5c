import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { Luna } from "@/components/luna/luna";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { TintedView } from "@/components/ui/tinted-view";
import { Touchable } from "@/components/ui/touchable";
import { useToast } from "@/hooks/use-toast";

import { creditGroups, type Credit } from "./credits";

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={<ScreenHeader title={t("settings.credits.title")} />}>
      <TintedView hue="primary" className="gap-1.5 rounded-card border p-4">
        <View className="flex-row items-center gap-2">
          <Luna size={44} expression="happy" />
          <AppText role="heading" variant="strong" className="flex-1">
            {t("settings.credits.contentTitle")}
          </AppText>
        </View>
        <AppText>{t("settings.credits.contentMessage")}</AppText>
      </TintedView>
      {creditGroups.map(({ key, credits }) => (
        <Section key={key} title={t(`settings.credits.groups.${key}`)}>
          <ListCard>
            {credits.map((credit) => (
              <CreditRow key={credit.key} credit={credit} />
            ))}
          </ListCard>
        </Section>
      ))}
    </ScreenContainer>
  );
}

function CreditRow({ credit }: { credit: Credit }) {
  const { t } = useTranslation();
  const toast = useToast();
  const description = t(`settings.credits.descriptions.${credit.key}`);
  const license = t("settings.credits.license", { license: credit.license });
  return (
    <Touchable
      role="link"
      accessibilityLabel={[credit.name, description, credit.authors, license].join(", ")}
      onPress={() => void Linking.openURL(credit.url).catch(toast.showError)}
      className="gap-0.5 py-3.5"
    >
      <View className="flex-row items-center gap-2">
        <AppText variant="strong" className="flex-1">
          {credit.name}
        </AppText>
        <Icon name="open-outline" size={18} color="muted" />
      </View>
      <AppText>{description}</AppText>
      <AppText variant="caption" color="muted">
        © {credit.authors}
      </AppText>
      <AppText variant="captionStrong" color="primary">
        {license}
      </AppText>
    </Touchable>
  );
}
