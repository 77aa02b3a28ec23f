import { fold, isTimeZone } from "@event-organizer/core";
import { rawTimeZones } from "@vvo/tzdb";

export interface Zone {
  name: string;
  place: string;
}

const SHOWN = 30;

const wordsOf = (text: string): string => ` ${fold(text).replace(/[/_-]/g, " ")}`;

export function zoneLabel(name: string): string {
  return name.replaceAll("_", " ");
}

export function phoneZone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : "UTC";
}

/** By zone, city or country. Hermes cannot list its zones, so the list is the library's. */
export function searchZones(query: string): Zone[] {
  const words = wordsOf(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) return [];
  const hasEveryWord = (texts: string[]): boolean => {
    const text = wordsOf(texts.join(" "));
    return words.every((word) => text.includes(` ${word}`));
  };

  const byName = rawTimeZones.filter(({ name }) => hasEveryWord([name]));
  const byPlace = rawTimeZones.filter((zone) =>
    hasEveryWord([...zone.group, ...zone.mainCities, zone.countryName, zone.alternativeName])
  );
  const found = [...new Set([...byName, ...byPlace])].slice(0, SHOWN).flatMap((zone) => {
    // An older phone may know a zone by its former name alone, as Europe/Kiev.
    const name = [zone.name, ...zone.group].find(isTimeZone);
    return name ? [{ name, place: `${zone.countryName}: ${zone.mainCities.join(", ")}` }] : [];
  });
  return hasEveryWord(["UTC GMT"])
    ? [{ name: "UTC", place: "Coordinated Universal Time" }, ...found]
    : found;
}
