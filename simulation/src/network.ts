import { LIMITS, type Receipt, SECOND, type Upload } from "@event-organizer/core";
import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios";
import type { TestServer } from "../../server/tests/support/server";
import type { Chance } from "./chance";
import { letPhonesRun, type Time } from "./time";

interface Reply {
  status: number;
  data: string;
}

export interface Radio {
  hasSignal: boolean;
  /** False on a link that lets only reading through, so that the feed overtakes the queue. */
  canUpload: boolean;
  /** `Network.writes` when this phone's feed was last served. A long poll waits for it to move. */
  writesSeen: number;
}

interface Exchange {
  radio: Radio;
  request: InternalAxiosRequestConfig;
  sentAt: number;
  /** Null until the server has answered. */
  reply: Reply | null;
  finish(reply: Reply | null): void;
}

const ERROR_PAGES: Reply[] = [
  { status: 200, data: "<html>Accept our terms to use the Wi-Fi</html>" },
  { status: 200, data: "{}" },
  { status: 403, data: "<html>Blocked</html>" },
  { status: 404, data: "<html>Not found</html>" },
  { status: 502, data: "<html>Bad gateway</html>" },
  { status: 500, data: '{"error":{"code":"internal","message":"Something went wrong"}}' },
];

/** Holds every request and reply until the night moves it on, loses it or spoils it. */
export class Network {
  isFaulty = true;
  writes = 0;
  /** Scans whose undo the server has refused for good. */
  readonly refusedUndos = new Set<string>();
  private readonly exchanges = new Set<Exchange>();

  constructor(
    private readonly server: TestServer,
    private readonly time: Time,
    private readonly chance: Chance
  ) {}

  /** A request that the phone has given up on may still reach the server. */
  adapterFor(radio: Radio): AxiosAdapter {
    return (request) =>
      new Promise((resolve, reject) => {
        const finish = (reply: Reply | null): void =>
          reply
            ? resolve({ ...reply, statusText: "", headers: {}, config: request })
            : reject(new Error("No answer"));
        if (!radio.hasSignal || (request.data && !radio.canUpload)) return finish(null);
        request.signal?.addEventListener?.("abort", () => finish(null));
        this.time.after(LIMITS.callTimeoutMs, () => finish(null));
        this.exchanges.add({ radio, request, sentAt: this.time.now, reply: null, finish });
      });
  }

  async step(): Promise<void> {
    for (const exchange of Array.from(this.exchanges)) {
      if (this.isHeld(exchange) || (this.isFaulty && this.chance.happens(0.3))) continue;
      await (this.isFaulty && this.chance.happens(0.12)
        ? this.spoil(exchange)
        : this.move(exchange));
      await letPhonesRun();
    }
  }

  private isHeld({ radio, request, reply, sentAt }: Exchange): boolean {
    const isWaiting = this.time.now < sentAt + (request.params?.wait ?? 0) * SECOND;
    return !radio.hasSignal || (!reply && isWaiting && radio.writesSeen === this.writes);
  }

  private async move(exchange: Exchange): Promise<void> {
    if (exchange.reply) return this.end(exchange, exchange.reply);
    exchange.reply = await this.serve(exchange);
  }

  private spoil(exchange: Exchange): void {
    const faults = [
      () => this.end(exchange, null),
      () => this.exchanges.delete(exchange),
      () => this.end(exchange, this.chance.pick(ERROR_PAGES)),
      () => this.exchanges.add({ ...exchange, reply: null, finish: () => {} }),
    ];
    this.chance.pick(faults)();
  }

  private end(exchange: Exchange, reply: Reply | null): void {
    this.exchanges.delete(exchange);
    exchange.finish(reply);
  }

  private async serve({ radio, request }: Exchange): Promise<Reply> {
    const isUpload = request.method === "post";
    const { format } = request.params ?? {};
    const query = JSON.parse(JSON.stringify({ ...request.params, wait: 0 }));
    // Short pages, so that a small list still comes in several.
    const limit = String(this.chance.between(10, 60));
    const { statusCode: status, body: data } = await this.server.app.inject({
      method: isUpload ? "POST" : "GET",
      url: `/api${request.url}`,
      query: format ? { ...query, limit } : {},
      headers: request.headers.toJSON(true) as Record<string, string>,
      payload: request.data,
    });
    if (format) radio.writesSeen = this.writes;
    if (isUpload && status === 200) {
      const { entries }: Receipt = JSON.parse(data);
      const sent: Upload = JSON.parse(request.data);
      if (entries.length > 0) this.writes++;
      entries.forEach(({ rejected }, index) => {
        const undoes = sent.entries?.[index]?.[9];
        if (undoes && rejected && rejected !== "unknown_scan") this.refusedUndos.add(undoes);
      });
    }
    return { status, data };
  }
}
