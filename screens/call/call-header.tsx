import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { useCallTitle } from "@/hooks/use-missions";
import type { CallSession } from "@/lib/call/call-session";
import { formatMinutesAndSeconds } from "@/lib/i18n/format-duration";

import { CallStatusLabel, TutorAvatar } from "./tutor-status";

const WARNING_THRESHOLD_SEC = 30;

export function CallHeader({ session, hasAvatar }: { session: CallSession; hasAvatar: boolean }) {
  const { t } = useTranslation();
  const title = useCallTitle(session.call);
  const { mission, lang, level } = session.call;
  const isNarrow = useIsNarrowWindow();
  return (
    <View className="min-h-12 flex-row items-center gap-2 px-4 py-1">
      {hasAvatar && <TutorAvatar session={session} size={52} />}
      <View className="flex-1">
        <AppText role="heading" variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {hasAvatar ? (
          <CallStatusLabel session={session} />
        ) : (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {mission ? t(`scenarios.${mission.scenario}`) : t("call.withLuna")} · {t(`languages.${lang}`)} {level}
          </AppText>
        )}
      </View>
      <Countdown session={session} isCompact={hasAvatar || isNarrow} />
    </View>
  );
}

function Countdown({ session: { call, startedAt }, isCompact }: { session: CallSession; isCompact: boolean }) {
  const { t } = useTranslation();
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedSec(Math.round((Date.now() - startedAt) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [startedAt]);

  const remainingSec = Math.max(0, call.lengthMinutes * 60 - elapsedSec);
  const time = formatMinutesAndSeconds(remainingSec);
  const label = remainingSec > 0 ? t("call.timeLeft", { time }) : t("call.wrappingUp");
  const color = remainingSec > WARNING_THRESHOLD_SEC ? "foreground" : "warning";
  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={label}
      className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-white/20 bg-neutral-fill px-3"
    >
      {!isCompact && <Icon name="time-outline" size={16} color={color} />}
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3} style={{ fontVariant: ["tabular-nums"] }}>
        {isCompact ? time : label}
      </AppText>
    </View>
  );
}
