import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { PictureTile } from "@/components/ui/picture";

const benefits = [
  { name: "calls", picture: "hot-beverage", hue: "warning" },
  { name: "words", picture: "books", hue: "cyan" },
  { name: "extras", picture: "headphone", hue: "pink" },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <View className="max-w-full gap-2 self-center">
      {benefits.map(({ name, picture, hue }) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <PictureTile name={picture} hue={hue} size={42} />
          <View className="shrink">
            <AppText variant="strong">{t(`paywall.benefits.${name}.title`)}</AppText>
            <AppText variant="caption" color="muted">
              {t(`paywall.benefits.${name}.details`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
