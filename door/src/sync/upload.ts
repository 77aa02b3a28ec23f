import { DAY, LIMITS } from "@event-organizer/core";
import PQueue from "p-queue";
import { ApiFailure, failedWith } from "../api/failure";
import type { Connection, Engine } from "../engine";
import { PRIORITY } from "../store/database";
import {
  type Delivery,
  nextBatch,
  parkQueue,
  readQueues,
  type StoredQueue,
  storeReceipt,
} from "../store/queue";
import { nextSales, storeSalesReceipt } from "../store/sales";
import { settleCodes } from "../store/states";

/** After a failure, in case the link is too slow for a full batch. */
const CAUTIOUS_BATCH = 100;
/** A sale costs the server more than a scan, and other doors wait for its commit. */
const SALES_BATCH = 100;
/** For this long after its last use, an empty queue still checks that the server has it all. */
const WATCHED_MS = 7 * DAY;

export interface UploadRound {
  followed: string | null;
  /** Also reports empty queues, to learn of a restore, and tries the parked ones again. */
  isHeartbeat: boolean;
}

/** Sends every event's queue, whichever screen is open. */
export class Uploader {
  /** A receipt's mark must be stored before the next batch leaves. */
  private readonly rounds = new PQueue({ concurrency: 1 });
  private batchSize: number = LIMITS.batchItems;

  constructor(
    private readonly engine: Engine,
    private readonly onReceipt: () => void
  ) {}

  sendAll(connection: Connection, round: UploadRound): Promise<void> {
    return this.rounds.add(async () => {
      const failures: unknown[] = [];
      for (const { eventId } of await this.dueQueues(connection, round)) {
        await this.drain(connection, eventId).catch((error) => failures.push(error));
      }
      if (failures.length > 0) throw failures[0];
    });
  }

  private async dueQueues(connection: Connection, round: UploadRound): Promise<StoredQueue[]> {
    const { database, phone } = this.engine;
    const queues = await database.alone(PRIORITY.sync, (sql) => readQueues(sql, connection.userId));
    const watchedSince = Date.parse(phone.now()) - WATCHED_MS;
    const isFollowed = (queue: StoredQueue): boolean => queue.eventId === round.followed;
    const isDue = (queue: StoredQueue): boolean =>
      round.isHeartbeat
        ? queue.due > 0 || isFollowed(queue) || Date.parse(queue.lastUsedAt) > watchedSince
        : queue.due > 0 && !queue.parked;
    return queues.filter(isDue).sort((a, b) => Number(isFollowed(b)) - Number(isFollowed(a)));
  }

  private async drain(connection: Connection, eventId: string): Promise<void> {
    try {
      while (!connection.signal.aborted && (await this.sendBatch(connection, eventId)));
    } catch (error) {
      if (connection.signal.aborted) throw error;
      if (!failedWith(error, "not_member", "not_found")) {
        if (error instanceof ApiFailure) this.batchSize = CAUTIOUS_BATCH;
        throw error;
      }
      await this.park(eventId, error.reason === "not_member" ? "not_member" : "not_found");
    }
  }

  private async park(eventId: string, reason: StoredQueue["parked"]): Promise<void> {
    await this.engine.database.write(PRIORITY.sync, (tx) => parkQueue(tx, eventId, reason));
    this.engine.announce("status");
  }

  /** True while more is left to send. */
  private async sendBatch({ api, signal, userId }: Connection, eventId: string): Promise<boolean> {
    const { database, events, phone, clock } = this.engine;
    const sender = { userId, isMember: events.get(eventId) !== null };
    const { queue, sales, batch } = await database.alone(PRIORITY.sync, async (sql) => ({
      queue: (await readQueues(sql, userId, eventId))[0],
      sales: await nextSales(sql, eventId, SALES_BATCH),
      batch: await nextBatch(sql, eventId, sender, this.batchSize),
    }));
    if (!queue) return false;

    const inBatch = (state: Delivery): number =>
      [...sales, ...batch].filter(({ delivery }) => delivery === state).length;
    const dueNow = sales.length + batch.length - inBatch("waiting");
    const upload = {
      deviceId: phone.record.deviceId,
      deviceName: phone.record.deviceName,
      sales: sales.map(({ sale }) => sale),
      scans: [],
      entries: batch.map(({ signed }) => signed),
      pending: queue.pending - inBatch("pending"),
      mark: queue.mark,
    };
    const sentAt = clock.now();
    const receipt = await api.sendScans(eventId, upload, signal);
    const reading = { serverTime: receipt.serverTime, sentAt, receivedAt: clock.now() };
    this.onReceipt();

    const unanswered = await database.write(PRIORITY.sync, async (tx) => {
      const stored = await storeReceipt(tx, eventId, batch, receipt);
      const event = events.get(eventId);
      if (event) await settleCodes(tx, event, stored.rejectedCodes);
      await phone.setClock(tx, reading);
      return stored.unanswered + (await storeSalesReceipt(tx, eventId, sales, receipt));
    });
    const wasEmpty = sales.length + batch.length === 0 && !receipt.forgotten;
    this.engine.announce(wasEmpty ? "status" : "records");
    if (unanswered > 0) {
      throw new ApiFailure("unreadable", `The server's receipt leaves out ${unanswered} items`);
    }
    this.batchSize = Math.min(LIMITS.batchItems, this.batchSize * 2);
    if (receipt.forgotten) return true;
    if (dueNow > 0) return queue.due > dueNow;
    const isLeftForMember = queue.due > 0 && !sender.isMember && phone.record.eventsLoaded;
    if (isLeftForMember) await this.park(eventId, "not_member");
    return false;
  }
}
