import { fireEvent, render, screen } from "@testing-library/react-native";
import { WallTimePicker } from "@/components/date-time/WallTimePicker";

jest.mock("@/components/common", () => require("@/components/common/Button"));
jest.mock("@/components/common/Icon", () => ({ Icon: () => null }));

// A time that Berlin's clocks skip.
const value = "2027-03-28T02:30";

test("the system's calendar shows and returns the venue's wall time", () => {
  const onChange = jest.fn();
  render(<WallTimePicker label="Starts" value={value} chosen={false} onChange={onChange} />);
  const picker = screen.UNSAFE_getByType("RNDateTimePicker");
  expect(picker.props).toMatchObject({ date: Date.parse(`${value}Z`), timeZoneName: "UTC" });

  fireEvent.press(screen.getByText("Use this date"));
  const timestamp = Date.parse("2027-03-29T23:45Z");
  picker.props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } });
  expect(onChange.mock.calls).toEqual([[value], ["2027-03-29T23:45"]]);
});
