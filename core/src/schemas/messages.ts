import { z } from "zod";
import { idField, requiredText, text } from "./fields";

export const channelSchema = z.enum(["email", "telegram"]);
export type Channel = z.infer<typeof channelSchema>;

export const audienceSchema = z.enum(["all", "came", "notCame"]);
export type Audience = z.infer<typeof audienceSchema>;

const channelsField = z
  .array(channelSchema)
  .min(1, "Choose a channel")
  .overwrite((channels) => [...new Set(channels)]);

export const messageInputSchema = z.object({
  id: idField.nullish(),
  subject: requiredText(200, "Enter a subject"),
  // With the subject and the event's title, this fits Telegram's 4,096 characters.
  body: requiredText(3700, "Write a message"),
  channels: channelsField,
  audience: audienceSchema,
});
export type MessageInput = z.output<typeof messageInputSchema>;

export const recipientQuerySchema = z.object({
  audience: audienceSchema,
  channels: z
    .string()
    .transform((list) => list.split(",").map((channel) => channel.trim()))
    .pipe(channelsField),
});

export const recipientCountSchema = z.object({ recipientCount: z.number() });

export const messageSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  subject: z.string(),
  body: z.string(),
  channels: z.array(channelSchema),
  audience: audienceSchema,
  recipientCount: z.number(),
  sentCount: z.number(),
  failedCount: z.number(),
  status: z.enum(["draft", "sending", "done"]),
  createdBy: z.string(),
  createdAt: z.string(),
  /** When it was told to stop, unless it has been retried since. */
  stoppedAt: z.string().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

const channelPauseSchema = z.object({ channel: channelSchema, reason: z.string() });
export type ChannelPause = z.infer<typeof channelPauseSchema>;

export const messageListSchema = z.object({
  messages: z.array(messageSchema),
  /** The channels that this server has set up. */
  channels: z.array(channelSchema),
  /** Those of them on which nothing gets through at present. The server keeps trying. */
  paused: z.array(channelPauseSchema),
});
export type MessageList = z.infer<typeof messageListSchema>;

export const unreachedQuerySchema = z.object({ after: text(400).optional() });

export const unreachedPageSchema = z.object({
  unreached: z.array(
    z.object({ name: z.string(), channel: channelSchema, address: z.string(), reason: z.string() })
  ),
  next: z.string().nullable(),
});
export type UnreachedPage = z.infer<typeof unreachedPageSchema>;

/** Whether the server has a bot, and whether it tells this user of sales. */
export const ownTelegramSchema = z.object({ available: z.boolean(), linked: z.boolean() });
export type OwnTelegram = z.infer<typeof ownTelegramSchema>;

export const telegramLinkSchema = z.object({ link: z.string() });
