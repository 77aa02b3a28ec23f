import { useEffect, useState } from "react";

/** A page hears of the keyboard only as a loss of height while a field has the focus. */
const MOST_HEIGHT_LEFT = 500;

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const measure = (): void => {
      const isTyping = document.activeElement?.matches("input, textarea") ?? false;
      setIsOpen(isTyping && innerHeight < MOST_HEIGHT_LEFT);
    };
    addEventListener("resize", measure);
    return () => removeEventListener("resize", measure);
  }, []);
  return isOpen;
}
