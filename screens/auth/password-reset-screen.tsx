import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useServices } from "@/hooks/use-services";
import { createCredentialSchemas } from "@/lib/account/credential-schemas";
import type { ScreenProps } from "@/navigation/routes";

import { AuthForm } from "./auth-form";
import { EmailField } from "./credential-fields";
import { useResetCodeRequest } from "./use-reset-code-request";

export function PasswordResetScreen({ navigation, route }: ScreenProps<"PasswordReset">) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const form = useForm({
    resolver: zodResolver(z.object({ email: createCredentialSchemas(t).email })),
    defaultValues: route.params,
  });
  const codeRequest = useResetCodeRequest();
  const submitForm = form.handleSubmit(({ email }) =>
    codeRequest.mutate(
      { email, resetId: generateId() },
      { onSuccess: (_, request) => navigation.navigate("NewPassword", request) },
    ),
  );

  return (
    <AuthForm
      title={t("auth.resetTitle")}
      message={t("auth.resetMessage")}
      submitLabel={t("auth.sendCode")}
      submission={codeRequest}
      onSubmit={submitForm}
    >
      <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={submitForm} />
    </AuthForm>
  );
}
