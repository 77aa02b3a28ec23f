import type { Audience, Channel } from "@event-organizer/core";

export const CHANNEL_NAMES: Record<Channel, string> = { email: "Email", telegram: "Telegram" };

export const AUDIENCE_NAMES: Record<Audience, string> = {
  all: "Everyone",
  came: "Came",
  notCame: "Didn't come",
};
