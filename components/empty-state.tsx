import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Luna } from "./luna/luna";
import type { LunaExpression } from "./luna/luna-face";
import { AppText } from "./ui/app-text";

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  expression?: LunaExpression;
}

/** Luna with one sentence, centered in the available space. Children are its actions. */
export function EmptyState({ title, message, expression, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <Luna size={136} expression={expression} />
      <AppText role="heading" variant="subheading" className="mt-2 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
      ) : null}
      {children ? <View className="mt-3 w-full max-w-72 gap-2.5">{children}</View> : null}
    </View>
  );
}
