import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme";
import { TapShield } from "./DoubleTapGuard";
import { useStyles } from "./Sheet.styles";
import { Text } from "./Text";

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The `Modal` around it holds the focus, and closes on Escape and on Android's Back. */
export function Sheet({ open, title, onClose, children }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable role="button" aria-label="Close" style={styles.backdrop} onPress={onClose} />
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
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
