import type { PushGateway, SaleListener } from "./gateway";

export const LOCAL_DEVICE_ID = "local-device";

/** Needs no server or permission: it has a fixed id, and a sale arrives when `emit` is called. */
export function createLocalGateway(): PushGateway & { emit: SaleListener } {
  const listeners = new Set<SaleListener>();
  return {
    register: async () => LOCAL_DEVICE_ID,
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (sale) => listeners.forEach((listener) => listener(sale)),
  };
}
