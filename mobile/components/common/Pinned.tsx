import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { textGrowth } from "@/theme";

const Limit = createContext<number>(textGrowth.content);

/** How far the system's text size may enlarge the text here. */
export function useTextLimit(): number {
  return useContext(Limit);
}

/** For what does not scroll, where large text would push the rest off the screen. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <Limit value={textGrowth.pinned}>{children}</Limit>;
}
