import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorNotice } from "@/components/error-notice";
import { Luna } from "@/components/luna/luna";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useServices } from "@/hooks/use-services";
import { hasErrorCode } from "@/lib/api/api-error";
import { MicrophonePermissionError } from "@/lib/call/create-call";

interface CallRefusalProps {
  error: Error;
  onStartTypedCall: () => void;
  onClose: () => void;
}

/** Explains why a call was not created. When only voice is at fault, it offers a typed call. */
export function CallRefusal({ error, onStartTypedCall, onClose }: CallRefusalProps) {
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
