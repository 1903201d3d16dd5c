import { View } from "react-native";

import { getMissionPicture, scenarioStyles } from "@/components/scenario-styles";
import { Icon } from "@/components/ui/icon";
import { PictureTile } from "@/components/ui/picture";
import type { MissionProgress } from "@/lib/missions/missions";

/** A mission's picture, with a check mark once it is completed. */
export function MissionTile({ mission }: { mission: MissionProgress }) {
  return (
    <View>
      <PictureTile name={getMissionPicture(mission)} hue={scenarioStyles[mission.scenario].hue} size={52} />
      {mission.isCompleted && (
        <View className="absolute -bottom-1.5 -right-1.5 h-6 w-6 items-center justify-center rounded-full bg-background">
          <Icon name="checkmark-circle" size={22} color="success-vivid" />
        </View>
      )}
    </View>
  );
}
