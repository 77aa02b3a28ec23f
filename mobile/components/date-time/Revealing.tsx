import { createContext, type ReactElement, type ReactNode, type RefObject, useRef } from "react";
import { type ScrollView, View } from "react-native";
import { styles } from "./Revealing.styles";

/** Scrolls a view to the top of the page. */
export const RevealContext = createContext<(view: View | null) => void>(() => {});

interface RevealingProps {
  scrollRef: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** Wraps all of a page's content, so that a calendar that opens low on it comes into view. */
export function Revealing({ scrollRef, children }: RevealingProps): ReactElement {
  const content = useRef<View>(null);
  function reveal(view: View | null): void {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }
  return (
    <RevealContext value={reveal}>
      <View ref={content} style={styles.content}>
        {children}
      </View>
    </RevealContext>
  );
}
