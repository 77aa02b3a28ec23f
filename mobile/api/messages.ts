import {
  type Message,
  type MessageInput,
  type MessageList,
  messageListSchema,
  messageSchema,
  recipientCountSchema,
  type UnreachedPage,
  unreachedPageSchema,
} from "@event-organizer/core";
import { eventPath } from "@event-organizer/door";
import { api } from "./client";

const messagesPath = (eventId: string): string => `${eventPath(eventId)}/messages`;
const messagePath = ({ eventId, id }: Message): string =>
  `${messagesPath(eventId)}/${encodeURIComponent(id)}`;

export function listMessages(eventId: string): Promise<MessageList> {
  return api().read(messageListSchema, { url: messagesPath(eventId) });
}

export async function countRecipients(
  eventId: string,
  { audience, channels }: Pick<MessageInput, "audience" | "channels">
): Promise<number> {
  const url = `${messagesPath(eventId)}/recipients`;
  const params = { audience, channels: channels.join(",") };
  return (await api().read(recipientCountSchema, { url, params })).recipientCount;
}

export function sendMessage(eventId: string, data: MessageInput): Promise<Message> {
  return api().read(messageSchema, { method: "POST", url: messagesPath(eventId), data });
}

export function steerMessage(message: Message, way: "retry" | "stop"): Promise<Message> {
  return api().read(messageSchema, {
    method: "POST",
    url: `${messagePath(message)}/${way}`,
    data: {},
  });
}

export function listUnreached(message: Message, after: string): Promise<UnreachedPage> {
  const url = `${messagePath(message)}/unreached`;
  return api().read(unreachedPageSchema, { url, params: { after } });
}
