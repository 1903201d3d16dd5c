import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/use-account";
import type { Utterance } from "@/services/speech/speech-service";

import { IconButton } from "./ui/icon-button";

interface SpeakButtonProps extends Utterance {
  size?: number;
  isTinted?: boolean;
}

export function SpeakButton({ text, lang, size = 44, isTinted = true }: SpeakButtonProps) {
  const { t } = useTranslation();
  const { wordPlayer } = useAccount();
  return (
    <IconButton
      accessibilityLabel={t("common.playAudio", { text })}
      icon="volume-high"
      iconSize={size / 2}
      color="primary"
      isTinted={isTinted}
      style={{ width: size, height: size }}
      onPress={() => void wordPlayer.play({ text, lang })}
    />
  );
}
