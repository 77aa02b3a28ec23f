import { type Guest, guestCorrectionSchema, type GuestPatch } from "@event-organizer/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { correctGuest } from "@/api/guests";
import {
  Button,
  Card,
  FormField,
  Notice,
  OfflineNotice,
  Page,
  VERBATIM,
} from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useIsMounted } from "@/hooks/use-is-mounted";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { getDoor } from "@/stores/door";
import { showToast } from "@/stores/toast";

type Values = Record<keyof GuestPatch, string>;

export function GuestForm({ guest }: { guest: Guest }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isMounted = useIsMounted();
  const { name, email, phone, note } = guest;
  const form = useForm({
    defaultValues: { name, email: email ?? "", phone: phone ?? "", note: note ?? "" },
    resolver: zodResolver(guestCorrectionSchema),
  });
  const { isDirty, dirtyFields } = form.formState;
  const release = useLeaveGuard(isDirty, {
    title: "Discard your changes?",
    message: "They have not been saved.",
  });

  const save = useAction(
    async (values: GuestPatch) => {
      // Someone else may have changed another field meanwhile.
      const changed = Object.entries(values).filter(([field]) => field in dirtyFields);
      await correctGuest(guest.eventId, guest.id, Object.fromEntries(changed));
      void getDoor().syncNow();
      showToast("Guest saved");
      release();
      if (isMounted()) navigation.goBack();
    },
    { errorInline: true, notDone: "The guest was not saved" }
  );

  const footer = (
    <>
      {save.error ? <Notice tone="danger" title="Not saved" message={save.error.message} /> : null}
      <Button
        label="Save"
        disabled={!isOnline || !isDirty}
        busy={save.isBusy}
        onPress={form.handleSubmit((values) => save.run(values))}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Page footer={footer}>
        <OfflineNotice message="Saving needs a connection." />
        <Card>
          <FormField<Values> {...VERBATIM} name="name" label="Name" autoCapitalize="words" />
          <FormField<Values>
            {...VERBATIM}
            name="email"
            label="Email (optional)"
            hint="To send the ticket to a new address, resend it afterwards."
            inputMode="email"
          />
          <FormField<Values> {...VERBATIM} name="phone" label="Phone (optional)" inputMode="tel" />
          <FormField<Values>
            name="note"
            label="Note for the door (optional)"
            hint="Door staff see it when they scan or find this guest."
          />
        </Card>
      </Page>
    </FormProvider>
  );
}
