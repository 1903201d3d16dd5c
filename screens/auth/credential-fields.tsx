import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField, type FormFieldProps } from "@/components/ui/form-field";
import { IconButton } from "@/components/ui/icon-button";

export function EmailField<Values extends FieldValues>(fieldProps: Omit<FormFieldProps<Values>, "label">) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t("auth.email")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: FormFieldProps<Values> & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      hint={isNew ? t("auth.passwordHint") : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          accessibilityLabel={t(isVisible ? "auth.hidePassword" : "auth.showPassword")}
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          iconSize={22}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
