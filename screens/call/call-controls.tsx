import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { useServices } from "@/hooks/use-services";
import type { CallSession } from "@/lib/call/call-session";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { ColorName } from "@/theme.config";

interface CallControlsProps {
  session: CallSession;
  hasVoice: boolean;
  hasCaptions: boolean;
  hasHint: boolean;
  onToggleCaptions: () => void;
  onToggleHint: () => void;
}

export function CallControls(props: CallControlsProps) {
  const { t } = useTranslation();
  const { session, hasVoice } = props;
  const { isMuted, isTyping } = useStore(session.state);
  return (
    <View className={mergeClasses("mt-1 flex-row", hasVoice ? "justify-between" : "justify-evenly")}>
      {hasVoice && (
        <ToggleControl
          label={t("call.controls.mute")}
          icon={isMuted ? "mic-off" : "mic"}
          isOn={isMuted}
          onToggle={() => session.setControls({ isMuted: !isMuted })}
        />
      )}
      <ToggleControl
        label={t("call.controls.captions")}
        icon="chatbox-ellipses"
        isOn={props.hasCaptions}
        onToggle={props.onToggleCaptions}
      />
      <ToggleControl label={t("call.controls.hint")} icon="bulb" isOn={props.hasHint} onToggle={props.onToggleHint} />
      {hasVoice && (
        <ToggleControl
          label={t("call.controls.type")}
          icon="keypad"
          isOn={isTyping}
          onToggle={() => session.setControls({ isTyping: !isTyping, pauseReason: null })}
        />
      )}
      <RoundControl
        accessibilityLabel={t("call.controls.end")}
        icon="call"
        iconColor="on-fill"
        circleClassName="rotate-[135deg] bg-error-fill"
        onPress={session.endCall}
      />
    </View>
  );
}

interface ToggleControlProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onToggle: () => void;
}

function ToggleControl({ label, icon, isOn, onToggle }: ToggleControlProps) {
  const { haptics } = useServices();
  return (
    <RoundControl
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={label}
      icon={icon}
      iconColor={isOn ? "background" : "foreground"}
      circleClassName={isOn ? "bg-foreground" : "bg-neutral-fill"}
      onPress={() => {
        haptics.play("light");
        onToggle();
      }}
    />
  );
}

interface RoundControlProps extends TouchableProps {
  icon: IconName;
  iconColor: ColorName;
  circleClassName: string;
}

function RoundControl({ icon, iconColor, circleClassName, ...touchableProps }: RoundControlProps) {
  const label = touchableProps.accessibilityLabel;
  return (
    <Touchable
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className="items-center gap-1.5"
      {...touchableProps}
    >
      <View className={mergeClasses("h-[54px] w-[54px] items-center justify-center rounded-full", circleClassName)}>
        <Icon name={icon} size={24} color={iconColor} />
      </View>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}
