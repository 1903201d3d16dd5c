import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { usePublicApi, useSessionMutation } from "@/hooks/use-session";
import { createCredentialSchemas } from "@/lib/account/credential-schemas";
import { getBody } from "@/lib/api/api-client";
import type { Credentials } from "@/lib/api/schema.gen";
import type { ScreenProps } from "@/navigation/routes";

import { AuthForm } from "./auth-form";
import { EmailField, PasswordField } from "./credential-fields";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const api = usePublicApi();
  const { email, password } = createCredentialSchemas(t);
  const form = useForm({
    resolver: zodResolver(z.object({ email, password })),
    defaultValues: { email: route.params?.email ?? "", password: "" },
  });
  const signIn = useSessionMutation((body: Credentials) => getBody(api.POST("/auth/sign-in", { body })));
  const submitForm = form.handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <AuthForm
      title={t("auth.signInTitle")}
      message={t("auth.signInMessage")}
      submitLabel={t("auth.signIn")}
      submission={signIn}
      onSubmit={submitForm}
    >
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField control={form.control} name="password" label={t("auth.password")} onSubmitEditing={submitForm} />
      <Button
        label={t("auth.forgotPassword")}
        variant="plain"
        size="compact"
        onPress={() => navigation.navigate("PasswordReset", { email: form.getValues("email") })}
      />
    </AuthForm>
  );
}
