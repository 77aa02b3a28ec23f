import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Button } from "@/components/common";
import { MonthCalendar } from "./MonthCalendar";
import { systemPickerProps, timeOf, type WallTimePickerProps } from "./wall-time";

/** Android has its pickers only as dialogs, so the inline calendar is the app's own. */
export function WallTimePicker(props: WallTimePickerProps): ReactElement {
  return (
    <>
      <MonthCalendar {...props} />
      <Button
        label={timeOf(props.value)}
        spokenLabel={`${props.label}, time: ${timeOf(props.value)}`}
        icon="time-outline"
        weight="outlined"
        size="small"
        onPress={() =>
          DateTimePickerAndroid.open({ ...systemPickerProps(props), mode: "time", is24Hour: true })
        }
      />
    </>
  );
}
