import { useWindowDimensions, View } from "react-native";
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";

import { scenarioStyles } from "@/components/scenario-styles";
import { Picture } from "@/components/ui/picture";
import { useColors } from "@/hooks/use-colors";
import type { Scenario } from "@/lib/api/schema.gen";
import type { CallSession } from "@/lib/call/call-session";
import { mergeClasses } from "@/lib/theme/merge-classes";

import { sceneSettings, SETTING_WIDTH } from "./scene-settings";
import { CallStatusLabel, TutorAvatar } from "./tutor-status";

const COUNTER_HEIGHT = 12;
/** The counter covers the lowest part of Luna's halo. */
const COUNTER_TOP_FRACTION = 0.9;
/** A drawing has this much empty space below it. */
const PICTURE_MARGIN_FRACTION = 1 / 16;

interface TutorStageProps {
  session: CallSession;
  avatarSize: number;
  /** Takes a share of the height that the transcript leaves free. */
  isExpanded: boolean;
}

/** Luna in the setting of the call's scenario, with the status on the counter in front of her. */
export function TutorStage({ session, avatarSize, isExpanded }: TutorStageProps) {
  const { mission, scenario } = session.call;
  const counterTop = avatarSize * COUNTER_TOP_FRACTION;
  return (
    <View className={mergeClasses("items-center justify-end pb-1.5", isExpanded && "grow-[2]")}>
      <View className="w-full items-center" style={{ height: counterTop - 7 }}>
        <SceneSetting scenario={mission?.scenario ?? scenario} counterTop={counterTop} />
        <TutorAvatar session={session} size={avatarSize} />
      </View>
      <View className="max-w-[90%] rounded-full border border-white/20 bg-surface px-3 py-[3px]">
        <CallStatusLabel session={session} />
      </View>
    </View>
  );
}

function SceneSetting({ scenario, counterTop }: { scenario: Scenario; counterTop: number }) {
  const color = useColors()[`${scenarioStyles[scenario].hue}-vivid`];
  const { width } = useWindowDimensions();
  // The setting is three times as wide as it is high.
  const scale = Math.min(width, counterTop * 3) / SETTING_WIDTH;
  return (
    <View aria-hidden className="absolute w-full">
      <Svg width={width} height={counterTop + COUNTER_HEIGHT}>
        <Defs>
          <RadialGradient id="glow" cx="50%" cy="100%" fx="50%" fy="100%" r="100%">
            <Stop offset={0} stopColor={color} stopOpacity={0.42} />
            <Stop offset={0.85} stopColor={color} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id="counter">
            <Stop offset={0} stopColor={color} stopOpacity={0.1} />
            <Stop offset={0.2} stopColor={color} stopOpacity={0.75} />
            <Stop offset={0.8} stopColor={color} stopOpacity={0.75} />
            <Stop offset={1} stopColor={color} stopOpacity={0.1} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={counterTop} fill="url(#glow)" />
        <Rect y={counterTop} width={width} height={COUNTER_HEIGHT} fill="url(#counter)" />
        <Rect y={counterTop} width={width} height={3} fill="url(#counter)" />
      </Svg>
      {sceneSettings[scenario].map(({ picture, x, size, elevation = 0 }) => (
        <View
          key={x}
          className="absolute"
          style={{
            left: width / 2 + (x - size / 2) * scale,
            top: counterTop - (elevation + size * (1 - PICTURE_MARGIN_FRACTION)) * scale,
            opacity: elevation > 0 ? 0.55 : 1,
          }}
        >
          <Picture name={picture} size={size * scale} />
        </View>
      ))}
    </View>
  );
}
