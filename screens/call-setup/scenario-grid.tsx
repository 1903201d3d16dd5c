import { chunk, difference } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StepBar } from "@/components/missions/step-bar";
import { scenarioStyles } from "@/components/scenario-styles";
import { AppText } from "@/components/ui/app-text";
import { Picture } from "@/components/ui/picture";
import { RadioButton } from "@/components/ui/radio-button";
import { Section } from "@/components/ui/section";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { scenarioValues, type Scenario } from "@/lib/api/schema.gen";
import { listSceneMissions, type MissionProgress } from "@/lib/missions/missions";
import { mergeClasses } from "@/lib/theme/merge-classes";

const OPEN_SCENARIOS: Scenario[] = ["free_talk", "my_words", "custom"];
const SCENES = difference(scenarioValues, OPEN_SCENARIOS);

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
  const isNarrow = useIsNarrowWindow();
  const isScene = SCENES.includes(scenario);
  const scene = t(`scenarios.${scenario}`);
  const progress = { scene, completedCount: steps.filter(Boolean).length, missionCount: steps.length };
  return (
    <RadioButton
      isSelected={isSelected}
      accessibilityLabel={steps.length > 0 ? t("call.setup.sceneProgress", progress) : scene}
      onSelect={onSelect}
      className={mergeClasses(
        "flex-1 items-center justify-center gap-1 rounded-option border px-1 py-2",
        !isScene && !isNarrow && "flex-row",
        isSelected ? "border-primary bg-primary-tint" : "border-border bg-surface",
      )}
    >
      <Picture name={scenarioStyles[scenario].picture} size={isScene ? 36 : 22} />
      <AppText variant="captionStrong" className="shrink text-center">
        {scene}
      </AppText>
      {isScene && <StepBar steps={steps} hue={scenarioStyles[scenario].hue} className="w-4/5" />}
    </RadioButton>
  );
}
