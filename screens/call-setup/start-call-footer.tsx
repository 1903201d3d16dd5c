import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useEntitlement } from "@/hooks/use-account";
import { useIsOnline } from "@/hooks/use-services";
import type { CallRequest } from "@/lib/api/schema.gen";

import { CallRefusal } from "./call-refusal";
import { useCallCreation } from "./use-call-creation";

interface StartCallFooterProps {
  isManual: boolean;
  isReady: boolean;
  /** Returns null when the form has an error. */
  validateRequest: () => CallRequest | null;
}

export function StartCallFooter({ isManual, isReady, validateRequest }: StartCallFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSubscribed, isTrialCallAvailable } = useEntitlement();
  const { mutation, startCall } = useCallCreation(isManual);
  const nonSubscriberAction = isTrialCallAvailable ? "startTrial" : "unlock";
  const action = isSubscribed ? "start" : nonSubscriberAction;

  function submitForm() {
    const request = validateRequest();
    if (request) startCall(request);
  }

  return (
    <>
      {!isOnline && <Notice hue="warning" icon="cloud-offline" message={t("call.setup.offline")} />}
      {isOnline && mutation.isError && (
        <CallRefusal
          error={mutation.error}
          onStartTypedCall={() => startCall({ ...mutation.variables, inputMode: "text" })}
          onClose={mutation.reset}
        />
      )}
      <Button
        label={t(`call.setup.${action}`)}
        icon={action === "unlock" ? "lock-open" : "call"}
        isLoading={mutation.isPending}
        isDisabled={!isOnline || !isReady}
        onPress={submitForm}
      />
    </>
  );
}
