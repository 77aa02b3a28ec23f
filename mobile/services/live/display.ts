export interface LiveContent {
  title: string;
  arrived: number;
  sold: number;
  /** A display that outlives the app must end by itself at this time. */
  endsAt: string;
}

/** The arrivals count on the Lock Screen and in the Dynamic Island. */
export interface LiveDisplay {
  start(content: LiveContent): void;
  update(arrived: number, sold: number): void;
  end(): void;
}

export function createLoggingDisplay(log: (line: string) => void = console.info): LiveDisplay {
  return {
    start: ({ title, arrived, sold, endsAt }) =>
      log(`Live display: start "${title}" at ${arrived}/${sold}, until ${endsAt}`),
    update: (arrived, sold) => log(`Live display: update ${arrived}/${sold}`),
    end: () => log("Live display: end"),
  };
}
