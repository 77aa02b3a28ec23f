import { useIsFocused } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { useHardwareScanner } from "@/hooks/use-hardware-scanner";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));

test("the field takes the focus back while its screen is in front, with no keyboard", () => {
  const field = { current: { focus: jest.fn(), blur: jest.fn() } };
  useIsFocused.mockReturnValue(true);
  const { result, rerender } = renderHook(() => useHardwareScanner(field));
  act(() => result.current.onBlur());
  expect(field.current.focus).toHaveBeenCalledTimes(2);

  act(() => result.current.onPressIn());
  expect(result.current.showSoftInputOnFocus).toBe(true);

  useIsFocused.mockReturnValue(false);
  rerender();
  expect(field.current.blur).toHaveBeenCalled();
  expect(field.current.focus).toHaveBeenCalledTimes(2);
  expect(result.current.showSoftInputOnFocus).toBe(false);
});
