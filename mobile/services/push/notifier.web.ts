import type { Notifier, Permission } from "./gateway";

/** Safari on an iPhone has notifications only for a page that was added to the Home Screen. */
const isSupported = (): boolean => "Notification" in globalThis;

const permissionOf = (answer: NotificationPermission): Permission =>
  answer === "default" ? "undetermined" : answer;

export const notifier: Notifier = {
  permission: async () => (isSupported() ? permissionOf(Notification.permission) : "denied"),
  ask: async () =>
    isSupported() ? permissionOf(await Notification.requestPermission()) : "denied",
  async show({ id, title, body }) {
    // Phone browsers show one only through a service worker, which a development build lacks.
    const worker = await navigator.serviceWorker.getRegistration();
    if (worker?.active) await worker.showNotification(title, { body, tag: id });
    else new Notification(title, { body, tag: id });
  },
};
