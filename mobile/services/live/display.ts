import dayjs from "dayjs";
import { formatCount } from "@/utils/words";

export interface LiveContent {
  eventId: string;
  title: string;
  arrived: number;
  sold: number;
  /** Such as "Today · 80 inside". Empty at an event of one day and no re-entry. */
  detail: string;
  /** A display that outlives the app must end by itself at this time. */
  endsAt: string;
}

/** The arrivals count on the Lock Screen and in the Dynamic Island. */
export interface LiveDisplay {
  start(content: LiveContent): void;
  update(arrived: number, sold: number, detail: string): void;
  end(): void;
}

export function countOfArrivals({ arrived, sold }: LiveContent): string {
  return `${formatCount(arrived)}/${formatCount(sold)}`;
}

/** The count stands still while the app sleeps. It is dated by the Lock Screen's own clock. */
export function timeOfUpdate(): string {
  return `Updated ${dayjs().format("HH:mm")}`;
}

export function createLoggingDisplay(log: (line: string) => void = console.info): LiveDisplay {
  return {
    start: ({ title, arrived, sold, endsAt }) =>
      log(`Live display: start "${title}" at ${arrived}/${sold}, until ${endsAt}`),
    update: (arrived, sold) => log(`Live display: update ${arrived}/${sold}`),
    end: () => log("Live display: end"),
  };
}
