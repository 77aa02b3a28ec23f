import { calendar, DATE_FORMAT } from "@event-organizer/core";

/** A date and time as the venue's clocks show it, with no zone. */
export const WALL_FORMAT = "YYYY-MM-DDTHH:mm";

export interface WallTimePickerProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  /** False while `value` is only where the picker opens. */
  chosen: boolean;
  onChange: (wall: string) => void;
}

export function dateOf(wall: string): string {
  return wall.slice(0, DATE_FORMAT.length);
}

export function timeOf(wall: string): string {
  return wall.slice(DATE_FORMAT.length + 1);
}

/** The system's pickers take instants. Run in UTC, they show a wall time unchanged. */
export function systemPickerProps({ value, onChange }: WallTimePickerProps): {
  timeZoneName: string;
  value: Date;
  onValueChange: (event: unknown, date: Date) => void;
} {
  return {
    timeZoneName: "UTC",
    value: calendar(value).toDate(),
    onValueChange: (_event, date) => onChange(calendar(date.getTime()).format(WALL_FORMAT)),
  };
}
