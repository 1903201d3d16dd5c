import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon-tile";
import { OptionCard } from "@/components/ui/option-card";
import { Sheet } from "@/components/ui/sheet";
import { useAccount, useUser } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { filterVoices, selectVoiceId, SERVER_VOICE_ID } from "@/lib/audio/voice-choices";

import { SettingsRow } from "./settings-row";

const SAMPLE_TEXTS = {
  en: "Hi, I'm Luna. Shall we practice together?",
  es: "Hola, soy Luna. ¿Practicamos un rato?",
};

/** Shows the voice of the tutor and of single words, and opens a sheet that plays each voice as it is selected. */
export function VoiceRow() {
  const { t } = useTranslation();
  const { voiceChoices, wordPlayer } = useAccount();
  const { targetLang } = useUser();
  const voices = useStore(useServices().speech.voices);
  const selectedId = selectVoiceId(voices, useStore(voiceChoices), targetLang);
  const [isOpen, setIsOpen] = useState(false);

  const title = t("settings.voice.title");
  const accents: Partial<Record<string, string>> = t("settings.voice.accents", { returnObjects: true });
  const options = [
    ...filterVoices(voices, targetLang).map(({ id, name, languageTag }, index) => ({
      id,
      title: name ?? t("settings.voice.unnamed", { number: index + 1 }),
      subtitle: accents[languageTag] ?? t("settings.voice.onPhone"),
    })),
    { id: SERVER_VOICE_ID, title: t("settings.voice.server"), subtitle: t("settings.voice.serverNote") },
  ];

  function selectVoice(voiceId: string) {
    voiceChoices.setState({ [targetLang]: voiceId });
    void wordPlayer.play({ text: SAMPLE_TEXTS[targetLang], lang: targetLang });
  }

  return (
    <>
      <SettingsRow
        icon="volume-high"
        hue="cyan"
        title={title}
        value={options.find(({ id }) => id === selectedId)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <AppText color="muted">{t("settings.voice.instruction")}</AppText>
          <View role="radiogroup" accessibilityLabel={title} className="gap-2">
            {options.map(({ id, ...option }) => (
              <OptionCard
                key={id}
                {...option}
                leading={<IconTile icon="volume-high" size={36} />}
                isSelected={id === selectedId}
                onSelect={() => selectVoice(id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
