import { setImmediate as nextTurn } from "node:timers/promises";
import { LIMITS, type Receipt } from "@event-organizer/core";
import type { Context } from "../context";
import { notMember } from "../team/access";
import { receiveUploads, type SentUpload } from "./upload";
import { sizeOf } from "./upload-items";

interface Waiting extends SentUpload {
  resolve(receipt: Receipt): void;
  reject(error: unknown): void;
}

function takeGroup(queue: Waiting[]): Waiting[] {
  let items = 0;
  const full = queue.findIndex(({ upload }) => (items += 1 + sizeOf(upload)) > LIMITS.batchItems);
  return queue.splice(0, full < 0 ? queue.length : full + 1);
}

/**
 * An event's writes run one at a time and each waits for the disk. So the uploads that arrive
 * during one commit share the next, and a busy door costs little more than a quiet one.
 */
export function createIntake(
  context: Context
): (eventId: string, sent: SentUpload) => Promise<Receipt> {
  const queues = new Map<string, Waiting[]>();

  async function drain(eventId: string, queue: Waiting[]): Promise<void> {
    while (queue.length > 0) {
      const group = takeGroup(queue);
      try {
        const receipts = await receiveUploads(context, eventId, group);
        // The doors that this commit woke hear first: a receipt is not urgent, a used ticket is.
        await nextTurn();
        for (const { upload, resolve, reject } of group) {
          const receipt = receipts.get(upload);
          if (receipt) resolve(receipt);
          else reject(notMember());
        }
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    queues.delete(eventId);
  }

  return (eventId, sent) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(eventId) ?? [];
      queue.push({ ...sent, resolve, reject });
      if (queues.has(eventId)) return;
      queues.set(eventId, queue);
      void drain(eventId, queue);
    });
}
