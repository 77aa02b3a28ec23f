import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card, ListRow } from "@/components/common";
import { useDoorState } from "@/stores/door";

/** Under Account, which every role can reach without opening the event. */
export function LeaveTeamRow(): ReactElement | null {
  const navigation = useNavigation();
  const isOnTeam = useDoorState(({ events }) => events?.some(({ role }) => role !== "owner"));
  if (!isOnTeam) return null;
  return (
    <Card rows>
      <ListRow
        icon="people-outline"
        title="Leave a team"
        detail="Events that others have shared with you"
        onPress={() => navigation.navigate("LeaveTeam")}
      />
    </Card>
  );
}
