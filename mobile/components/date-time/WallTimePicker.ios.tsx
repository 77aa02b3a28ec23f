import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Button } from "@/components/common";
import { useColors, useScheme } from "@/theme";
import { systemPickerProps, type WallTimePickerProps } from "./wall-time";

export function WallTimePicker(props: WallTimePickerProps): ReactElement {
  const { label, value, chosen, onChange } = props;
  return (
    <>
      <DateTimePicker
        {...systemPickerProps(props)}
        mode="datetime"
        display="inline"
        accessibilityLabel={label}
        accentColor={useColors().accent}
        themeVariant={useScheme()}
      />
      {/* The picker reports changes only, so the date that it opens on needs a button. */}
      {chosen ? null : (
        <Button label="Use this date" weight="plain" size="small" onPress={() => onChange(value)} />
      )}
    </>
  );
}
