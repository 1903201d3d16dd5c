import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { scenarioIcons } from "@/components/scenario-icons";
import { IconTile } from "@/components/ui/icon-tile";
import { OptionCard } from "@/components/ui/option-card";
import { Section } from "@/components/ui/section";
import { scenarioValues, type Scenario } from "@/lib/api/schema.gen";

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function ScenarioGrid({ value, onChange }: { value: Scenario; onChange: (scenario: Scenario) => void }) {
  const { t } = useTranslation();
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <Section title={t("call.setup.situation")}>
      <View role="radiogroup" accessibilityLabel={t("call.setup.situation")} className="flex-row flex-wrap gap-2">
        {scenarioValues.map((scenario) => (
          <OptionCard
            key={scenario}
            title={t(`scenarios.${scenario}`)}
            leading={<IconTile {...scenarioIcons[scenario]} size={36} />}
            isStacked={hasTwoColumns}
            isSelected={scenario === value}
            onSelect={() => onChange(scenario)}
            className={hasTwoColumns ? "grow basis-2/5 gap-1.5 py-2.5" : "w-full"}
          />
        ))}
      </View>
    </Section>
  );
}
