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
import { draftAbout } from "@/components/messages/drafts";
import { MessageCard } from "@/components/messages/MessageCard";
import { useComposer } from "@/components/messages/use-composer";
import { useEvent } from "@/hooks/use-event";
import { useServerQuery } from "@/hooks/use-server-query";
import type { TabProps, TabRoutes } from "@/navigation/routes";

const VIEWS = [
  { value: "write", label: "Write" },
  { value: "sent", label: "Sent" },
] as const;

export function MessagesScreen(): ReactElement {
  const event = useEvent();
  const navigation = useNavigation<NavigationProp<TabRoutes, "Messages">>();
  const topic = useRoute<TabProps<"Messages">["route"]>().params?.about;
  const [view, setView] = useState<"write" | "sent">("write");
  const scrollRef = useRef<ScrollView>(null);

  const list = useServerQuery(["messages", event.id], () => listMessages(event.id), {
    isChanging: ({ messages }) => messages.some(({ status }) => status === "sending"),
  });
  const composer = useComposer(event, list.data?.channels ?? [], async () => {
    await list.refetch();
    setView("sent");
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  });

  const { getValues, reset } = composer.form;
  useFocusEffect(
    useCallback(() => {
      if (!topic) return;
      const typed = getValues();
      if (!typed.subject && !typed.body) {
        reset({ ...typed, ...draftAbout(topic, event), audience: "all" });
      }
      setView("write");
      navigation.setParams({ about: undefined });
    }, [topic, event, getValues, reset, navigation])
  );

  if (!list.data) {
    return (
      <Page>
        <QueryState query={list} what="messages" />
      </Page>
    );
  }

  const { messages, channels } = list.data;
  return (
    <Page scrollRef={scrollRef}>
      <OfflineNotice message="Sending needs a connection. Your text stays here." />
      <Choice label="Messages" options={VIEWS} value={view} onChange={setView} />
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
            <MessageCard key={message.id} message={message} onRetried={() => list.refetch()} />
          ))
        : null}
    </Page>
  );
}
