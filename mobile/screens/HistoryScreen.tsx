import { MINUTE } from "@event-organizer/core";
import type { HistoryEntry } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { Badge, Column, EmptyState, ListRow, Notice, PagedList, Screen } from "@/components/common";
import { useLocal, useLocalPages } from "@/hooks/use-local";
import { useScene } from "@/hooks/use-scene";
import { getDoor } from "@/stores/door";
import { showError } from "@/stores/toast";
import { exactMoment, type Scene } from "@/utils/door-words";
import { aftermath, countedFor, historyMark, REJECTIONS } from "@/utils/history-words";
import { joinParts } from "@/utils/words";
import { styles } from "./HistoryScreen.styles";

const PAGE = 40;
const CODE_SHOWN = 16;

function HistoryRow({ scene, entry }: { scene: Scene; entry: HistoryEntry }): ReactElement {
  const navigation = useNavigation();
  const { ticket, code } = entry;
  const facts = joinParts(
    exactMoment(scene, entry.scannedAt),
    countedFor(scene, entry),
    entry.direction === "out" && entry.result !== "ok" && "Leaving",
    entry.manual && "By hand",
    entry.delivery === "pending" && "Not sent yet"
  );
  return (
    <ListRow
      testID="history-row"
      title={
        ticket?.guestName ??
        (code.length > CODE_SHOWN ? `${code.slice(0, CODE_SHOWN)}…` : code || "Empty code")
      }
      detail={[facts, aftermath(scene, entry)].filter(Boolean).join("\n")}
      trailing={<Badge {...historyMark(entry)} />}
      onPress={
        ticket
          ? () =>
              navigation.navigate("GuestDetail", {
                eventId: ticket.eventId,
                guestId: ticket.guestId,
              })
          : undefined
      }
    />
  );
}

function RefusedUndos({ scene }: { scene: Scene }): ReactElement | null {
  const { id } = scene.event;
  const { data: undos } = useLocal(["rejected-undos", id], (door) => door.rejectedUndos(id));
  useEffect(() => void getDoor().markRejectedUndosSeen(id).catch(showError), [id, undos?.length]);
  if (!undos?.length) return null;
  return (
    <Column gap="sm" style={styles.refused}>
      {undos.map((undo) => (
        <Notice
          key={undo.scanId + undo.undoneAt}
          tone="warning"
          title={joinParts(
            "Undo refused",
            undo.ticket?.guestName,
            exactMoment(scene, undo.undoneAt)
          )}
          message={`${REJECTIONS[undo.rejection]}.`}
        />
      ))}
    </Column>
  );
}

export function HistoryScreen(): ReactElement {
  const scene = useScene(MINUTE);
  const { id } = scene.event;
  const pages = useLocalPages<HistoryEntry, number>(["history", id], async (door, before) => {
    const items = await door.history(id, { before: before ?? undefined, limit: PAGE });
    return { items, next: items[PAGE - 1]?.position ?? null };
  });
  return (
    <Screen title="History" subtitle="This phone's scans" scroll={false}>
      <PagedList
        pages={pages}
        renderItem={({ item }) => <HistoryRow scene={scene} entry={item} />}
        ListHeaderComponent={<RefusedUndos scene={scene} />}
        errorTitle="Could not read the history"
        empty={
          <EmptyState
            icon="list-outline"
            title="No scans yet"
            message="Every code that this phone reads is listed here."
          />
        }
      />
    </Screen>
  );
}
