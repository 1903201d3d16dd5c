import type { ComponentType } from "react";

export interface TimePickerProps {
  accessibilityLabel: string;
  /** "HH:mm" */
  time: string;
  onChange: (time: string) => void;
  /** A picker that is a dialog has closed. */
  onClose: () => void;
}

export interface TimePickerService {
  /** The system's time picker, open while it is mounted: inline wheels on iOS and a dialog on Android. */
  TimePicker: ComponentType<TimePickerProps>;
}
