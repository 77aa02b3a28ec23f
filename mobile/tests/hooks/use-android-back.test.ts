import { renderHook } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { useAndroidBack } from "@/hooks/use-android-back";

test("Back is taken from the navigator only while there is a step to go back to", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, "addEventListener").mockReturnValue({ remove });
  const back = jest.fn();
  const { rerender } = renderHook(useAndroidBack, { initialProps: back });
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(back).toHaveBeenCalledTimes(1);

  rerender(null);
  expect(remove).toHaveBeenCalled();
  expect(listen).toHaveBeenCalledTimes(1);
});
