import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorNotice } from "@/components/error-notice";
import { Luna } from "@/components/luna/luna";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useAccount, useEntitlement } from "@/hooks/use-account";
import { useIsOnline, useServices } from "@/hooks/use-services";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { hasErrorCode } from "@/lib/api/api-error";
import type { CallRequest } from "@/lib/api/schema.gen";
import { createCall, MicrophonePermissionError } from "@/lib/call/create-call";

interface StartCallFooterProps extends PropsWithChildren {
  isManual: boolean;
  isReady: boolean;
  /** The tutor cannot play the custom scenario, so the button starts free talk. */
  isFreeTalkOffer: boolean;
  /** Returns null when the form has an error. */
  validateRequest: () => CallRequest | null;
}

/** The button that creates the call, and the reason for a refusal. Children precede the button. */
export function StartCallFooter({
  isManual,
  isReady,
  isFreeTalkOffer,
  validateRequest,
  children,
}: StartCallFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSubscribed, isTrialCallAvailable } = useEntitlement();
  const { mutation, startCall } = useCallCreation(isManual);
  const isLocked = !isSubscribed && !isTrialCallAvailable;

  function getLabel() {
    if (isLocked) return t("call.setup.unlock");
    if (isFreeTalkOffer) return t("call.setup.startFreeTalk");
    return t(isSubscribed ? "call.setup.start" : "call.setup.startTrial");
  }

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
      <View className="flex-row gap-2">
        {children}
        <Button
          label={getLabel()}
          icon={isLocked ? "lock-open" : "call"}
          isLoading={mutation.isPending}
          isDisabled={!isOnline || !isReady}
          className="flex-1 px-2"
          onPress={submitForm}
        />
      </View>
    </>
  );
}

/** Creates a call and opens it. Without a subscription or the trial call, the Paywall comes first. */
function useCallCreation(isManual: boolean) {
  const navigation = useNavigation();
  const account = useAccount();
  const { microphone } = useServices();
  const requireSubscription = useSubscriptionGate();
  const mutation = useMutation({
    mutationFn: (request: CallRequest) => createCall(account, microphone, request),
    async onError(error) {
      if (hasErrorCode(error, "subscription_required")) await Promise.allSettled([account.entitlement.refresh()]);
    },
  });

  function canCall() {
    const { isSubscribed, entitlement } = account.entitlement.state.getState();
    return isSubscribed || entitlement.isTrialCallAvailable;
  }

  function startCall(request: CallRequest) {
    if (!canCall()) return requireSubscription(() => startCall(request));
    mutation.mutate(request, {
      onSuccess: (call, { isFromMemory = false }) =>
        navigation.dispatch(StackActions.replace("Call", { call, isManual, isFromMemory })),
      onError() {
        // The refreshed entitlement can show that the cached one was out of date.
        if (!canCall()) startCall(request);
      },
    });
  }

  return { mutation, startCall };
}

interface CallRefusalProps {
  error: Error;
  onStartTypedCall: () => void;
  onClose: () => void;
}

/** Explains why a call was not created. When only voice is at fault, it offers a typed call. */
function CallRefusal({ error, onStartTypedCall, onClose }: CallRefusalProps) {
  const { t } = useTranslation();
  const { microphone } = useServices();
  const isPermissionDenied = error instanceof MicrophonePermissionError;
  if (!isPermissionDenied && !hasErrorCode(error, "speech_unavailable")) return <ErrorNotice error={error} />;

  const textKey = isPermissionDenied ? "permission" : "voiceUnavailable";
  return (
    <Sheet title={t(`call.setup.${textKey}Title`)} onClose={onClose}>
      <View className="mb-1 flex-row items-center gap-3">
        <Luna size={84} expression="concerned" />
        <AppText color="muted" className="flex-1">
          {t(`call.setup.${textKey}Message`)}
        </AppText>
      </View>
      {isPermissionDenied && (
        <Button label={t("call.setup.openSettings")} icon="settings" onPress={microphone.openSystemSettings} />
      )}
      <Button
        label={t("call.setup.startTyped")}
        icon="keypad"
        variant={isPermissionDenied ? "tinted" : "primary"}
        onPress={onStartTypedCall}
      />
    </Sheet>
  );
}
