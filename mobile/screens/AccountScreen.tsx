import type { ReactElement } from "react";
import { SERVER_URL } from "@/api/server-url";
import { DeleteAccount } from "@/components/account/DeleteAccount";
import { PrivacyLink } from "@/components/account/PrivacyLink";
import { SaleAlerts } from "@/components/account/SaleAlerts";
import { Button, Card, ListRow, Screen, Text } from "@/components/common";
import { LeaveTeamRow } from "@/components/team/LeaveTeamRow";
import { signOut } from "@/services/session";
import { confirm } from "@/stores/confirm";
import { useDoorState } from "@/stores/door";
import { useSessionStore } from "@/stores/session";
import { showError } from "@/stores/toast";
import { unsentWords } from "@/utils/sync-words";

async function askThenSignOut(unsent: string): Promise<void> {
  const confirmed = await confirm(
    unsent
      ? {
          title: `${unsent} not sent yet`,
          message:
            "They stay on this phone, and go when a member of the event's team next signs in here. Until then the other doors do not know of them.",
          confirmLabel: "Sign out anyway",
          cancelLabel: "Stay signed in",
          destructive: true,
        }
      : {
          title: "Sign out?",
          message: "The guest lists leave this phone. Signing in again needs a connection.",
          confirmLabel: "Sign out",
        }
  );
  if (confirmed) await signOut();
}

export function AccountScreen(): ReactElement {
  const user = useSessionStore((state) => state.user);
  const unsent = useDoorState(({ queues }) => unsentWords(queues));
  return (
    <Screen title="Account">
      <Card rows>
        <ListRow icon="person-outline" title={user?.displayName ?? ""} detail="Name" />
        <ListRow icon="mail-outline" title={user?.email ?? "No verified address"} detail="Email" />
        <ListRow icon="server-outline" title={SERVER_URL} detail="Server" />
      </Card>
      <Text variant="caption" tone="muted">
        To join an event's team, give its owner the email address above.
      </Text>
      <LeaveTeamRow />
      <SaleAlerts />
      <Button
        label="Sign out"
        icon="log-out-outline"
        weight="outlined"
        tone="danger"
        onPress={() => askThenSignOut(unsent).catch(showError)}
      />
      <PrivacyLink />
      <DeleteAccount />
    </Screen>
  );
}
