import { TextInput } from "react-native";

import type { TimePickerService } from "@/services/time-picker/time-picker-service";

/** A text input that takes "HH:mm". */
export const fakeTimePicker: TimePickerService = {
  TimePicker: ({ accessibilityLabel, time, onChange }) => (
    <TextInput accessibilityLabel={accessibilityLabel} value={time} onChangeText={onChange} />
  ),
};
