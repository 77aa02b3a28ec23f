import { may } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button, EmptyState } from "@/components/common";
import { useEvent } from "@/hooks/use-event";

const WAYS =
  "Import another seller's export or a list of names, issue tickets with +, or connect your web shop.";

export function HowTicketsGetIn(): ReactElement {
  const { id: eventId, role } = useEvent();
  const navigation = useNavigation();
  const mayImport = may(role, "importGuests");
  return (
    <EmptyState
      icon="people-outline"
      title="No guests yet"
      message={mayImport ? WAYS : "They appear here as tickets are sold, issued or imported."}
    >
      {mayImport ? (
        <Button label="Import a list" onPress={() => navigation.navigate("Import", { eventId })} />
      ) : null}
    </EmptyState>
  );
}
