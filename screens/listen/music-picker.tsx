import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { RadioButton } from "@/components/ui/radio-button";
import { Section } from "@/components/ui/section";
import type { ListenSession } from "@/lib/listen/listen-session";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { MUSIC_NAMES, type MusicName } from "@/services/listen-playback/listen-playback-service";

const musicIcons: Record<MusicName, IconName> = { morning: "sunny", stroll: "walk", night: "moon" };

export function MusicPicker({ settings }: Pick<ListenSession, "settings">) {
  const { t } = useTranslation();
  const selectedMusic = useStore(settings, (state) => state.music);

  return (
    <Section title={t("listen.music")}>
      <View role="radiogroup" accessibilityLabel={t("listen.music")} className="flex-row flex-wrap gap-2">
        {MUSIC_NAMES.map((music) => (
          <RadioButton
            key={music}
            isSelected={music === selectedMusic}
            accessibilityLabel={t(`listen.musicNames.${music}`)}
            onSelect={() => settings.setState({ music })}
            className={mergeClasses(
              "min-w-[30%] grow flex-row items-center justify-center gap-1.5 rounded-control border px-1",
              music === selectedMusic ? "border-primary bg-primary-tint" : "border-border bg-surface",
            )}
          >
            <Icon name={musicIcons[music]} size={17} />
            <AppText variant="bodyStrong">{t(`listen.musicNames.${music}`)}</AppText>
          </RadioButton>
        ))}
      </View>
    </Section>
  );
}
