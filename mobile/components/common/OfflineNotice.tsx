import type { ReactElement } from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import { Notice } from "./Notice";

/** Says, while the server is out of reach, what has to wait. */
export function OfflineNotice({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : (
    <Notice tone="warning" icon="cloud-offline-outline" title="You are offline" message={message} />
  );
}
