import { calendar } from "@event-organizer/core";
import { type ReactElement, type Ref, useContext, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { Button, Column, Labelled, PickerBox, Row } from "@/components/common";
import { DATE_TIME_FORMAT } from "@/utils/dates";
import { RevealContext } from "./Revealing";
import { WallTimePicker } from "./WallTimePicker";

interface DateTimeFieldProps {
  label: string;
  /** A wall time, or "" for none. */
  value: string;
  /** Where the calendar opens while there is no value. */
  opensAt: string;
  onChange: (wall: string) => void;
  /** What no value means. Giving it makes the field optional. */
  whenEmpty?: string;
  error?: string;
  ref?: Ref<View>;
}

export function DateTimeField({
  label,
  value,
  opensAt,
  onChange,
  whenEmpty,
  error,
  ref,
}: DateTimeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const reveal = useContext(RevealContext);
  const whole = useRef<View>(null);
  const toggle = (): void => {
    Keyboard.dismiss();
    setOpen(!open);
  };
  const clear = (): void => {
    onChange("");
    setOpen(false);
  };
  return (
    <View ref={whole}>
      <Labelled label={label} error={error}>
        <PickerBox
          ref={ref}
          label={label}
          icon="calendar-outline"
          value={value && calendar(value).format(DATE_TIME_FORMAT)}
          placeholder={whenEmpty ?? "Choose a date"}
          open={open}
          invalid={!!error}
          onPress={toggle}
        />
      </Labelled>
      {open ? (
        <Column gap="xs" onLayout={() => reveal(whole.current)}>
          <WallTimePicker
            label={label}
            value={value || opensAt}
            chosen={!!value}
            onChange={onChange}
          />
          <Row>
            <Column grow />
            {whenEmpty ? (
              <Button label={whenEmpty} weight="plain" size="small" tone="muted" onPress={clear} />
            ) : null}
            <Button label="Done" weight="plain" size="small" onPress={toggle} />
          </Row>
        </Column>
      ) : null}
    </View>
  );
}
