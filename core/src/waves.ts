interface WaveLimits {
  endsAt: string | null;
  quantityLimit: number | null;
  /** Online and cash sales made while this wave was current. A refund does not lower it. */
  sold: number;
}

/** Only such a type is sold at the door by default, or door staff could give tickets away. */
export function hasPrice(type: { waves: readonly { priceMinor: number }[] }): boolean {
  return type.waves.some((wave) => wave.priceMinor > 0);
}

/** The first wave, in order, that has reached neither its deadline nor its quantity. */
export function currentWave<W extends WaveLimits>(waves: readonly W[], now: number): W | null {
  const isOpen = ({ endsAt, quantityLimit, sold }: W): boolean =>
    (endsAt === null || Date.parse(endsAt) > now) &&
    (quantityLimit === null || sold < quantityLimit);
  return waves.find(isOpen) ?? null;
}
