import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { formatClock, formatDay, localDate, localDay } from "./format";
import { PickerButton } from "./input";
import type { MomentInputProps } from "./moment-input-props";
import { useColors } from "./theme";

// The pickers deal in instants on the device's clock. No zone changes its clocks on this day.
const PLAIN_DAY = "2001-01-17";

const MODES = {
  date: {
    icon: Calendar,
    read: localDay,
    toDate: localDate,
    show: (day: string) => formatDay(day, "full"),
  },
  time: {
    icon: Clock,
    read: formatClock,
    toDate: (time: string) => localDate(PLAIN_DAY, time),
    show: String,
  },
};

/** A day or a time, from the system's picker. */
export function MomentInput(props: MomentInputProps): ReactNode {
  const { label, mode, value, onChange, min, max, invalid, disabled } = props;
  const colors = useColors();
  const [draft, setDraft] = useState<Date | null>(null);
  const { icon, read, toDate, show } = MODES[mode];
  const picker = {
    mode,
    minimumDate: min ? localDate(min, "00:00") : undefined,
    maximumDate: max ? localDate(max, "23:59") : undefined,
  };

  function choose(date: Date): void {
    setDraft(null);
    onChange(read(date));
  }

  function open(): void {
    const start = toDate(value || min || read(new Date()));
    if (Platform.OS === "ios") return setDraft(start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      is24Hour: true,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <PickerButton
        label={label}
        shown={value ? show(value) : undefined}
        icon={icon}
        invalid={invalid}
        disabled={disabled}
        onPress={open}
      />
      {draft && (
        <Dialog title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...picker}
            value={draft}
            display={mode === "date" ? "inline" : "spinner"}
            accentColor={colors.accent}
            style={{ alignSelf: "center" }}
            onValueChange={(_, date) => setDraft(date)}
          />
          <Button label="Done" onPress={() => choose(draft)} />
        </Dialog>
      )}
    </>
  );
}
