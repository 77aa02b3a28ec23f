import type { Phone } from "./phone";

const UNDO_OF = "undo of ";

/**
 * Which phones answer for each scan, sale and undo: the one that made it, and each that was handed it
 * before the server had it. What only a lost phone answered for may be missing in the morning.
 */
export class Custody {
  private readonly holders = new Map<string, Set<Phone>>();
  private readonly delivered = new Set<string>();
  readonly lostPhones = new Set<Phone>();

  static undoOf(scanId: string): string {
    return UNDO_OF + scanId;
  }

  static isUndo(id: string): boolean {
    return id.startsWith(UNDO_OF);
  }

  add(id: string, phone: Phone): void {
    this.holders.set(id, (this.holders.get(id) ?? new Set()).add(phone));
  }

  /** A restore may take them from the server again, which no phone can know at once. */
  markDelivered(ids: string[]): void {
    for (const id of ids) this.delivered.add(id);
  }

  heldBy(phone: Phone): string[] {
    return [...this.holders].flatMap(([id, phones]) => (phones.has(phone) ? id : []));
  }

  pass(ids: string[], taker: Phone): void {
    for (const id of ids) if (!this.delivered.has(id)) this.add(id, taker);
  }

  mustArrive(id: string): boolean {
    return [...(this.holders.get(id) ?? [])].some((phone) => !this.lostPhones.has(phone));
  }
}
