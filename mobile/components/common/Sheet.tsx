import { type ReactElement, type ReactNode, Suspense } from "react";
import { Modal, Pressable } from "react-native";
import { SheetPanel } from "./sheet-panel-loader";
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
  if (!open) return null;
  const backdrop = (
    <Pressable role="button" aria-label="Close" style={styles.backdrop} onPress={onClose} />
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Suspense fallback={backdrop}>
        <SheetPanel backdrop={backdrop} onClose={onClose}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </SheetPanel>
      </Suspense>
    </Modal>
  );
}
