import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "./Stack";

/** Longer over a button that lets a guest in, since the tap would use their ticket up. */
const DOUBLE_TAP_MS = { usual: 500, patient: 800 };

/** Covers its parent for a moment, and takes the second half of the double tap that changed it. */
export function TapShield({ patient }: { patient?: boolean }): ReactElement | null {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS[patient ? "patient" : "usual"]);
    return () => clearTimeout(timer);
  }, [patient]);
  return isNew ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/** For buttons that appear under the thumb. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      <Column gap="sm">{children}</Column>
      <TapShield />
    </View>
  );
}
