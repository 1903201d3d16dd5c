import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getCollectionIcon } from "@/components/collection-icon";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";

const ILLUSTRATED_THEMES = ["cafe", "airport", "interview", "home"];

/** Home's empty state. It shows theme icons instead of Luna, who is already on the call card above it. */
export function NoWordsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-2 p-5">
      <View className="mb-2 mt-1 flex-row justify-center gap-2.5">
        {ILLUSTRATED_THEMES.map((theme) => (
          <IconTile key={theme} {...getCollectionIcon(theme)} size={48} />
        ))}
      </View>
      <AppText role="heading" variant="subheading" className="text-center">
        {t("home.emptyTitle")}
      </AppText>
      <AppText color="muted" className="mb-2 text-center">
        {t("home.emptyMessage")}
      </AppText>
      <Button
        label={t("home.browseCollections")}
        icon="albums"
        onPress={() => navigation.navigate("Tabs", { screen: "Collections" })}
      />
    </Card>
  );
}
