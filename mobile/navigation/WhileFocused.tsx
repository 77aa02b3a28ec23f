import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext, useState } from "react";
import { View } from "react-native";
import { EventContext } from "@/hooks/use-event";
import { styles } from "./WhileFocused.styles";

/** A covered screen stays mounted, so that it is found as it was, but out of sight and reach. */
export function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  // Every scan changes the event's counts. A covered tab keeps the old ones, and does not render.
  const event = useContext(EventContext);
  const [shown, setShown] = useState(event);
  if (isFocused && shown !== event) setShown(event);
  return (
    <View style={isFocused ? styles.shown : styles.covered}>
      <EventContext value={shown}>{children}</EventContext>
    </View>
  );
}
