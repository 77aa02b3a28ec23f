import { type Invitation, type Membership, ROLE_NAMES } from "@event-organizer/core";
import type { ReactElement } from "react";
import { changeRole, removeMember } from "@/api/team";
import { Badge, Card, Column, IconButton, Row, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import { confirm } from "@/stores/confirm";
import { useSessionStore } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { RoleChoice } from "./RoleChoice";

interface MemberCardProps {
  member: Membership;
  canManage: boolean;
  onChanged: () => Promise<unknown>;
}

export function MemberCard({ member, canManage, onChanged }: MemberCardProps): ReactElement {
  const isOnline = useIsOnline();
  const isSelf = useSessionStore((state) => state.user?.id === member.userId);
  const { role, invitedEmail, displayName } = member;
  const name = displayName ?? invitedEmail ?? ROLE_NAMES[role];
  const isPending = member.status === "pending";

  const change = useAction(async (to: Invitation["role"]) => {
    await changeRole(member, to).finally(onChanged);
    showToast(`Role changed to ${ROLE_NAMES[to].toLowerCase()}`);
  });
  const remove = useAction(async () => {
    const isSure = await confirm({
      title: `Remove ${name}?`,
      message: isPending
        ? "The invitation is withdrawn."
        : "They lose access at once. Scans still waiting on their phone will sync.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (!isSure) return;
    await removeMember(member).finally(onChanged);
    showToast("Removed from the team");
  });

  const isEditable = canManage && role !== "owner";
  const disabled = !isOnline || change.isBusy || remove.isBusy;
  return (
    <Card role="group" aria-label={name}>
      <Row>
        <Column grow gap="xs">
          <Text variant="strong">{isSelf ? `${name} (you)` : name}</Text>
          {displayName && invitedEmail ? (
            <Text variant="caption" tone="muted">
              {invitedEmail}
            </Text>
          ) : null}
          {isPending ? (
            <Text variant="caption" tone="warning">
              Waiting for them to sign in with this address. If Apple hides their email, invite the
              address under Account in their app.
            </Text>
          ) : null}
        </Column>
        {isEditable ? (
          <IconButton
            icon="person-remove-outline"
            tone="muted"
            label={`Remove ${name}`}
            disabled={disabled}
            onPress={remove.run}
          />
        ) : (
          <Badge label={ROLE_NAMES[role]} />
        )}
      </Row>
      {isEditable ? (
        <RoleChoice
          label={`Role of ${name}`}
          value={role}
          disabled={disabled}
          onChange={(to) => to !== role && change.run(to)}
        />
      ) : null}
    </Card>
  );
}
