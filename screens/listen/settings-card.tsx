import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { ListCard } from "@/components/ui/list-card";
import { useColors } from "@/hooks/use-colors";
import { useServices } from "@/hooks/use-services";
import type { ListenSession } from "@/lib/listen/listen-session";
import { PAUSE_SECONDS_RANGE } from "@/lib/listen/listen-settings";

type SettingsProps = Pick<ListenSession, "settings">;

export function SettingsCard({ settings }: SettingsProps) {
  return (
    <ListCard>
      <MusicVolumeRow settings={settings} />
      <PauseLengthRow settings={settings} />
    </ListCard>
  );
}

function MusicVolumeRow({ settings }: SettingsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  // The slider is uncontrolled: a new `value` during a drag moves the thumb back.
  const [initialVolume] = useState(settings.getState().musicVolume);
  return (
    <View className="min-h-14 flex-row flex-wrap items-center gap-x-5 py-1.5">
      <AppText variant="bodyStrong">{t("listen.musicVolume")}</AppText>
      <Slider
        accessibilityLabel={t("listen.musicVolume")}
        value={initialVolume}
        step={0.05}
        tapToSeek
        onValueChange={(musicVolume) => settings.setState({ musicVolume })}
        minimumTrackTintColor={colors["primary-vivid"]}
        maximumTrackTintColor={colors["primary-outline"]}
        thumbTintColor={colors["on-fill"]}
        thumbSize={22}
        style={{ flexGrow: 1, flexBasis: 120, height: 44 }}
      />
    </View>
  );
}

function PauseLengthRow({ settings }: SettingsProps) {
  const { t } = useTranslation();
  const { haptics, screenReader } = useServices();
  const pauseSeconds = useStore(settings, (state) => state.pauseSeconds);

  function setPauseSeconds(seconds: number) {
    haptics.play("light");
    settings.setState({ pauseSeconds: seconds });
    screenReader.announce(t("listen.pauseSeconds", { count: seconds }));
  }

  return (
    <View className="flex-row items-center py-2">
      <AppText variant="bodyStrong" className="flex-1 pr-2">
        {t("listen.pauseLength")}
      </AppText>
      <IconButton
        accessibilityLabel={t("listen.shorterPause")}
        icon="remove"
        isTinted
        disabled={pauseSeconds <= PAUSE_SECONDS_RANGE.min}
        className="rounded-control"
        onPress={() => setPauseSeconds(pauseSeconds - 1)}
      />
      <AppText
        accessibilityLabel={t("listen.pauseSeconds", { count: pauseSeconds })}
        variant="strong"
        className="min-w-12 px-1 text-center"
      >
        {t("listen.seconds", { count: pauseSeconds })}
      </AppText>
      <IconButton
        accessibilityLabel={t("listen.longerPause")}
        icon="add"
        isTinted
        disabled={pauseSeconds >= PAUSE_SECONDS_RANGE.max}
        className="rounded-control"
        onPress={() => setPauseSeconds(pauseSeconds + 1)}
      />
    </View>
  );
}
