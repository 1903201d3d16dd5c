import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useIsScreenReaderEnabled } from "@/hooks/use-services";
import { TURN_MODES, type CallChoices } from "@/lib/call/call-preferences";

type TurnMode = CallChoices["turnMode"];

export function TurnModeSection({ value, onChange }: { value: TurnMode; onChange: (mode: TurnMode) => void }) {
  const { t } = useTranslation();
  // A screen reader would speak into a microphone that opens by itself.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const modes = TURN_MODES.filter((mode) => mode !== "hands_free" || !isScreenReaderEnabled);
  const selectedMode = modes.includes(value) ? value : "manual";
  return (
    <Section title={t("call.setup.turnMode")}>
      <SegmentedControl
        accessibilityLabel={t("call.setup.turnMode")}
        options={modes.map((mode) => ({ value: mode, label: t(`call.setup.turnModes.${mode}`) }))}
        value={selectedMode}
        onChange={onChange}
      />
      <AppText variant="caption" color="muted" className="mt-2">
        {t(`call.setup.turnModeNotes.${selectedMode}`)}
      </AppText>
    </Section>
  );
}
