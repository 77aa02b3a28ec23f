import type { ChannelPause } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Notice } from "@/components/common";
import { CHANNEL_NAMES } from "./labels";

export function PausedChannels({ paused }: { paused: readonly ChannelPause[] }): ReactElement[] {
  return paused.map(({ channel, reason }) => (
    <Notice
      key={channel}
      tone="warning"
      title={`${CHANNEL_NAMES[channel]} is paused`}
      message={`${reason}\nTickets and messages wait, and the server tries again every few minutes. If it lasts, tell whoever runs the server.`}
    />
  ));
}
