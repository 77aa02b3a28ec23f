import { LIMITS, type NotificationPage, notificationPageSchema } from "@event-organizer/core";
import { api } from "./client";

export function registerDevice(deviceId: string): Promise<void> {
  return api().send({ method: "POST", url: "/me/devices", data: { deviceId } });
}

export function readSales(
  since: string | undefined,
  signal: AbortSignal
): Promise<NotificationPage> {
  const params = since === undefined ? {} : { since, wait: LIMITS.waitSeconds, grouped: true };
  return api().read(notificationPageSchema, { url: "/me/notifications", params, signal });
}
