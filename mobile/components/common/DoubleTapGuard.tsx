import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "./Stack";

const DOUBLE_TAP_MS = 400;

/** For buttons that appear under the thumb, where the second half of a double tap would land. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <Column gap="sm">{children}</Column>
      {isNew ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
