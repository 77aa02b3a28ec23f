import {
  type FeedPage,
  LIMITS,
  type Receipt,
  type Upload,
  unpackFacts,
} from "@event-organizer/core";
import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios";
import type { Backend, Reply } from "./backend";
import type { Chance } from "./chance";
import { letPhonesRun, type Time } from "./time";

export interface Radio {
  hasSignal: boolean;
  /** False on a link that lets only reading through, so that the feed overtakes the queue. */
  canUpload: boolean;
  /** False on a link that lets only uploads through. Other requests hang. */
  canDownload: boolean;
  onPage(since: string | undefined, page: FeedPage): void;
}

interface Exchange {
  radio: Radio;
  request: InternalAxiosRequestConfig;
  /** Null on the way there, and `held` until the server answers. */
  reply: Reply | "held" | null;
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
  /** Why the server refused a scan's undo for good, and whose it was. */
  readonly refusedUndos = new Map<string, { reason: string; userId: string }>();
  private readonly exchanges = new Set<Exchange>();
  /** The phone chooses each page's size, which is scaled down so that a small list takes many. */
  private readonly pageScale: number;

  constructor(
    private readonly backend: Backend,
    private readonly time: Time,
    private readonly chance: Chance
  ) {
    this.pageScale = chance.pick([1, 20, 60, 120]);
  }

  /** A request that the phone has given up on may still reach the server. */
  adapterFor(radio: Radio): AxiosAdapter {
    return (request) =>
      new Promise((resolve, reject) => {
        let isOver = false;
        const finish = (reply: Reply | null): void => {
          const isPage =
            reply?.status === 200 && request.params?.format && !ERROR_PAGES.includes(reply);
          if (isPage && !isOver) radio.onPage(request.params.since, JSON.parse(reply.data));
          isOver = true;
          if (reply) resolve({ ...reply, statusText: "", headers: {}, config: request });
          else reject(new Error("No answer"));
        };
        if (!radio.hasSignal || (request.data && !radio.canUpload)) return finish(null);
        request.signal?.addEventListener?.("abort", () => finish(null));
        this.time.after(LIMITS.callTimeoutMs, () => finish(null));
        this.exchanges.add({ radio, request, reply: null, finish });
      });
  }

  /** The requests of one step reach the server together, so that uploads share their commits. */
  async step(): Promise<void> {
    const arriving: Exchange[] = [];
    for (const exchange of Array.from(this.exchanges)) {
      const { radio, request, reply } = exchange;
      const isBlocked = !radio.hasSignal || (!request.data && !radio.canDownload);
      if (isBlocked || reply === "held" || (this.isFaulty && this.chance.happens(0.3))) continue;
      if (this.isFaulty && this.chance.happens(0.12)) this.spoil(exchange);
      else if (reply) this.end(exchange, reply);
      else arriving.push(exchange);
      await letPhonesRun();
    }
    for (const exchange of arriving) void this.serve(exchange);
    await this.backend.idle();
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

  private async serve(exchange: Exchange): Promise<void> {
    const { method, url, params, headers, data } = exchange.request;
    const limit = params?.limit && Math.ceil(params.limit / this.pageScale);
    exchange.reply = "held";
    const reply = await this.backend.serve({
      method: method === "post" ? "POST" : "GET",
      url: `/api${url}`,
      query: JSON.parse(JSON.stringify({ ...params, limit })),
      headers: headers.toJSON(true) as Record<string, string>,
      payload: data,
    });
    exchange.reply = reply;
    if (url?.endsWith("/scans") && reply.status === 200) {
      this.noteRefusals(JSON.parse(data), JSON.parse(reply.data));
    }
  }

  private noteRefusals({ entries = [] }: Upload, receipt: Receipt): void {
    entries.map(unpackFacts).forEach(({ undoes, userId }, index) => {
      const reason = receipt.entries[index]?.rejected;
      if (undoes && reason && reason !== "unknown_scan") {
        this.refusedUndos.set(undoes, { reason, userId });
      }
    });
  }
}
