import { createElement } from "react";

import type { TimePickerService } from "@/services/time-picker/time-picker-service";

/** A text input that takes "HH:mm". It names the host component, because the tests of lib/ cannot load React Native. */
export const fakeTimePicker: TimePickerService = {
  TimePicker: ({ accessibilityLabel, time, onChange }) =>
    createElement("TextInput", { accessibilityLabel, value: time, onChangeText: onChange }),
};
