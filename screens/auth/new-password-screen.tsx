import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ErrorNotice } from "@/components/error-notice";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Notice } from "@/components/ui/notice";
import { usePublicApi, useSessionMutation } from "@/hooks/use-session";
import { createCredentialSchemas } from "@/lib/account/credential-schemas";
import { getBody } from "@/lib/api/api-client";
import type { PasswordResetConfirmation } from "@/lib/api/schema.gen";
import type { ScreenProps } from "@/navigation/routes";

import { AuthForm } from "./auth-form";
import { PasswordField } from "./credential-fields";
import { useResetCodeRequest } from "./use-reset-code-request";

export function NewPasswordScreen({ route }: ScreenProps<"NewPassword">) {
  const { email, resetId } = route.params;
  const { t } = useTranslation();
  const api = usePublicApi();
  const { resetCode, newPassword } = createCredentialSchemas(t);
  const form = useForm({
    resolver: zodResolver(z.object({ code: resetCode, password: newPassword })),
    defaultValues: { code: "", password: "" },
  });
  const codeRequest = useResetCodeRequest();
  const confirmation = useSessionMutation((body: PasswordResetConfirmation) =>
    getBody(api.POST("/auth/password-reset/confirm", { body })),
  );
  const submitForm = form.handleSubmit((values) => confirmation.mutate({ email, resetId, ...values }));

  return (
    <AuthForm
      title={t("auth.codeTitle")}
      message={t("auth.codeMessage", { email })}
      submitLabel={t("auth.savePassword")}
      submission={confirmation}
      onSubmit={submitForm}
    >
      <FormField
        control={form.control}
        name="code"
        label={t("auth.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t("auth.newPassword")}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t("auth.resendCode")}
        variant="plain"
        size="compact"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate({ email, resetId })}
      />
      {codeRequest.isSuccess && <Notice hue="success" icon="mail" message={t("auth.codeResent")} />}
      <ErrorNotice error={codeRequest.error} />
    </AuthForm>
  );
}
