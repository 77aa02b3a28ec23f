import {
  type NavigationProp,
  useFocusEffect,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { type ReactElement, useCallback, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { listMessages } from "@/api/messages";
import { Choice, EmptyState, OfflineNotice, Page, QueryState } from "@/components/common";
import { ComposeForm } from "@/components/messages/ComposeForm";
import type { Draft } from "@/components/messages/drafts";
import { MessageCard } from "@/components/messages/MessageCard";
import { PausedChannels } from "@/components/messages/PausedChannels";
import { useComposer } from "@/components/messages/use-composer";
import { draftKey, useDraft } from "@/components/messages/use-draft";
import { useEvent } from "@/hooks/use-event";
import { useKeptInput } from "@/hooks/use-kept-input";
import { useServerQuery } from "@/hooks/use-server-query";
import type { TabProps, TabRoutes } from "@/navigation/routes";

const VIEWS = [
  { value: "write", label: "Write" },
  { value: "sent", label: "Sent" },
] as const;

function Messages({ kept }: { kept: Draft | null }): ReactElement {
  const event = useEvent();
  const navigation = useNavigation<NavigationProp<TabRoutes, "Messages">>();
  const topic = useRoute<TabProps<"Messages">["route"]>().params?.about;
  const [view, setView] = useState<"write" | "sent">("write");
  const scrollRef = useRef<ScrollView>(null);

  const list = useServerQuery(["messages", event.id], () => listMessages(event.id), {
    isChanging: ({ messages }) => messages.some(({ status }) => status === "sending"),
  });
  const draft = useDraft(event, kept);
  const composer = useComposer(event, draft, list.data?.channels ?? [], async () => {
    await list.refetch();
    setView("sent");
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  });

  useFocusEffect(
    useCallback(() => {
      void draft.follow(event, topic !== undefined);
      if (!topic) return;
      setView("write");
      navigation.setParams({ about: undefined });
    }, [topic, event, draft, navigation])
  );

  if (!list.data) {
    return (
      <Page>
        <QueryState query={list} what="messages" />
      </Page>
    );
  }

  const { messages, channels, paused } = list.data;
  return (
    <Page scrollRef={scrollRef}>
      <OfflineNotice message="Sending needs a connection. Your text stays here." />
      <Choice label="Messages" options={VIEWS} value={view} onChange={setView} />
      <PausedChannels paused={paused} />
      {view === "write" ? <ComposeForm composer={composer} available={channels} /> : null}
      {view === "sent" && messages.length === 0 ? (
        <EmptyState
          icon="mail-outline"
          title="No messages yet"
          message="Write a reminder, a change of time or a thank-you."
        />
      ) : null}
      {view === "sent"
        ? messages.map((message) => (
            <MessageCard
              key={message.id}
              message={message}
              isPaused={paused.some(({ channel }) => message.channels.includes(channel))}
              onChanged={() => list.refetch()}
            />
          ))
        : null}
    </Page>
  );
}

export function MessagesScreen(): ReactElement | null {
  const kept = useKeptInput<Draft>(draftKey(useEvent().id));
  return kept === undefined ? null : <Messages kept={kept} />;
}
