import { may } from "@event-organizer/core";
import type { ReactElement } from "react";
import { readGuestDetail } from "@/api/tickets";
import { Header, Page, QueryState } from "@/components/common";
import { GuestForm } from "@/components/guests/GuestForm";
import { NotForRole } from "@/components/team/NotForRole";
import { useEvent } from "@/hooks/use-event";
import { useServerQuery } from "@/hooks/use-server-query";
import type { ScreenProps } from "@/navigation/routes";

const TITLE = "Edit guest";

export function EditGuestScreen({ route }: ScreenProps<"EditGuest">): ReactElement {
  const { eventId, guestId } = route.params;
  const { role, title } = useEvent();
  // Its own key, so that the form never starts from what an earlier screen read.
  const guest = useServerQuery(["guest-form", route.key], () => readGuestDetail(eventId, guestId));
  if (!may(role, "correctGuest")) return <NotForRole title={TITLE} role={role} />;
  return (
    <>
      <Header title={TITLE} subtitle={title} />
      {guest.data ? (
        <GuestForm guest={guest.data} />
      ) : (
        <Page>
          <QueryState query={guest} what="the guest" />
        </Page>
      )}
    </>
  );
}
