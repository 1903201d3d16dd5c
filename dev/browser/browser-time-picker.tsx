import { useContext } from "react";

import { ColorSchemeContext } from "@/hooks/use-colors";
import type { TimePickerProps, TimePickerService } from "@/services/time-picker/time-picker-service";

export const browserTimePicker: TimePickerService = { TimePicker };

function TimePicker({ accessibilityLabel, time, onChange }: TimePickerProps) {
  return (
    <input
      autoFocus
      type="time"
      aria-label={accessibilityLabel}
      defaultValue={time}
      // The value is empty while the time is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      className="h-[52px] rounded-control border border-solid border-input-border bg-surface px-4 font-inter text-foreground"
      style={{ colorScheme: useContext(ColorSchemeContext) }}
    />
  );
}
