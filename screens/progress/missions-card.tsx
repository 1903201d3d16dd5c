import { useNavigation } from "@react-navigation/native";
import { uniq } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StepBar } from "@/components/missions/step-bar";
import { scenarioStyles } from "@/components/scenario-styles";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { PictureTile } from "@/components/ui/picture";
import { Touchable } from "@/components/ui/touchable";
import { useMissions } from "@/hooks/use-missions";
import type { Scenario } from "@/lib/api/schema.gen";
import { listSceneMissions, type MissionProgress } from "@/lib/missions/missions";

/** Renders nothing until the scenes have been stored. */
export function MissionsCard() {
  const { t } = useTranslation();
  const { data: missions = [] } = useMissions();
  if (missions.length === 0) return null;
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <AppText role="heading" variant="strong" className="flex-1">
          {t("progress.missions")}
        </AppText>
        <AppText variant="subheading">{t("progress.missionCount", countMissions(missions))}</AppText>
      </View>
      <View className="-mx-1 flex-row flex-wrap gap-y-3">
        {uniq(missions.map((mission) => mission.scenario)).map((scenario) => (
          <SceneButton key={scenario} scenario={scenario} missions={listSceneMissions(missions, scenario)} />
        ))}
      </View>
    </Card>
  );
}

function SceneButton({ scenario, missions }: { scenario: Scenario; missions: MissionProgress[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { picture, hue } = scenarioStyles[scenario];
  const scene = t(`scenarios.${scenario}`);
  return (
    <Touchable
      accessibilityLabel={t("call.setup.sceneProgress", { scene, ...countMissions(missions) })}
      onPress={() => navigation.navigate("CallSetup", { scenario })}
      className="w-1/3 items-center gap-1"
    >
      <PictureTile name={picture} hue={hue} size={48} />
      <AppText variant="captionStrong" className="text-center">
        {scene}
      </AppText>
      <StepBar steps={missions.map((mission) => mission.isCompleted)} hue={hue} className="w-14" />
    </Touchable>
  );
}

function countMissions(missions: MissionProgress[]) {
  return { completedCount: missions.filter((mission) => mission.isCompleted).length, missionCount: missions.length };
}
