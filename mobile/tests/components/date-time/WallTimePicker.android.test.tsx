import { dialog } from "../../support/android-pickers";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { WallTimePicker } from "@/components/date-time/WallTimePicker";

jest.mock("@/components/common", () => require("@/components/common/Button"));
jest.mock("@/components/common/Icon", () => ({ Icon: () => null }));
jest.mock("@/components/date-time/MonthCalendar", () => ({ MonthCalendar: () => null }));

// A time that Berlin's clocks skip.
const value = "2027-03-28T02:30";

test("the system's clock shows and returns the venue's wall time, and Cancel changes none", async () => {
  const onChange = jest.fn();
  render(<WallTimePicker label="Starts" value={value} chosen onChange={onChange} />);
  const timestamp = Date.parse("2027-03-28T23:45Z");
  for (const answer of [{ action: "dismissedAction" }, { action: "timeSetAction", timestamp }]) {
    dialog.open.mockResolvedValueOnce(answer);
    await act(async () => fireEvent.press(screen.getByText("02:30")));
  }
  expect(dialog.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ value: Date.parse(`${value}Z`), timeZoneName: "UTC", is24Hour: true })
  );
  expect(onChange.mock.calls).toEqual([["2027-03-28T23:45"]]);
});
