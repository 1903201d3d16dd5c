import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { FadeInView } from "@/components/ui/fade-in-view";
import { Gradient } from "@/components/ui/gradient";
import { isPictureName, Picture } from "@/components/ui/picture";
import { useColors } from "@/hooks/use-colors";

const wavePaths = [
  "M0 30C45 0 85 2 130 28C190 62 270 44 350 16V90H0Z",
  "M0 66C55 78 100 76 150 54C215 26 280 32 350 46V90H0Z",
];

const MIN_TALL_WINDOW_HEIGHT = 800;

interface CoverCardProps {
  title: string;
  titleLang?: string;
  subtitle: string;
  picture?: string | null;
}

/** Takes the height that the controls leave, so they stay in place when the text changes. */
export function CoverCard({ title, titleLang, subtitle, picture }: CoverCardProps) {
  const colors = useColors();
  const pictureSize = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 44 : 88;
  return (
    <View className="min-h-[200px] grow justify-center overflow-hidden rounded-sheet p-5">
      <Gradient name="cover" />
      <View aria-hidden className="absolute inset-x-0 bottom-0 h-[30%]">
        <Svg width="100%" height="100%" viewBox="0 0 350 90" preserveAspectRatio="none">
          {wavePaths.map((path) => (
            <Path key={path} d={path} fill={colors["on-fill"]} opacity={0.11} />
          ))}
        </Svg>
      </View>
      <FadeInView key={title}>
        {isPictureName(picture) && (
          <View className="mb-2 self-center rounded-sheet bg-white/25 p-3">
            <Picture name={picture} size={pictureSize} />
          </View>
        )}
        <AppText
          variant={getTitleVariant(title)}
          color="on-fill"
          accessibilityLanguage={titleLang}
          className="text-center"
        >
          {title}
        </AppText>
        <AppText
          variant={subtitle.length > 40 ? "body" : "subheading"}
          color="on-fill"
          className="mt-2 text-center font-inter"
        >
          {subtitle}
        </AppText>
      </FadeInView>
    </View>
  );
}

function getTitleVariant(title: string) {
  if (title.length <= 11) return "display";
  return title.length <= 28 ? "title" : "subheading";
}
