import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { scenarioIcons } from "@/components/scenario-icons";
import { IconTile } from "@/components/ui/icon-tile";
import { OptionCard } from "@/components/ui/option-card";
import { Section } from "@/components/ui/section";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { scenarioValues, type Scenario } from "@/lib/api/schema.gen";

export function ScenarioGrid({ value, onChange }: { value: Scenario; onChange: (scenario: Scenario) => void }) {
  const { t } = useTranslation();
  const hasTwoColumns = !useIsLargeText();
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
