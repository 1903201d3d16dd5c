import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { useServices } from "@/hooks/use-services";
import type { CallSession } from "@/lib/call/call-session";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { ColorName } from "@/theme.config";

export interface CallControlsProps {
  session: CallSession;
  hasCaptions: boolean;
  onToggleCaptions: () => void;
}

interface Toggle {
  name: "mute" | "captions" | "hint" | "type";
  icon: IconName;
  isOn: boolean;
  onToggle: () => void;
}

/** The round controls. While the learner types they are small and have no visible label. */
export function CallControls({ session, hasCaptions, onToggleCaptions }: CallControlsProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { isMuted, isTyping, isHintOpen } = useStore(session.state);
  const toggles = compact<Toggle | false>([
    !isTyping && {
      name: "mute",
      icon: isMuted ? "mic-off" : "mic",
      isOn: isMuted,
      onToggle: () => session.setControls({ isMuted: !isMuted }),
    },
    { name: "captions", icon: "chatbox-ellipses", isOn: hasCaptions, onToggle: onToggleCaptions },
    { name: "hint", icon: "bulb", isOn: isHintOpen, onToggle: session.toggleHint },
    session.call.inputMode === "voice" && {
      name: "type",
      icon: "keypad",
      isOn: isTyping,
      onToggle: () => session.setControls({ isTyping: !isTyping, pauseReason: null }),
    },
  ]);

  return (
    <View className={mergeClasses("flex-row justify-between", isTyping && "gap-1.5")}>
      {toggles.map(({ name, icon, isOn, onToggle }) => (
        <RoundControl
          key={name}
          role="switch"
          aria-checked={isOn}
          accessibilityLabel={t(`call.controls.${name}`)}
          icon={icon}
          iconColor={isOn ? "background" : "foreground"}
          circleClassName={isOn ? "bg-foreground" : "bg-neutral-fill"}
          isCompact={isTyping}
          onPress={() => {
            haptics.play("light");
            onToggle();
          }}
        />
      ))}
      <RoundControl
        accessibilityLabel={t("call.controls.end")}
        icon="call"
        iconColor="on-fill"
        circleClassName="rotate-[135deg] bg-error-fill"
        isCompact={isTyping}
        onPress={session.endCall}
      />
    </View>
  );
}

interface RoundControlProps extends TouchableProps {
  icon: IconName;
  iconColor: ColorName;
  circleClassName: string;
  isCompact: boolean;
}

function RoundControl({ icon, iconColor, circleClassName, isCompact, ...touchableProps }: RoundControlProps) {
  const label = touchableProps.accessibilityLabel;
  const regularSize = useIsNarrowWindow() ? 48 : 54;
  const size = isCompact ? 44 : regularSize;
  return (
    <Touchable
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className="items-center gap-1.5"
      {...touchableProps}
    >
      <View
        className={mergeClasses("items-center justify-center rounded-full", circleClassName)}
        style={{ width: size, height: size }}
      >
        <Icon name={icon} size={isCompact ? 20 : 24} color={iconColor} />
      </View>
      {!isCompact && (
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.1}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
