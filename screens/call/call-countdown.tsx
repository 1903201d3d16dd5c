import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { formatMinutesAndSeconds } from "@/lib/i18n/format-duration";

const WARNING_THRESHOLD_SEC = 30;

interface CallCountdownProps {
  startedAt: number;
  lengthSec: number;
  isCompact: boolean;
}

export function CallCountdown({ startedAt, lengthSec, isCompact }: CallCountdownProps) {
  const { t } = useTranslation();
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedSec(Math.round((Date.now() - startedAt) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [startedAt]);

  const remainingSec = Math.max(0, lengthSec - elapsedSec);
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
      <Icon name="time-outline" size={16} color={color} />
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3} style={{ fontVariant: ["tabular-nums"] }}>
        {isCompact ? time : label}
      </AppText>
    </View>
  );
}
