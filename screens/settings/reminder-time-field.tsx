import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon-tile";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Touchable } from "@/components/ui/touchable";
import { useServices } from "@/hooks/use-services";
import { DEFAULT_REMINDER_TIME, formatTime } from "@/lib/reminders/reminder-time";

export function ReminderTimeField({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const { t, i18n } = useTranslation();
  const { TimePicker } = useServices().timePicker;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formattedTime = formatTime(time, i18n.language);

  function selectPreset(presetTime: string) {
    setIsPickerOpen(false);
    onChange(presetTime);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={t("reminders.changeTime", { time: formattedTime })}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        className="flex-row items-center justify-center gap-3 py-1.5"
      >
        <AppText variant="display">{formattedTime}</AppText>
        <IconTile icon={isPickerOpen ? "chevron-up" : "pencil"} size={36} />
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          accessibilityLabel={t("reminders.time")}
          time={time}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <SegmentedControl
        accessibilityLabel={t("reminders.presets")}
        options={[
          { value: "08:00", label: t("reminders.morning") },
          { value: "13:00", label: t("reminders.midday") },
          { value: DEFAULT_REMINDER_TIME, label: t("reminders.evening") },
        ]}
        value={time}
        onChange={selectPreset}
      />
    </>
  );
}
