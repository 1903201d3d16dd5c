import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatMissionPosition } from "@/components/missions/format-mission-position";
import { GoalList } from "@/components/missions/goal-list";
import { MissionTile } from "@/components/missions/mission-tile";
import { OptionSheet } from "@/components/option-sheet";
import { formatScenarioDescription, getMissionPicture, scenarioStyles } from "@/components/scenario-styles";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Picture } from "@/components/ui/picture";
import { RowText } from "@/components/ui/row-text";
import { TintedView } from "@/components/ui/tinted-view";
import { Touchable } from "@/components/ui/touchable";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import type { Mission, Scenario } from "@/lib/api/schema.gen";
import { listSceneMissions, type MissionProgress } from "@/lib/missions/missions";

interface ScenarioCardProps extends PropsWithChildren {
  scenario: Scenario;
  mission: MissionProgress | undefined;
  missions: MissionProgress[];
  onSelectMission: (missionId: string) => void;
}

/** What the call will be about. Children follow the description. */
export function ScenarioCard({ scenario, mission, children, ...pickerProps }: ScenarioCardProps) {
  const { t } = useTranslation();
  const { hue, picture } = scenarioStyles[scenario];
  return (
    <TintedView hue={hue} className="gap-2 rounded-card border px-4 pb-2 pt-3">
      {mission ? (
        <>
          <MissionPicker mission={mission} {...pickerProps} />
          <MissionGoals mission={mission} />
        </>
      ) : (
        <View accessible className="flex-row items-center gap-3">
          <RowText
            title={t(`scenarios.${scenario}`)}
            titleVariant="subheading"
            subtitle={formatScenarioDescription(t, scenario)}
          />
          <Picture name={picture} size={52} />
        </View>
      )}
      {children}
    </TintedView>
  );
}

export function MissionGoals({ mission }: { mission: Mission }) {
  const { t } = useTranslation();
  return (
    <>
      <GoalList goals={mission.goals} />
      {mission.scenario === "doctor" && (
        <View className="flex-row gap-2">
          <Icon name="information-circle" size={21} color="muted" />
          <AppText variant="caption" color="muted" className="mt-0.5 flex-1">
            {t("call.setup.doctorNote")}
          </AppText>
        </View>
      )}
    </>
  );
}

interface MissionPickerProps extends Pick<ScenarioCardProps, "missions" | "onSelectMission"> {
  mission: MissionProgress;
}

/** The mission's heading. Pressing it lists the scene's missions. */
function MissionPicker({ mission, missions, onSelectMission }: MissionPickerProps) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { hue } = scenarioStyles[mission.scenario];
  const position = formatMissionPosition(t, missions, mission);
  const title = mission.title[interfaceLang];

  function describeMission({ situation, isCompleted }: MissionProgress) {
    const text = situation[interfaceLang];
    return isCompleted ? t("call.setup.completedSituation", { situation: text }) : text;
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${position}, ${title}, ${describeMission(mission)}`}
        accessibilityHint={t("call.setup.chooseMission")}
        onPress={() => setIsSheetOpen(true)}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <View className="mb-0.5 flex-row items-center gap-1.5">
              <AppText variant="label" color={hue} className="shrink">
                {position}
              </AppText>
              <Icon name="chevron-down-circle" size={18} color={hue} />
            </View>
            <View className="flex-row items-center gap-1.5">
              <AppText variant="subheading" className="shrink">
                {title}
              </AppText>
              {mission.isCompleted && <Icon name="checkmark-circle" color="success-vivid" />}
            </View>
          </View>
          <View className="-my-1">
            <Picture name={getMissionPicture(mission)} size={54} />
          </View>
        </View>
        <AppText variant="caption" color="muted" className="mt-0.5">
          {mission.situation[interfaceLang]}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={t("call.setup.chooseMission")}
          options={listSceneMissions(missions, mission.scenario).map((option) => ({
            value: option.id,
            title: option.title[interfaceLang],
            subtitle: describeMission(option),
            leading: <MissionTile mission={option} />,
          }))}
          selectedValue={mission.id}
          onSelect={onSelectMission}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
