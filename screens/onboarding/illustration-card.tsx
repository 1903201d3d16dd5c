import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { FadeInView } from "@/components/ui/fade-in-view";
import { Gradient } from "@/components/ui/gradient";
import { ThemeScope } from "@/components/ui/theme-scope";

/** A decorative card that is dark in both color schemes and fills the free height of its step. */
export function IllustrationCard({ children }: PropsWithChildren) {
  return (
    <View aria-hidden className="mt-1 max-h-96 grow flex-row overflow-hidden rounded-sheet border border-border">
      <Gradient name="night" />
      <ThemeScope colorScheme="dark">
        <FadeInView style={{ marginVertical: "auto" }}>
          <View className="gap-2.5 p-4">{children}</View>
        </FadeInView>
      </ThemeScope>
    </View>
  );
}
