import { chunk, difference } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { StepBar } from "@/components/missions/step-bar";
import { scenarioStyles } from "@/components/scenario-styles";
import { AppText } from "@/components/ui/app-text";
import { Picture } from "@/components/ui/picture";
import { Section } from "@/components/ui/section";
import { Touchable } from "@/components/ui/touchable";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useServices } from "@/hooks/use-services";
import { scenarioValues, type Scenario } from "@/lib/api/schema.gen";
import { listSceneMissions, type MissionProgress } from "@/lib/missions/missions";
import { mergeClasses } from "@/lib/theme/merge-classes";

const OPEN_SCENARIOS: Scenario[] = ["free_talk", "my_words", "custom"];
const SCENES = difference(scenarioValues, OPEN_SCENARIOS);
const MIN_INLINE_PICTURE_WINDOW_WIDTH = 375;

interface ScenarioGridProps {
  value: Scenario;
  missions: MissionProgress[];
  onChange: (scenario: Scenario) => void;
}

export function ScenarioGrid({ value, missions, onChange }: ScenarioGridProps) {
  const { t } = useTranslation();
  const columnCount = useIsLargeText() ? 2 : 3;
  return (
    <Section title={t("call.setup.situation")}>
      <View role="radiogroup" accessibilityLabel={t("call.setup.situation")} className="gap-2">
        {chunk([...SCENES, ...OPEN_SCENARIOS], columnCount).map((row) => (
          <View key={row[0]} className="flex-row gap-2">
            {row.map((scenario) => (
              <ScenarioOption
                key={scenario}
                scenario={scenario}
                steps={listSceneMissions(missions, scenario).map((mission) => mission.isCompleted)}
                isSelected={scenario === value}
                onSelect={() => onChange(scenario)}
              />
            ))}
          </View>
        ))}
      </View>
    </Section>
  );
}

interface ScenarioOptionProps {
  scenario: Scenario;
  /** Whether each mission of the scene is completed. */
  steps: boolean[];
  isSelected: boolean;
  onSelect: () => void;
}

function ScenarioOption({ scenario, steps, isSelected, onSelect }: ScenarioOptionProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const isScene = SCENES.includes(scenario);
  const scene = t(`scenarios.${scenario}`);
  const progress = { scene, completedCount: steps.filter(Boolean).length, missionCount: steps.length };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={steps.length > 0 ? t("call.setup.sceneProgress", progress) : scene}
      onPress={() => {
        haptics.play("light");
        onSelect();
      }}
      className={mergeClasses(
        "flex-1 items-center justify-center gap-1 rounded-option border px-1 py-2",
        !isScene && width >= MIN_INLINE_PICTURE_WINDOW_WIDTH && "flex-row",
        isSelected ? "border-primary bg-primary-tint" : "border-border bg-surface",
      )}
    >
      <Picture name={scenarioStyles[scenario].picture} size={isScene ? 36 : 22} />
      <AppText variant="captionStrong" className="shrink text-center">
        {scene}
      </AppText>
      {isScene && <StepBar steps={steps} hue={scenarioStyles[scenario].hue} className="w-4/5" />}
    </Touchable>
  );
}
