import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { LegalLinks } from "@/components/legal-links";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { usePublicApi, useSessionMutation } from "@/hooks/use-session";
import { createCredentialSchemas } from "@/lib/account/credential-schemas";
import { getBody } from "@/lib/api/api-client";
import type { Credentials } from "@/lib/api/schema.gen";
import type { ScreenProps } from "@/navigation/routes";

import { AuthForm } from "./auth-form";
import { EmailField, PasswordField } from "./credential-fields";

export function SignUpScreen({ navigation }: ScreenProps<"SignUp">) {
  const { t } = useTranslation();
  const api = usePublicApi();
  const { email, newPassword } = createCredentialSchemas(t);
  const form = useForm({
    resolver: zodResolver(z.object({ email, password: newPassword })),
    defaultValues: { email: "", password: "" },
  });
  const signUp = useSessionMutation((body: Credentials) => getBody(api.POST("/auth/sign-up", { body })));
  const submitForm = form.handleSubmit((credentials) => signUp.mutate(credentials));

  return (
    <AuthForm
      title={t("auth.signUpTitle")}
      message={t("auth.signUpMessage")}
      submitLabel={t("auth.createAccount")}
      submission={signUp}
      onSubmit={submitForm}
    >
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t("auth.password")}
        onSubmitEditing={submitForm}
      />
      <View className="-mb-3">
        <AppText variant="caption" color="muted" className="text-center">
          {t("auth.agreement")}
        </AppText>
        <LegalLinks />
      </View>
      <Button
        label={t("auth.hasAccount")}
        variant="plain"
        size="compact"
        className="-mb-3 mt-auto"
        onPress={() => navigation.replace("SignIn", { email: form.getValues("email") })}
      />
    </AuthForm>
  );
}
