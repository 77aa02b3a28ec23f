import type { ReactElement } from "react";
import { Notice } from "@/components/common";
import { useStorageMayLapse } from "@/services/browser-storage";
import { usePendingTotal } from "@/stores/door";

export function HomeScreenNotice(): ReactElement | null {
  const mayLapse = useStorageMayLapse();
  // The app on the Home Screen has a storage of its own, so a move would leave these behind.
  const hasUnsent = usePendingTotal() > 0;
  if (!mayLapse || hasUnsent) return null;
  return (
    <Notice
      icon="share-outline"
      title="Add this app to your Home Screen"
      message="Safari deletes a tab's tickets and unsent scans after seven days without a visit. Tap Share, then Add to Home Screen, and sign in there."
    />
  );
}
