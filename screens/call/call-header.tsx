import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { Call } from "@/lib/api/schema.gen";
import type { CallSession } from "@/lib/call/call-session";

import { CallCountdown } from "./call-countdown";
import { CallStatusLabel } from "./call-status-label";
import { TutorAvatar } from "./tutor-stage";

export function CallHeader({ call, session, hasAvatar }: { call: Call; session: CallSession; hasAvatar: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 py-1">
      {hasAvatar && <TutorAvatar session={session} size={56} />}
      <View className="flex-1 items-start">
        <AppText role="heading" variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t(`scenarios.${call.scenario}`)}
        </AppText>
        {hasAvatar ? (
          <CallStatusLabel session={session} variant="captionStrong" />
        ) : (
          <AppText variant="caption" color="muted">
            {t("call.subtitle", { language: t(`languages.${call.lang}`), level: call.level })}
          </AppText>
        )}
      </View>
      <CallCountdown startedAt={session.startedAt} lengthSec={call.lengthMinutes * 60} isCompact={hasAvatar} />
    </View>
  );
}
