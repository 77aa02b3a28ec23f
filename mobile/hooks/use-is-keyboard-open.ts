import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** A focused field also reports a keyboard when it shows none, or only a hardware one's toolbar. */
const SMALLEST_KEYBOARD = 120;

export function useIsKeyboardOpen(): boolean {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener("keyboardDidHide", () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height > SMALLEST_KEYBOARD;
}
