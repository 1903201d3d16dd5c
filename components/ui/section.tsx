import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <AppText role="heading" variant="label" color="muted" className="mb-2.5 mt-1.5">
        {title}
      </AppText>
      {children}
    </View>
  );
}
