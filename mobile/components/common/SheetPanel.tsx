import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme";
import { TapShield } from "./DoubleTapGuard";
import { useStyles } from "./Sheet.styles";

interface SheetPanelProps {
  backdrop: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({ backdrop, onClose, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView>
      {backdrop}
      <BottomSheet
        enablePanDownToClose
        onClose={onClose}
        topInset={top + space.xxl}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        style={styles.sheet}
      >
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
      <TapShield />
    </GestureHandlerRootView>
  );
}
