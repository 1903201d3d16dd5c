import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { ScreenContainer } from "@/components/screen-container";
import { ThemeScope } from "@/components/ui/theme-scope";
import type { CallSession } from "@/lib/call/call-session";
import type { ScreenProps } from "@/navigation/routes";

import { CallView } from "./call-view";
import { useCallSession } from "./use-call-session";

export function CallScreen(props: ScreenProps<"Call">) {
  const session = useCallSession(props.route.params);
  return session ? <ActiveCall {...props} session={session} /> : <ScreenContainer isAlwaysDark />;
}

function ActiveCall({ navigation, route, session }: ScreenProps<"Call"> & { session: CallSession }) {
  const { t } = useTranslation();
  const { call } = route.params;
  const isFinished = useStore(session.isFinished);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  usePreventRemove(!isFinished, () => setIsConfirmingEnd(true));
  useEffect(() => {
    if (isFinished) navigation.replace("CallSummary", { callId: call.id });
  }, [isFinished, navigation, call.id]);

  return (
    <ThemeScope colorScheme="dark">
      <CallView call={call} session={session} />
      {isConfirmingEnd && (
        <ConfirmSheet
          title={t("call.confirmEnd.title")}
          message={t("call.confirmEnd.message")}
          confirmLabel={t("call.confirmEnd.confirm")}
          cancelLabel={t("call.confirmEnd.cancel")}
          isDestructive
          onConfirm={() => {
            setIsConfirmingEnd(false);
            session.endCall();
          }}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </ThemeScope>
  );
}
