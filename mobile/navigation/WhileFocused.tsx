import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { styles } from "./WhileFocused.styles";

/** A covered screen stays mounted, so that it is found as it was, but out of sight and reach. */
export function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  return <View style={useIsFocused() ? styles.shown : styles.covered}>{children}</View>;
}
