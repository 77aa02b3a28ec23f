import { type Role, ROLE_NAMES } from "@event-organizer/core";
import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/components/common";

/** In place of a screen reached by a link, or left open while the role changed. */
export function NotForRole({ title, role }: { title: string; role: Role }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-closed-outline"
        title="Not open to your role"
        message={`Your role is ${ROLE_NAMES[role].toLowerCase()}. The event's owner can change that.`}
      />
    </Screen>
  );
}
