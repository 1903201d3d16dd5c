import { NavigationContainerRefContext } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useContext, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { useServices } from "@/hooks/use-services";
import { palettes } from "@/theme.config";

/** Shown on the screens that take speech, when the dev server answers speech from a script instead of recognizing it. */
export function ScriptedSpeechLabel() {
  const insets = useSafeAreaInsets();
  const { apiUrl, sendRequest } = useServices().network;
  const isSpeechScreen = ["Call", "CallSummary", "Study"].includes(useCurrentRouteName() ?? "");
  const status = useQuery({
    queryKey: ["devStatus"],
    enabled: isSpeechScreen,
    async queryFn({ signal }) {
      const response = await sendRequest(new Request(`${apiUrl}/dev/status`), { signal });
      return (await response.json()) as { isSpeechScripted: boolean };
    },
  });

  if (!isSpeechScreen || !status.data?.isSpeechScripted) return null;
  return (
    <View className="absolute right-4" style={{ top: Math.max(insets.top, 8) - 7, pointerEvents: "none" }}>
      <AppText variant="captionStrong" className="text-[11px]" style={{ color: palettes.dark.warning }}>
        Scripted speech
      </AppText>
    </View>
  );
}

function useCurrentRouteName() {
  const container = useContext(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState<string>();
  useEffect(() => container?.addListener("state", () => setRouteName(container.getCurrentRoute()?.name)), [container]);
  return routeName;
}
