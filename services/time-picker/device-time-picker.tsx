import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { parseTime } from "@/lib/reminders/reminder-time";

import type { TimePickerProps, TimePickerService } from "./time-picker-service";

export const deviceTimePicker: TimePickerService = {
  TimePicker: (props) => (Platform.OS === "android" ? <TimeDialog {...props} /> : <TimeSpinner {...props} />),
};

function TimeSpinner({ accessibilityLabel, time, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode="time"
      display="spinner"
      value={parseTime(time)}
      onValueChange={(_event, date) => onChange(lightFormat(date, "HH:mm"))}
      style={{ alignSelf: "center" }}
    />
  );
}

function TimeDialog({ time, onChange, onClose }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "time",
      value: parseTime(time),
      onValueChange(_event, date) {
        onChange(lightFormat(date, "HH:mm"));
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}
