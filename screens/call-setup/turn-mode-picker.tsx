import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/option-sheet";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { useIsScreenReaderEnabled } from "@/hooks/use-services";
import { TURN_MODES, type CallChoices } from "@/lib/call/call-preferences";

type TurnMode = CallChoices["turnMode"];

const iconsByMode: Record<TurnMode, IconName> = { hands_free: "mic", manual: "hand-left", text: "keypad" };

export function TurnModePicker({ value, onChange }: { value: TurnMode; onChange: (mode: TurnMode) => void }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A screen reader would speak into a microphone that opens by itself.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const modes = TURN_MODES.filter((mode) => mode !== "hands_free" || !isScreenReaderEnabled);
  const selectedMode = modes.includes(value) ? value : "manual";
  const options = modes.map((mode) => ({
    value: mode,
    title: t(`call.setup.turnModes.${mode}`),
    subtitle: t(`call.setup.turnModeNotes.${mode}`),
    leading: <IconTile icon={iconsByMode[mode]} hue="primary" />,
  }));

  return (
    <>
      <ListCard>
        <ListRow
          title={t("call.setup.turnMode")}
          value={t(`call.setup.turnModes.${selectedMode}`)}
          leading={<Icon name={iconsByMode[selectedMode]} color="primary" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <OptionSheet
          title={t("call.setup.turnMode")}
          options={options}
          selectedValue={selectedMode}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
