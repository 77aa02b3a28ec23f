import { systemPickerProps } from "@/components/date-time/wall-time";

test("the system's picker shows and returns a wall time, whatever the phone's zone", () => {
  const onChange = jest.fn();
  const picker = systemPickerProps({
    label: "",
    value: "2027-03-28T02:30",
    chosen: true,
    onChange,
  });
  expect(picker).toMatchObject({ timeZoneName: "UTC", value: new Date("2027-03-28T02:30Z") });
  picker.onValueChange(null, new Date("2027-03-29T23:45Z"));
  expect(onChange).toHaveBeenCalledWith("2027-03-29T23:45");
});
