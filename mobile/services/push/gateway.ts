import type { SaleNotification } from "@event-organizer/core";

export type SaleListener = (sale: SaleNotification) => void;

export interface PushGateway {
  /** Asks for permission if need be. Resolves to this device's id, or null when it is refused. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onReceive(listener: SaleListener): () => void;
}

export type Permission = "granted" | "denied" | "undetermined";

/** The system's own notifications. */
export interface Notifier {
  permission(): Promise<Permission>;
  ask(): Promise<Permission>;
  show(notification: { id: string; title: string; body: string }): Promise<void>;
}
