import { may } from "@event-organizer/core";
import type { ReactElement } from "react";
import { listTeam } from "@/api/team";
import { Column, OfflineNotice, QueryState, Screen, Text } from "@/components/common";
import { InviteForm } from "@/components/team/InviteForm";
import { MemberCard } from "@/components/team/MemberCard";
import { NotForRole } from "@/components/team/NotForRole";
import { useEvent } from "@/hooks/use-event";
import { useServerQuery } from "@/hooks/use-server-query";

export function TeamScreen(): ReactElement {
  const event = useEvent();
  const enabled = may(event.role, "listTeam");
  const team = useServerQuery(["team", event.id], () => listTeam(event.id), { enabled });
  const canManage = may(event.role, "manageTeam");
  const reload = (): Promise<unknown> => team.refetch();

  if (!enabled) return <NotForRole title="Team" role={event.role} />;
  return (
    <Screen title="Team" subtitle={event.title}>
      {team.data ? (
        <>
          <OfflineNotice message="Changing the team needs a connection." />
          <Column gap="sm">
            {team.data.map((member) => (
              <MemberCard key={member.id} {...{ member, canManage }} onChanged={reload} />
            ))}
          </Column>
          {canManage ? (
            <InviteForm eventId={event.id} onInvited={reload} />
          ) : (
            <Text variant="caption" tone="muted" centered>
              Only the owner can change the team.
            </Text>
          )}
        </>
      ) : (
        <QueryState query={team} what="the team" />
      )}
    </Screen>
  );
}
