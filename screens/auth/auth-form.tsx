import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { ErrorNotice } from "@/components/error-notice";
import { Luna } from "@/components/luna/luna";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

interface AuthFormProps extends PropsWithChildren {
  title: string;
  message: string;
  submitLabel: string;
  onSubmit: () => void;
  submission: { isPending: boolean; error: Error | null };
}

/** The layout of the sign-up, sign-in and password reset screens. */
export function AuthForm({ title, message, submitLabel, onSubmit, submission, children }: AuthFormProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <ScreenContainer
      header={<ScreenHeader />}
      contentClassName={isShortWindow ? "gap-3" : "gap-4"}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button label={submitLabel} isLoading={submission.isPending} onPress={onSubmit} />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <Luna size={isShortWindow ? 52 : 84} expression={submission.error ? "concerned" : "listening"} />
        <AppText role="heading" variant={isShortWindow ? "heading" : "title"} className="flex-1">
          {title}
        </AppText>
      </View>
      <AppText color="muted">{message}</AppText>
      {children}
    </ScreenContainer>
  );
}
