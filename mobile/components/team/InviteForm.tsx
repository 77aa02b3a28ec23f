import { type Invitation, invitationSchema } from "@event-organizer/core";
import { messageOf } from "@event-organizer/door";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { inviteMember } from "@/api/team";
import { Button, Card, FormField, Labelled, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { showToast } from "@/stores/toast";
import { RoleChoice } from "./RoleChoice";

const DUTIES: Record<Invitation["role"], string> = {
  editor: "Does everything you do, except manage the team and delete the event.",
  door: "Scans, finds guests and sells for cash. Sees no revenue.",
};

interface InviteFormProps {
  eventId: string;
  onInvited: () => Promise<unknown>;
}

export function InviteForm({ eventId, onInvited }: InviteFormProps): ReactElement {
  const isOnline = useIsOnline();
  const form = useForm<Invitation>({
    defaultValues: { email: "", role: "door" },
    resolver: zodResolver(invitationSchema),
  });
  const { field: role } = useController({ control: form.control, name: "role" });
  useLeaveGuard(form.formState.dirtyFields.email === true, {
    title: "Discard this invitation?",
    message: "It has not been sent.",
  });

  const invite = useAction(async (invitation: Invitation) => {
    try {
      const { status, mailed } = await inviteMember(eventId, invitation);
      form.reset({ email: "", role: invitation.role });
      const done = status === "active" ? "Added to the team." : "Invited.";
      showToast(
        `${done} ${mailed ? "A mail is on its way." : "No mail went out, so ask them to sign in."}`
      );
    } catch (error) {
      form.setError("email", { message: messageOf(error) });
    }
    await onInvited();
  });
  const submit = form.handleSubmit((invitation) => invite.run(invitation));

  return (
    <FormProvider {...form}>
      <Card role="group" aria-label="Invite someone">
        <Text variant="heading" role="heading">
          Invite someone
        </Text>
        <FormField<Invitation>
          name="email"
          label="Email"
          hint="The address that they sign in with."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Labelled label="Role" hint={DUTIES[role.value]}>
          <RoleChoice label="Role" value={role.value} disabled={false} onChange={role.onChange} />
        </Labelled>
        <Button label="Invite" disabled={!isOnline} busy={invite.isBusy} onPress={submit} />
      </Card>
    </FormProvider>
  );
}
